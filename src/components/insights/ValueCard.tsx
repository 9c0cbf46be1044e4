import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Insights } from '../../domain/insights';
import { formatCount } from '../../domain/text';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/layout';
import { Text } from '../common/Text';

interface Props {
  insights: Insights;
  formatAmount: (amount: number) => string;
}

export function ValueCard({ insights, formatAmount }: Props): ReactElement {
  const styles = useStyles();
  const { totalValue, itemCount, otherCurrencyCount, unpricedCount } = insights;

  return (
    <View accessible style={styles.card}>
      <View>
        <Text variant="detail" color="foregroundMuted">
          Closet value
        </Text>
        <Text variant="display">{formatAmount(totalValue)}</Text>
      </View>
      <View style={styles.counts}>
        <Text variant="bodyStrong">{formatCount(itemCount, 'item')}</Text>
        {otherCurrencyCount > 0 && (
          <Text variant="caption" color="foregroundMuted">
            {otherCurrencyCount} in other currency
          </Text>
        )}
        {unpricedCount > 0 && (
          <Text variant="caption" color="foregroundMuted">
            {unpricedCount} without a price
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.accentSoft,
  },
  counts: { flexGrow: 1, alignItems: 'flex-end', paddingBottom: spacing.xs },
}));
