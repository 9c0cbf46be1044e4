import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../domain/text';
import { usePlan } from '../../hooks/usePlan';
import { spacing } from '../../styles/layout';
import { fontScaleLimits } from '../../styles/typography';
import { Text } from '../common/Text';

/** Renders nothing without a subscription. */
export function RemainingJobCount(): ReactElement | null {
  const plan = usePlan();
  if (!plan?.isSubscriber) return null;

  return (
    <Text
      aria-label={`${formatCount(plan.remainingJobCount, 'AI job')} left this month`}
      variant="detail"
      color="foregroundMuted"
      maxFontSizeMultiplier={fontScaleLimits.compact}
      style={styles.count}
    >
      {plan.remainingJobCount} left
    </Text>
  );
}

const styles = StyleSheet.create({ count: { paddingRight: spacing.sm } });
