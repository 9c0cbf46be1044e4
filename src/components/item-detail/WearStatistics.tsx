import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import type { ItemView } from '../../db/itemRepository';
import { formatCalendarDate } from '../../domain/dates';
import { computeCostPerWear, formatMoney } from '../../domain/money';
import { useToday } from '../../hooks/useToday';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Text } from '../common/Text';

const MONTH_AND_YEAR = { month: 'short', year: 'numeric' } as const;

export function WearStatistics({ item }: { item: ItemView }): ReactElement {
  const styles = useStyles();
  const { languageTag } = useServices().locale;
  const currentYear = useToday().split('-')[0];
  const { wearCount, lastWornDate } = item;
  const costPerWear = computeCostPerWear(item.price, wearCount);
  const statistics = [
    { label: wearCount === 1 ? 'time worn' : 'times worn', value: String(wearCount) },
    {
      label: 'per wear',
      value: costPerWear === null ? null : formatMoney(costPerWear, item.currency, languageTag),
    },
    {
      label: 'last worn',
      value: lastWornDate
        ? formatCalendarDate(
            lastWornDate,
            lastWornDate.startsWith(currentYear) ? 'short' : MONTH_AND_YEAR,
            languageTag,
          )
        : 'Never',
    },
  ];

  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${value ?? 'No cost'} ${label}`}
          style={styles.card}
        >
          <Text variant="section">{value ?? '–'}</Text>
          <Text variant="caption" color="foregroundMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    minWidth: '30%',
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
