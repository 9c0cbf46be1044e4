import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORY_LABELS, SEASON_LABELS } from '../../data/wardrobeLabels';
import type { ClosetFilter } from '../../domain/closetFilter';
import type { Insights } from '../../domain/insights';
import { formatPriceBand } from '../../domain/money';
import { SectionHeader } from '../common/SectionHeader';
import { BarChart } from './BarChart';
import { ColorChart } from './ColorChart';

interface Props {
  insights: Insights;
  formatAmount: (amount: number) => string;
  onOpenCloset: (filter: ClosetFilter) => void;
}

/** The item counts by color, category, season and price. */
export function ClosetBreakdown({ insights, formatAmount, onOpenCloset }: Props): ReactElement {
  return (
    <>
      {insights.colors.length > 0 && (
        <View>
          <SectionHeader title="Your colors" />
          <ColorChart
            segments={insights.colors}
            onPress={(colorName) => onOpenCloset({ colorNames: [colorName] })}
          />
        </View>
      )}
      <View>
        <SectionHeader title="By category" />
        <BarChart
          segments={insights.categories}
          getLabel={(category) => CATEGORY_LABELS[category].plural}
          onPress={(category) => onOpenCloset({ category })}
        />
      </View>
      <View>
        <SectionHeader title="By season" />
        <BarChart
          segments={insights.seasons}
          getLabel={(season) => SEASON_LABELS[season]}
          onPress={(season) => onOpenCloset({ seasons: [season] })}
        />
      </View>
      <View>
        <SectionHeader title="By price" />
        <BarChart
          segments={insights.priceBands}
          getLabel={(priceBand) => formatPriceBand(priceBand, formatAmount)}
          onPress={(priceBand) => onOpenCloset({ priceBand })}
        />
      </View>
    </>
  );
}
