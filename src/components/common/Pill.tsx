import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/layout';
import { FadingPressable } from './FadingPressable';
import { Text } from './Text';

interface Props {
  label: string;
  count?: number;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a row of mutually exclusive categories. */
export function Pill({ label, count, isSelected, onPress }: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'foregroundMuted';

  return (
    <FadingPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Text variant={isSelected ? 'labelStrong' : 'label'} color={color}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={color}>
            {count}
          </Text>
        )}
      </View>
    </FadingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent },
}));
