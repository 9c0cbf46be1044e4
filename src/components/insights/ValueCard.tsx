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

/** What to do when no item has a price in the main currency; otherwise null. */
function getMissingValueHint({
  itemCount,
  unpricedCount,
  otherCurrencyCount,
}: Insights): string | null {
  if (unpricedCount + otherCurrencyCount < itemCount) return null;
  return otherCurrencyCount > 0
    ? 'Your prices are in another currency. Make it your main currency in Settings to see the total.'
    : 'Add prices to your items to see what your closet is worth and what each wear costs.';
}

export function ValueCard({ insights, formatAmount }: Props): ReactElement {
  const styles = useStyles();
  const { totalValue, itemCount, otherCurrencyCount, unpricedCount } = insights;
  const hint = getMissingValueHint(insights);

  if (hint) {
    return (
      <View accessible style={styles.card}>
        <Text variant="heading">{formatCount(itemCount, 'item')}</Text>
        <Text variant="detail" style={styles.hint}>
          {hint}
        </Text>
      </View>
    );
  }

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
  hint: { width: '100%' },
  counts: { flexGrow: 1, alignItems: 'flex-end', paddingBottom: spacing.xs },
}));
