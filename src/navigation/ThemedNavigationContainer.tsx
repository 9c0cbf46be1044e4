import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ComponentProps, type ReactElement } from 'react';

import { useTheme } from '../contexts/ThemeContext';

type Props = Omit<ComponentProps<typeof NavigationContainer>, 'theme'>;

/** Applies the color scheme to the navigators, the status bar and the window behind them. */
export function ThemedNavigationContainer(props: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [colors, isDark],
  );

  useEffect(() => {
    // The window shows during a rotation and a modal transition.
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationContainer {...props} theme={theme} />
    </>
  );
}
