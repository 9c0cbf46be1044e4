import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';

import { useCloseOnAndroidBack } from '../../hooks/useCloseOnAndroidBack';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { createThemedStyles } from '../../styles/createThemedStyles';
import {
  FLOATING_BUTTON_CLEARANCE,
  GUTTER,
  radii,
  sizes,
  spacing,
  TRANSITION_DURATION_MS,
} from '../../styles/layout';
import { FadingPressable } from './FadingPressable';
import { FloatingButton } from './FloatingButton';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface Props {
  /** Read by screen readers while the menu is closed. */
  label: string;
  /** From top to bottom. */
  actions: MenuAction[];
  /** When given, a press on the closed button calls it and does not open the menu. */
  onPressLock?: () => void;
}

// Centers the action circles above the larger floating button.
const ACTION_MARGIN = GUTTER + (sizes.floatingButton - sizes.control) / 2;

/** A floating button that expands into actions. Pass it to `Screen` as `floatingAction`. */
export function FloatingActionMenu({ label, actions, onPressLock }: Props): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = useCallback(() => setIsOpen(false), []);
  useCloseOnAndroidBack(isOpen, closeMenu);
  // The cleanup runs when the user switches to another tab.
  useFocusEffect(useCallback(() => closeMenu, [closeMenu]));

  function runAction(action: MenuAction): void {
    closeMenu();
    action.onPress();
  }

  return (
    <View
      accessibilityViewIsModal={isOpen}
      onAccessibilityEscape={closeMenu}
      style={styles.overlay}
    >
      {isOpen && (
        <>
          <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)} style={styles.scrim}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={closeMenu}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
          <Animated.View
            entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
            style={[
              styles.actions,
              {
                marginRight: insets.right + ACTION_MARGIN,
                marginBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
              },
            ]}
          >
            {actions.map((action) => (
              <FadingPressable
                key={action.label}
                aria-label={action.label}
                onPress={() => runAction(action)}
                style={styles.action}
              >
                <View style={styles.actionLabel}>
                  <Text variant="bodyStrong">{action.label}</Text>
                </View>
                <IconCircle name={action.icon} size={sizes.control} />
              </FadingPressable>
            ))}
          </Animated.View>
        </>
      )}
      <FloatingButton
        label={isOpen ? 'Close menu' : label}
        isExpanded={isOpen}
        onPress={isOpen ? closeMenu : (onPressLock ?? (() => setIsOpen(true)))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  actions: { gap: spacing.md, marginLeft: GUTTER },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  actionLabel: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.background,
  },
}));
