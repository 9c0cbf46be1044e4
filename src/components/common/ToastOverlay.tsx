import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useShowToast, useVisibleToast } from '../../contexts/ToastContext';
import { useIsInsideTabs } from '../../hooks/useScreenInsets';
import { createThemedStyles } from '../../styles/createThemedStyles';
import {
  FLOATING_BUTTON_CLEARANCE,
  FLOATING_SHADOW,
  GUTTER,
  radii,
  sizes,
  spacing,
} from '../../styles/layout';
import { FadingPressable } from './FadingPressable';
import { Text } from './Text';

/** Each screen has its own overlay, because iOS presents modal screens above the app's root view. */
export function ToastOverlay(): ReactElement | null {
  const styles = useStyles();
  const toast = useVisibleToast();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const bottom = useIsInsideTabs() ? FLOATING_BUTTON_CLEARANCE : spacing.lg;

  if (!toast || !isFocused) return null;
  const { message, action } = toast;

  function handleActionPress(): void {
    showToast(null);
    action?.onPress();
  }

  return (
    <View style={[styles.overlay, { bottom }]}>
      <View role="status" style={styles.toast}>
        <Text variant="label" color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <FadingPressable onPress={handleActionPress} style={styles.action}>
            <Text variant="labelStrong" color="background" style={styles.actionLabel}>
              {action.label}
            </Text>
          </FadingPressable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    borderRadius: radii.md,
    backgroundColor: colors.foreground,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, padding: spacing.lg },
  action: { padding: spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
