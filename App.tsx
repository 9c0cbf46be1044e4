import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';

import { CrashBoundary } from './src/components/common/CrashBoundary';
import { AppProviders } from './src/contexts/AppProviders';
import { useAppFonts } from './src/hooks/useAppFonts';
import { SessionNavigator } from './src/navigation/SessionNavigator';
import type { Services } from './src/services/Services';

interface Props {
  services: Services;
  /** Shown at the end of the sign-in screen. */
  signInFooter?: ReactNode;
}

// `SessionNavigator` hides the splash screen once it knows which screen comes first.
void preventAutoHideAsync();

export function App({ services, signInFooter }: Props): ReactElement {
  const areFontsReady = useAppFonts();

  return (
    <AppProviders services={services}>
      <CrashBoundary>
        {areFontsReady && <SessionNavigator signInFooter={signInFooter} />}
      </CrashBoundary>
    </AppProviders>
  );
}
