import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles/layout';
import { FadingPressable } from './FadingPressable';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

export interface Option {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  /** When set, the row is a choice and shows a check mark while selected. */
  isSelected?: boolean;
  /** Shows a lock. `onPress` should open the paywall. */
  isLocked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function OptionRow({
  label,
  onPress,
  description,
  icon,
  isSelected,
  isLocked,
  isDestructive,
  isDisabled,
}: Option): ReactElement {
  const color = isDestructive ? 'danger' : 'foreground';

  return (
    <FadingPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={isLocked ? `${label}, needs Pleat Plus` : label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && (
        <IconCircle name={icon} color={color} fill={isDestructive ? 'dangerSoft' : 'accentSoft'} />
      )}
      <View style={styles.texts}>
        <Text variant={isSelected ? 'bodyStrong' : 'body'} color={color}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="detail" color="foregroundMuted">
            {description}
          </Text>
        )}
      </View>
      {isLocked && <Icon name="lock-outline" size={20} color="foregroundMuted" />}
      {isSelected && <Icon name="check" />}
    </FadingPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
