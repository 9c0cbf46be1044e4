import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorToken } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import { FadingPressable } from './FadingPressable';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface Props {
  label: string;
  onPress: () => void;
  /** A screen has one primary button. */
  variant?: ButtonVariant;
  /** `compact` is a pill for headers and cards. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorToken; content: ColorToken }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surface', content: 'foreground' },
  destructive: { fill: 'dangerSoft', content: 'danger' },
  text: { content: 'foreground' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <FadingPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        fill ? { backgroundColor: colors[fill] } : styles.unfilled,
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={size === 'compact' ? 'labelStrong' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </FadingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: sizes.control, borderRadius: radii.md },
  compact: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, borderRadius: radii.full },
  unfilled: { paddingHorizontal: spacing.sm },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
