import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category } from '../../domain/entities';
import { useGridColumns } from '../../hooks/useGridColumns';
import { useItemSearch } from '../../hooks/useItemSearch';
import { GUTTER, spacing } from '../../styles/layout';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';
import { Illustration } from '../illustrations/Illustration';
import { CategoryFilterPills } from './CategoryFilterPills';
import { ItemTile } from './ItemTile';

export interface ItemRestriction {
  /** Shows this category only, without the category pills. */
  category?: Category;
  excludedItemIds?: readonly string[];
}

interface Props extends ItemRestriction {
  /** Undefined for a single choice. */
  selectedIds: readonly string[] | undefined;
  onPress: (itemId: string) => void;
}

const MIN_TILE_WIDTH = 104;
const CELL_PADDING = spacing.xs;

export function ItemPickerGrid({
  category,
  excludedItemIds,
  selectedIds,
  onPress,
}: Props): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [selectedCategory, setSelectedCategory] = useState<Category>();
  const { columnCount, onLayout } = useGridColumns({
    minTileWidth: MIN_TILE_WIDTH,
    minColumnCount: 3,
    gap: 2 * CELL_PADDING,
  });
  const listProps = useItemSearch({
    category: category ?? selectedCategory,
    searchText,
    excludedItemIds,
  });
  const isFiltered = searchText !== '' || selectedCategory !== undefined;

  function clearFilters(): void {
    setSearchText('');
    setSelectedCategory(undefined);
  }

  return (
    <View onLayout={onLayout} style={styles.container}>
      <SearchField
        placeholder="Search your closet"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      {!category && (
        <CategoryFilterPills category={selectedCategory} onChange={setSelectedCategory} />
      )}
      {listProps.data?.length === 0 ? (
        <EmptyState
          illustration={<Illustration variant={isFiltered ? 'noResults' : 'closet'} />}
          title={isFiltered ? 'No items match' : 'Nothing else to choose'}
          message={isFiltered ? undefined : 'Items that you add to your closet appear here.'}
          action={isFiltered ? { label: 'Clear filters', onPress: clearFilters } : undefined}
        />
      ) : (
        <FlashList
          {...listProps}
          numColumns={columnCount}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          renderItem={({ item: { item } }) =>
            item ? (
              <ItemTile
                item={item}
                isSelected={selectedIds?.includes(item.id)}
                onPress={onPress}
                style={styles.tile}
              />
            ) : (
              <View style={styles.tile} />
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm },
  search: { marginHorizontal: GUTTER },
  content: { paddingHorizontal: GUTTER - CELL_PADDING },
  tile: { aspectRatio: 1, margin: CELL_PADDING },
});
