import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { OutfitView } from '../../db/outfitRepository';
import { CANVAS_ASPECT_RATIO } from '../../domain/canvas/geometry';
import { useGridColumns } from '../../hooks/useGridColumns';
import { GUTTER, spacing } from '../../styles/layout';
import { Skeleton } from '../common/Skeleton';
import { OutfitCard } from './OutfitCard';

interface Props {
  /** Undefined shows a skeleton. */
  outfits: OutfitView[] | undefined;
  onPress: (outfitId: string) => void;
  getCaption?: (outfit: OutfitView) => string | undefined;
  /** Undefined outside a selection. */
  selectedOutfitIds?: readonly string[];
  /** Scrolls with the cards, and spans the grid's full width. */
  header?: ReactElement;
  minCardWidth?: number;
  paddingBottom?: number;
}

const DEFAULT_MIN_CARD_WIDTH = 160;
const SKELETON_ROW_COUNT = 2;
const CELL_PADDING = spacing.md / 2;

export function OutfitGrid({
  outfits,
  onPress,
  getCaption,
  selectedOutfitIds,
  header,
  minCardWidth = DEFAULT_MIN_CARD_WIDTH,
  paddingBottom = 0,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  // A card grows with its name and caption.
  const { columnCount, onLayout } = useGridColumns({
    minTileWidth: minCardWidth * Math.max(1, fontScale),
  });
  const listRef = useRef<FlashListRef<OutfitView>>(null);
  useScrollToTop(listRef);

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {outfits ? (
        <FlashList
          ref={listRef}
          data={outfits}
          numColumns={columnCount}
          keyExtractor={(outfit) => outfit.id}
          keyboardShouldPersistTaps="handled"
          // Anchoring would keep a newly saved outfit scrolled out of view, above the first row.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ ...styles.content, paddingBottom }}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.header}
          renderItem={({ item: outfit }) => (
            <OutfitCard
              outfit={outfit}
              caption={getCaption?.(outfit)}
              isSelected={selectedOutfitIds?.includes(outfit.id)}
              onPress={onPress}
              style={styles.cell}
            />
          )}
        />
      ) : (
        <View
          role="progressbar"
          aria-label="Loading outfits"
          style={[styles.content, styles.skeletons]}
        >
          {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
            <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <Skeleton style={styles.skeleton} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: GUTTER - CELL_PADDING, paddingTop: spacing.sm },
  header: { marginHorizontal: CELL_PADDING - GUTTER },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.lg },
  skeletons: { flexDirection: 'row', flexWrap: 'wrap' },
  skeleton: { aspectRatio: CANVAS_ASPECT_RATIO, marginBottom: spacing.xxl },
});
