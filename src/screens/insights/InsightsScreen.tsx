import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { Illustration } from '../../components/illustrations/Illustration';
import { InsightsReport } from '../../components/insights/InsightsReport';
import { InsightsSkeleton } from '../../components/insights/InsightsSkeleton';
import type { ClosetFilter } from '../../domain/closetFilter';
import { useInsights } from '../../hooks/useInsights';
import { useIsAwaitingFirstSync } from '../../hooks/useSyncStatus';

export function InsightsScreen(): ReactElement {
  const navigation = useNavigation();
  const insights = useInsights();
  const isAwaitingFirstSync = useIsAwaitingFirstSync();

  function openCloset(filter: ClosetFilter): void {
    navigation.navigate(
      'Tabs',
      { screen: 'ClosetTab', params: { screen: 'Closet', params: { filter } } },
      { pop: true },
    );
  }

  function renderContent(): ReactElement {
    if (insights && insights.itemCount > 0) {
      return <InsightsReport insights={insights} onOpenCloset={openCloset} />;
    }
    if (!insights || isAwaitingFirstSync) return <InsightsSkeleton />;
    return (
      <EmptyState
        illustration={<Illustration variant="insights" />}
        title="Nothing to count yet"
        message="Add your clothes to see your colors, what your closet is worth and what you really wear."
        action={{ label: 'Go to your closet', onPress: () => openCloset({}) }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title="Insights" />
      {renderContent()}
    </Screen>
  );
}
