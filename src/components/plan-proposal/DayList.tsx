import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, sizes, spacing } from '../../styles/layout';
import { Text } from '../common/Text';
import { WeatherAttribution } from '../weather/WeatherAttribution';
import type { PlanPeriod } from './usePlanPeriod';

interface Props {
  period: PlanPeriod;
  description: string;
  children: ReactNode;
}

export function DayList({ period, description, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" variant="heading">
        {period.trip?.name ?? 'The week ahead'}
      </Text>
      <Text variant="detail" color="foregroundMuted" aria-live="polite" style={styles.description}>
        {description}
      </Text>
      {children}
      {period.days.some(({ forecast }) => forecast) && <WeatherAttribution />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  description: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
