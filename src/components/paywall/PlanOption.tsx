import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PLAN_LABELS } from '../../data/planLabels';
import type { StorePlan } from '../../services/Billing';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface Props {
  storePlan: StorePlan;
  caption: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export const PLAN_OPTION_HEIGHT = 64;

export function PlanOption({
  storePlan,
  caption,
  isSelected,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { name, period } = PLAN_LABELS[storePlan.plan];

  return (
    <FadingPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${storePlan.displayPrice} a ${period}, ${caption}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon name={isSelected ? 'check-circle' : 'circle-outline'} size={22} />
      <View style={styles.texts}>
        <View>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="foregroundMuted">
            {caption}
          </Text>
        </View>
        <Text variant="section">{`${storePlan.displayPrice} / ${period}`}</Text>
      </View>
    </FadingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: PLAN_OPTION_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  selected: { borderColor: colors.accent },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
