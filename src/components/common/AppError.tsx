import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { ErrorState } from './ErrorState';

interface Props {
  message: string;
  onRetry: () => void;
}

/** An error that replaces the whole app, navigation included. */
export function AppError(props: Props): ReactElement {
  const styles = useStyles();

  // A crash during the first render would otherwise stay behind the splash screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <SafeAreaView style={styles.screen}>
      <ErrorState {...props} />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
