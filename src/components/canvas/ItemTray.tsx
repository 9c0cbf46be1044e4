import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ClosetCell } from '../../db/closetRepository';
import type { CanvasItem } from '../../domain/canvas/geometry';
import type { ClosetFilter } from '../../domain/closetFilter';
import { useItemSearch } from '../../hooks/useItemSearch';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { GUTTER, spacing } from '../../styles/layout';
import { Banner } from '../common/Banner';
import { TrayFilters } from './TrayFilters';
import { TrayTile } from './TrayTile';
import type { TrayDrag } from './useTrayDrag';

interface Props {
  /** A grid beside the canvas instead of a row under it. */
  isBesideCanvas: boolean;
  canvasItemIds: string[];
  drag: TrayDrag;
  onPressItem: (item: CanvasItem) => void;
}

const CELL_PADDING = spacing.xs;
const ROW_CELL_SIZE = 84;
const SHORT_ROW_CELL_SIZE = 64;
const SHORT_WINDOW_HEIGHT = 700;
const GRID_CELL_SIZE = 116;
const GRID_WINDOW_SHARE = 0.36;
const MIN_COLUMN_COUNT = 2;

export function ItemTray({
  isBesideCanvas,
  canvasItemIds,
  drag,
  onPressItem,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const window = useWindowDimensions();
  const [filter, setFilter] = useState<ClosetFilter>({});
  const listProps = useItemSearch(filter);

  const rowCellSize = window.height < SHORT_WINDOW_HEIGHT ? SHORT_ROW_CELL_SIZE : ROW_CELL_SIZE;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor((window.width * GRID_WINDOW_SHARE) / GRID_CELL_SIZE),
  );
  const gridWidth = columnCount * GRID_CELL_SIZE + 2 * (GUTTER - CELL_PADDING);
  const emptyBanner =
    filter.category || filter.searchText
      ? { message: 'No items match.', action: { label: 'Show all', onPress: () => setFilter({}) } }
      : {
          message: 'Your closet is empty.',
          action: {
            label: 'Add item',
            onPress: () => navigation.navigate('Tabs', { screen: 'ClosetTab' }, { pop: true }),
          },
        };

  function renderCell({ item }: ClosetCell): ReactElement {
    const cellStyle = [styles.cell, !isBesideCanvas && { width: rowCellSize }];
    if (!item) return <View style={cellStyle} />;
    return (
      <TrayTile
        item={item}
        isOnCanvas={canvasItemIds.includes(item.id)}
        scrollAxis={isBesideCanvas ? 'y' : 'x'}
        drag={drag}
        onPress={onPressItem}
        style={cellStyle}
      />
    );
  }

  return (
    <View style={isBesideCanvas ? [styles.sideTray, { width: gridWidth }] : styles.bottomTray}>
      <TrayFilters filter={filter} isCompact={!isBesideCanvas} onChange={setFilter} />
      <View testID="item-tray" style={isBesideCanvas ? styles.grid : { height: rowCellSize }}>
        {listProps.data?.length === 0 ? (
          <Banner {...emptyBanner} icon="hanger" style={styles.banner} />
        ) : (
          <FlashList
            // The list cannot change its direction, and a new category starts at its first item.
            key={`${isBesideCanvas}:${filter.category}`}
            {...listProps}
            horizontal={!isBesideCanvas}
            numColumns={isBesideCanvas ? columnCount : 1}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            renderItem={({ item: cell }) => renderCell(cell)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bottomTray: { paddingVertical: spacing.xs, borderTopWidth: 1, borderColor: colors.border },
  sideTray: { gap: spacing.xs, borderLeftWidth: 1, borderColor: colors.border },
  grid: { flex: 1 },
  content: { paddingHorizontal: GUTTER - CELL_PADDING },
  cell: { aspectRatio: 1, padding: CELL_PADDING },
  banner: { marginHorizontal: GUTTER, marginTop: spacing.sm },
}));
