import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { Illustration } from '../../components/illustrations/Illustration';
import { ClosetBreakdown } from '../../components/insights/ClosetBreakdown';
import { InsightsSkeleton } from '../../components/insights/InsightsSkeleton';
import { RecentWearCard } from '../../components/insights/RecentWearCard';
import { ValueCard } from '../../components/insights/ValueCard';
import { WearRankings } from '../../components/insights/WearRankings';
import { useServices } from '../../contexts/ServicesContext';
import type { ClosetFilter } from '../../domain/closetFilter';
import { formatMoney } from '../../domain/money';
import { useInsights } from '../../hooks/useInsights';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProfile } from '../../hooks/useProfile';
import { useConnectionStatus, useHasSyncedOnce } from '../../hooks/useSyncStatus';
import { GUTTER, spacing } from '../../styles/layout';

export function InsightsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Insights" />
      <InsightsContent />
    </Screen>
  );
}

function InsightsContent(): ReactElement {
  const navigation = useNavigation();
  const { locale } = useServices();
  const { mainCurrency } = useProfile();
  const insights = useInsights();
  const isTablet = useIsTablet();
  const hasSyncedOnce = useHasSyncedOnce();
  const { isOffline } = useConnectionStatus();

  const formatAmount = (amount: number): string =>
    formatMoney(amount, mainCurrency, locale.languageTag);

  function openCloset(filter: ClosetFilter): void {
    navigation.navigate(
      'Tabs',
      { screen: 'ClosetTab', params: { screen: 'Closet', params: { filter } } },
      { pop: true },
    );
  }

  if (!insights || (insights.itemCount === 0 && !hasSyncedOnce && !isOffline)) {
    return <InsightsSkeleton />;
  }
  if (insights.itemCount === 0) {
    return (
      <EmptyState
        illustration={<Illustration variant="insights" />}
        title="Nothing to count yet"
        message="Add your clothes to see your colors, what your closet is worth and what you really wear."
        action={{ label: 'Go to your closet', onPress: () => openCloset({}) }}
      />
    );
  }

  const columnStyle = [styles.column, isTablet && styles.tabletColumn];
  return (
    <ScrollView contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}>
      <View style={columnStyle}>
        <ValueCard insights={insights} formatAmount={formatAmount} />
        <ClosetBreakdown
          insights={insights}
          formatAmount={formatAmount}
          onOpenCloset={openCloset}
        />
      </View>
      <View style={columnStyle}>
        <RecentWearCard insights={insights} />
        <WearRankings insights={insights} formatAmount={formatAmount} onOpenCloset={openCloset} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: GUTTER, paddingBottom: spacing.xl },
  tabletContent: { flexDirection: 'row', gap: spacing.xxl },
  column: { gap: spacing.md },
  tabletColumn: { flex: 1 },
});
