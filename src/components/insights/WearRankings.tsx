import type { ReactElement } from 'react';

import type { InsightsView } from '../../db/insightsRepository';
import type { ItemView } from '../../db/itemRepository';
import type { ClosetFilter } from '../../domain/closetFilter';
import { computeCostPerWear } from '../../domain/money';
import { ItemRanking } from './ItemRanking';

interface Props {
  insights: InsightsView;
  formatAmount: (amount: number) => string;
  onOpenCloset: (filter: ClosetFilter) => void;
}

/** From this amount on, a cost per wear is rounded so that it fits on a tile. */
const MIN_ROUNDED_AMOUNT = 10;

const formatWearCount = ({ wearCount }: ItemView): string => `${wearCount}×`;

export function WearRankings({ insights, formatAmount, onOpenCloset }: Props): ReactElement {
  function formatCostPerWear({ price, wearCount }: ItemView): string {
    const cost = computeCostPerWear(price, wearCount) ?? 0;
    return formatAmount(cost < MIN_ROUNDED_AMOUNT ? cost : Math.round(cost));
  }

  return (
    <>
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
    </>
  );
}
