import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { sizes, spacing } from '../../styles/layout';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { OptionRow } from './OptionRow';
import { Text } from './Text';

interface Props {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  /** When set, a lock replaces the switch and the row calls this instead. */
  onPressLock?: () => void;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
  onPressLock,
}: Props): ReactElement {
  const { colors } = useTheme();

  if (onPressLock) {
    return (
      <OptionRow
        label={label}
        description={description}
        icon={icon}
        isLocked
        onPress={onPressLock}
      />
    );
  }

  return (
    <View style={styles.row}>
      {icon && <IconCircle name={icon} />}
      <View style={styles.texts}>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="detail" color="foregroundMuted">
            {description}
          </Text>
        )}
      </View>
      <Switch
        accessible
        // The native switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ false: colors.border, true: colors.accent }}
        thumbColor={colors.onOverlay}
        style={styles.switch}
      />
    </View>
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
  switch: { alignSelf: 'center' },
});
