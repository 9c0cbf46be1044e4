import {
  createNavigationContainerRef,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AccountProvider } from '../src/contexts/AccountContext';
import { AppProviders } from '../src/contexts/AppProviders';
import type { RootRouteParams } from '../src/navigation/routes';
import type { Services } from '../src/services/Services';
import type { Account } from '../src/sync/Account';
import { createTestServices } from './createTestServices';
import { openTestAccount, type AccountData } from './testAccount';

export interface RenderOptions {
  /** Defaults to `createTestServices()`. */
  services?: Services;
  /** Defaults to an empty free account. */
  data?: AccountData;
}

const Stack = createNativeStackNavigator();
const openAccounts: Account[] = [];

afterEach(() => Promise.all(openAccounts.splice(0).map((account) => account.close())));

/** Renders `navigator` for a signed-in account whose sync engine is not started. */
export async function renderNavigator(
  navigator: ReactElement,
  { services = createTestServices(), data }: RenderOptions,
  initialState?: InitialState,
) {
  const account = await openTestAccount(services, data);
  openAccounts.push(account);
  const navigation = createNavigationContainerRef<RootRouteParams>();

  await renderAsync(
    <AppProviders services={services}>
      <AccountProvider account={account}>
        <NavigationContainer ref={navigation} initialState={initialState}>
          {navigator}
        </NavigationContainer>
      </AccountProvider>
    </AppProviders>,
  );
  return { account, navigation };
}

/** Renders `element` as the only screen, with every provider. */
export function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  return renderNavigator(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Test">{() => element}</Stack.Screen>
    </Stack.Navigator>,
    options,
  );
}
