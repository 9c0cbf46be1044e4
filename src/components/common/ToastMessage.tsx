import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useShowToast, type Toast } from '../../contexts/ToastContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { FLOATING_SHADOW, radii, sizes, spacing } from '../../styles/layout';
import { FadingPressable } from './FadingPressable';
import { Text } from './Text';

export function ToastMessage({ message, action }: Toast): ReactElement {
  const styles = useStyles();
  const showToast = useShowToast();

  function handleActionPress(): void {
    showToast(null);
    action?.onPress();
  }

  return (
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
  );
}

const useStyles = createThemedStyles((colors) => ({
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
