import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ClosetCell } from '../../db/closetRepository';
import type { ClosetFilter } from '../../domain/closetFilter';
import type { PagingProps } from '../../hooks/useCloset';
import { useGridColumns } from '../../hooks/useGridColumns';
import { useIsTablet } from '../../hooks/useIsTablet';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { FLOATING_BUTTON_CLEARANCE, GUTTER, radii, spacing } from '../../styles/layout';
import { Skeleton } from '../common/Skeleton';
import { ItemTile } from '../items/ItemTile';
import { getStatusBadge } from '../items/statusBadges';

interface Props {
  /** Undefined shows a skeleton. */
  cells: ClosetCell[] | undefined;
  /** A change scrolls to the top. */
  filter: ClosetFilter;
  /** Null outside a selection. */
  selectedIds: string[] | null;
  onPress: (itemId: string) => void;
  onLongPress: (itemId: string) => void;
  pagingProps: PagingProps;
}

const MIN_TILE_WIDTHS = { phone: 104, tablet: 144 };
const CELL_PADDING = spacing.xs;
const SKELETON_ROW_COUNT = 4;

export function ClosetGrid({
  cells,
  filter,
  selectedIds,
  onPress,
  onLongPress,
  pagingProps,
}: Props): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ClosetCell>>(null);
  const { columnCount, onLayout } = useGridColumns({
    minTileWidth: MIN_TILE_WIDTHS[useIsTablet() ? 'tablet' : 'phone'],
    minColumnCount: 3,
    gap: 2 * CELL_PADDING,
  });

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderCell({ id, item }: ClosetCell): ReactElement {
    if (!item) return <View style={[styles.tile, styles.placeholder]} />;
    return (
      <ItemTile
        item={item}
        badge={getStatusBadge(item)}
        isSelected={selectedIds?.includes(id)}
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.tile}
      />
    );
  }

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {cells ? (
        <FlashList
          ref={listRef}
          data={cells}
          numColumns={columnCount}
          renderItem={({ item: cell }) => renderCell(cell)}
          {...pagingProps}
          // The list ends one page below the visible rows, so an indicator would misstate the position.
          showsVerticalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // Anchoring would keep a new item scrolled out of view, above the first row.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      ) : (
        <View
          role="progressbar"
          aria-label="Loading your closet"
          style={[styles.content, styles.skeletons]}
        >
          {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_value, index) => (
            <View key={index} style={{ width: `${100 / columnCount}%` }}>
              <Skeleton style={[styles.tile, styles.placeholder]} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: GUTTER - CELL_PADDING, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  tile: { margin: CELL_PADDING },
  placeholder: { aspectRatio: 1, borderRadius: radii.md, backgroundColor: colors.surface },
  skeletons: { flexDirection: 'row', flexWrap: 'wrap' },
}));
