import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CollectionCard } from '../../components/collections/CollectionCard';
import { EmptyState } from '../../components/common/EmptyState';
import { FloatingButton } from '../../components/common/FloatingButton';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { TabHeader } from '../../components/common/TabHeader';
import { Illustration } from '../../components/illustrations/Illustration';
import { listMemberOutfits } from '../../domain/collections';
import type { Collection } from '../../domain/entities';
import { useCollections } from '../../hooks/useCollections';
import { useGridColumns } from '../../hooks/useGridColumns';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useOutfits } from '../../hooks/useOutfits';
import { useIsAwaitingFirstSync } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, radii, spacing } from '../../styles/layout';

const MIN_CARD_WIDTH = 400;
const SKELETON_COUNT = 3;
const CELL_PADDING = spacing.md / 2;

export function CollectionsScreen({ navigation }: ScreenProps<'Collections'>): ReactElement {
  const collections = useCollections();
  const outfits = useOutfits();
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  const { columnCount, tileWidth, onLayout } = useGridColumns({
    minTileWidth: MIN_CARD_WIDTH,
    minColumnCount: useIsTablet() ? 2 : 1,
  });
  const listRef = useRef<FlashListRef<Collection>>(null);
  useScrollToTop(listRef);
  const isEmpty = collections?.length === 0;
  const createCollection = (): void => navigation.navigate('CollectionForm');

  function renderContent(): ReactElement {
    if (!collections || !outfits || (isEmpty && isAwaitingFirstSync)) {
      return (
        <View role="progressbar" aria-label="Loading collections" style={styles.skeletons}>
          {Array.from({ length: SKELETON_COUNT }, (_value, index) => (
            <Skeleton key={index} style={[styles.skeleton, { width: tileWidth }]} />
          ))}
        </View>
      );
    }
    if (isEmpty) {
      return (
        <EmptyState
          illustration={<Illustration variant="collections" />}
          title="No collections yet"
          message="Group outfits for a trip, a season or a capsule wardrobe."
          action={{ label: 'New collection', icon: 'plus', onPress: createCollection }}
        />
      );
    }
    return (
      <FlashList
        ref={listRef}
        data={collections}
        numColumns={columnCount}
        keyExtractor={(collection) => collection.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item: collection }) => (
          <View style={styles.cell}>
            <CollectionCard
              collection={collection}
              outfits={listMemberOutfits(collection, outfits)}
              onPress={() => navigation.navigate('Collection', { collectionId: collection.id })}
            />
          </View>
        )}
      />
    );
  }

  return (
    <Screen
      floatingAction={
        collections &&
        !isEmpty && <FloatingButton label="New collection" onPress={createCollection} />
      }
    >
      <TabHeader title="Collections" />
      <View onLayout={onLayout} style={styles.content}>
        {renderContent()}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  list: { paddingHorizontal: GUTTER - CELL_PADDING, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
  skeletons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingHorizontal: GUTTER },
  skeleton: { height: 184, borderRadius: radii.lg },
});
