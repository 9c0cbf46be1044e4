import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FreeAllowance } from '../../components/closet/FreeAllowance';
import { SyncBanner } from '../../components/closet/SyncBanner';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { FloatingButton } from '../../components/common/FloatingButton';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { Illustration } from '../../components/illustrations/Illustration';
import { DraftBanner } from '../../components/outfits/DraftBanner';
import { OutfitFilters } from '../../components/outfits/OutfitFilters';
import { OutfitGrid } from '../../components/outfits/OutfitGrid';
import { OCCASION_LABELS } from '../../data/wardrobeLabels';
import type { Occasion } from '../../domain/entities';
import { useAction } from '../../hooks/useAction';
import { useCollections } from '../../hooks/useCollections';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useOutfits } from '../../hooks/useOutfits';
import { usePlan } from '../../hooks/usePlan';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useIsAwaitingFirstSync } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, spacing } from '../../styles/layout';

const TABLET_CARD_WIDTH = 200;

export function OutfitsScreen({ navigation }: ScreenProps<'Outfits'>): ReactElement {
  const gate = usePlanGate();
  const plan = usePlan();
  const isTablet = useIsTablet();
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  const [occasion, setOccasion] = useState<Occasion>();
  const [collectionId, setCollectionId] = useState<string>();
  const collections = useCollections() ?? [];
  const collection = collections.find(({ id }) => id === collectionId);
  const allOutfits = useOutfits();
  const collectionOutfits = allOutfits?.filter(
    ({ id }) => !collection || collection.outfitIds.includes(id),
  );
  const outfits = collectionOutfits?.filter((outfit) => !occasion || outfit.occasion === occasion);

  const isEmpty = allOutfits?.length === 0;
  const isLoading = !outfits || (isEmpty && isAwaitingFirstSync);

  function clearFilters(): void {
    setOccasion(undefined);
    setCollectionId(undefined);
  }

  const createOutfit = useAction(async () => {
    if (!(await gate.requireOutfitSlot())) return;
    // A filter would hide the new outfit when the editor closes.
    clearFilters();
    navigation.navigate('OutfitEditor');
  });

  function renderContent(): ReactElement {
    if (isLoading || outfits.length > 0) {
      return (
        <OutfitGrid
          outfits={isLoading ? undefined : outfits}
          minCardWidth={isTablet ? TABLET_CARD_WIDTH : undefined}
          paddingBottom={FLOATING_BUTTON_CLEARANCE}
          onPress={(outfitId) => navigation.navigate('Outfit', { outfitId })}
        />
      );
    }
    return isEmpty ? (
      <EmptyState
        illustration={<Illustration variant="outfits" />}
        title="No outfits yet"
        message="Mix pieces from your closet on the canvas and save the looks you love."
        action={{ label: 'New outfit', icon: 'plus', onPress: () => createOutfit.run() }}
      />
    ) : (
      <EmptyState
        illustration={<Illustration variant="noResults" />}
        title="No outfits match"
        message={[collection?.name, occasion && OCCASION_LABELS[occasion]]
          .filter(Boolean)
          .join(' · ')}
        action={{ label: 'Clear filters', onPress: clearFilters }}
      />
    );
  }

  return (
    <Screen
      floatingAction={
        Boolean(outfits?.length) && (
          <FloatingButton label="New outfit" onPress={() => createOutfit.run()} />
        )
      }
    >
      <TabHeader title="Outfits">
        <View style={styles.headerAction}>
          <Chip
            variant="action"
            icon="creation"
            label="Suggest outfits"
            onPress={() => navigation.navigate('Suggestions')}
          />
        </View>
      </TabHeader>
      {!isEmpty && plan?.outfitLimit != null && (
        <FreeAllowance entity="outfit" count={plan.outfitCount} limit={plan.outfitLimit} />
      )}
      <SyncBanner style={styles.banner} />
      <DraftBanner style={styles.banner} />
      {collectionOutfits && !isEmpty && (
        <OutfitFilters
          outfits={collectionOutfits}
          collections={collections}
          collection={collection}
          occasion={occasion}
          onChangeCollection={setCollectionId}
          onChangeOccasion={setOccasion}
        />
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerAction: { maxWidth: '56%', marginRight: spacing.sm },
  banner: { marginHorizontal: GUTTER, marginBottom: spacing.sm },
});
