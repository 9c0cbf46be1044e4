import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FadingPressable } from '../components/common/FadingPressable';
import { Text } from '../components/common/Text';
import { useTheme } from '../contexts/ThemeContext';
import { useIsTablet } from '../hooks/useIsTablet';
import { createThemedStyles } from '../styles/createThemedStyles';
import { spacing } from '../styles/layout';

const ICON_SIZE = 24;

/** At the bottom on phones and at the side on tablets. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const barStyle = isTablet
    ? [styles.sideBar, { paddingTop: insets.top + spacing.md, paddingLeft: insets.left }]
    : [
        styles.bottomBar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ];

  function selectTab({ key, name }: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View role="tablist" style={barStyle}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key].options;
        const isFocused = index === state.index;
        const color = isFocused ? 'foreground' : 'foregroundMuted';
        return (
          <FadingPressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isFocused}
            // Like the system's tab bars, the labels keep their size and iOS enlarges them on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => selectTab(route)}
            style={[styles.tab, isTablet ? styles.sideTab : styles.bottomTab]}
          >
            {tabBarIcon?.({ focused: isFocused, color: colors[color], size: ICON_SIZE })}
            <Text
              variant={isFocused ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {title}
            </Text>
          </FadingPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  sideBar: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  tab: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  bottomTab: { flex: 1, height: 58 },
  sideTab: { width: 96, height: 68 },
  label: { fontSize: 11 },
}));
