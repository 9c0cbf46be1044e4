import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { CATEGORY_LABELS, SEASON_LABELS } from '../../data/wardrobeLabels';
import type { InsightsView } from '../../db/insightsRepository';
import type { ItemView } from '../../db/itemRepository';
import type { ClosetFilter } from '../../domain/closetFilter';
import { computeCostPerWear, formatMoney, formatPriceBand } from '../../domain/money';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProfile } from '../../hooks/useProfile';
import { GUTTER, spacing } from '../../styles/layout';
import { BarChart } from './BarChart';
import { ColorChart } from './ColorChart';
import { ItemRanking } from './ItemRanking';
import { RecentWearCard } from './RecentWearCard';
import { ValueCard } from './ValueCard';

interface Props {
  insights: InsightsView;
  onOpenCloset: (filter: ClosetFilter) => void;
}

/** From this amount on, a cost per wear is rounded so that it fits on a tile. */
const MIN_ROUNDED_AMOUNT = 10;

const formatWearCount = ({ wearCount }: ItemView): string => `${wearCount}×`;

export function InsightsReport({ insights, onOpenCloset }: Props): ReactElement {
  const { locale } = useServices();
  const { mainCurrency } = useProfile();
  const isTablet = useIsTablet();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  const columnStyle = [styles.column, isTablet && styles.tabletColumn];

  const formatAmount = (amount: number): string =>
    formatMoney(amount, mainCurrency, locale.languageTag);

  function formatCostPerWear({ price, wearCount }: ItemView): string {
    const cost = computeCostPerWear(price, wearCount) ?? 0;
    return formatAmount(cost < MIN_ROUNDED_AMOUNT ? cost : Math.round(cost));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}
    >
      <View style={columnStyle}>
        <ValueCard insights={insights} formatAmount={formatAmount} />
        <ColorChart
          segments={insights.colors}
          onPress={(colorName) => onOpenCloset({ colorNames: [colorName] })}
        />
        <BarChart
          title="By category"
          segments={insights.categories}
          getLabel={(category) => CATEGORY_LABELS[category].plural}
          onPress={(category) => onOpenCloset({ category })}
        />
        <ItemRanking
          title="Most worn"
          items={insights.mostWorn}
          getBadgeLabel={formatWearCount}
          onPressSeeAll={() => onOpenCloset({ sort: 'mostWorn' })}
        />
        <ItemRanking
          title="Least worn"
          items={insights.leastWorn}
          getBadgeLabel={formatWearCount}
          onPressSeeAll={() => onOpenCloset({ sort: 'leastWorn' })}
        />
      </View>
      <View style={columnStyle}>
        <RecentWearCard insights={insights} />
        <ItemRanking
          title="Best cost per wear"
          items={insights.bestValue}
          getBadgeLabel={formatCostPerWear}
        />
        <ItemRanking
          title="Worst cost per wear"
          items={insights.worstValue}
          getBadgeLabel={formatCostPerWear}
        />
        <BarChart
          title="By season"
          segments={insights.seasons}
          getLabel={(season) => SEASON_LABELS[season]}
          onPress={(season) => onOpenCloset({ seasons: [season] })}
        />
        {insights.unpricedCount < insights.itemCount && (
          <BarChart
            title="By price"
            segments={insights.priceBands}
            getLabel={(priceBand) => formatPriceBand(priceBand, formatAmount)}
            onPress={(priceBand) => onOpenCloset({ priceBand })}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: GUTTER, paddingBottom: spacing.xl },
  tabletContent: { flexDirection: 'row', gap: spacing.xxl },
  column: { gap: spacing.md },
  tabletColumn: { flex: 1 },
});
