import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { formatCalendarDate } from '../../domain/dates';
import { useMonthDays } from '../../hooks/useCalendarDays';
import { useToday } from '../../hooks/useToday';
import { GUTTER, spacing } from '../../styles/layout';
import { SectionHeader } from '../common/SectionHeader';
import { OutfitCard } from '../outfits/OutfitCard';

interface Props {
  monthStart: string;
  onPressDay: (date: string) => void;
}

const COLUMN_COUNT = 3;
const MAX_CARD_COUNT = 2 * COLUMN_COUNT;

/** The month's next planned outfits after today. */
export function UpcomingOutfits({ monthStart, onPressDay }: Props): ReactElement | null {
  const { languageTag } = useServices().locale;
  const today = useToday();
  const plannedDays = (useMonthDays(monthStart) ?? [])
    .flatMap(({ date, outfit }) => (outfit && date > today ? [{ date, outfit }] : []))
    .sort((first, second) => first.date.localeCompare(second.date));
  if (plannedDays.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader title="Coming up" />
      <View style={styles.grid}>
        {plannedDays.slice(0, MAX_CARD_COUNT).map(({ date, outfit }) => (
          <OutfitCard
            key={date}
            outfit={outfit}
            caption={formatCalendarDate(date, 'shortWeekday', languageTag)}
            onPress={() => onPressDay(date)}
            style={styles.card}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: GUTTER },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  card: {
    width: `${100 / COLUMN_COUNT}%`,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
});
