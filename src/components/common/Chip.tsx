import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { sizes, spacing } from '../../styles/layout';
import { FadingPressable } from './FadingPressable';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** `checkbox` and `radio` show a check mark when selected; `dropdown` shows a chevron. */
  variant?: 'checkbox' | 'radio' | 'dropdown' | 'action';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  /** Shown before the label, such as a color swatch. */
  leading?: ReactNode;
  accessibilityLabel?: string;
}

const ICON_SIZE = 16;

export function Chip({
  label,
  onPress,
  variant = 'checkbox',
  isSelected = false,
  isDisabled,
  icon,
  leading,
  accessibilityLabel = label,
}: Props): ReactElement {
  const styles = useStyles();
  const isCheckable = variant === 'checkbox' || variant === 'radio';
  const leadingIcon = isCheckable && isSelected ? 'check' : icon;
  const color = isSelected ? 'background' : 'foreground';

  return (
    <FadingPressable
      role={isCheckable ? variant : 'button'}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          variant === 'dropdown' && styles.dropdown,
          isSelected && styles.selected,
        ]}
      >
        {leading}
        {leadingIcon && <Icon name={leadingIcon} size={ICON_SIZE} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {variant === 'dropdown' && <Icon name="chevron-down" size={ICON_SIZE} color={color} />}
      </View>
    </FadingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // The chevron's glyph has a margin of its own.
  dropdown: { paddingRight: spacing.sm },
  selected: { backgroundColor: colors.foreground, borderColor: colors.foreground },
  label: { flexShrink: 1 },
}));
