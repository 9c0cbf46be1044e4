import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../services/Services';
import { OpenSheetsProvider } from './OpenSheetsContext';
import { ServicesContext } from './ServicesContext';
import { SessionProvider } from './SessionContext';
import { ThemeProvider } from './ThemeContext';
import { ToastProvider } from './ToastContext';

interface Props {
  services: Services;
  children: ReactNode;
}

/** The providers that every screen needs, signed in or not. */
export function AppProviders({ services, children }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <ToastProvider>
                <OpenSheetsProvider>
                  <SessionProvider>{children}</SessionProvider>
                </OpenSheetsProvider>
              </ToastProvider>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
