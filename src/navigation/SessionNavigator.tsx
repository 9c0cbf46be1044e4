import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage } from '../api/errorMessages';
import { AppError } from '../components/common/AppError';
import { AccountProvider } from '../contexts/AccountContext';
import { useSession } from '../contexts/SessionContext';
import { AuthNavigator } from './AuthNavigator';
import { RootNavigator } from './RootNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

interface Props {
  signInFooter?: ReactNode;
}

/** Shows the sign-in screens or the signed-in app. */
export function SessionNavigator({ signInFooter }: Props): ReactElement | null {
  const { state, restoreSession } = useSession();

  switch (state.status) {
    case 'loading':
      return null;
    case 'failed':
      return <AppError message={getErrorMessage(state.error)} onRetry={restoreSession} />;
    case 'signedOut':
      return (
        <ThemedNavigationContainer key={state.endReason} onReady={hideSplashScreen}>
          <AuthNavigator signInFooter={signInFooter} />
        </ThemedNavigationContainer>
      );
    case 'signedIn':
      return (
        <AccountProvider key={state.account.session.user.id} account={state.account}>
          <ThemedNavigationContainer onReady={hideSplashScreen}>
            <RootNavigator />
          </ThemedNavigationContainer>
        </AccountProvider>
      );
  }
}
