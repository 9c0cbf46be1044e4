import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { AuthRouteParams } from './routes';

interface Props {
  signInFooter?: ReactNode;
}

const Stack = createNativeStackNavigator<AuthRouteParams>();

export function AuthNavigator({ signInFooter }: Props): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn">
        {(props) => <SignInScreen {...props} footer={signInFooter} />}
      </Stack.Screen>
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
