import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClosetFilter } from '../../domain/closetFilter';
import { GUTTER, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../common/SearchField';
import { CategoryFilterPills } from '../items/CategoryFilterPills';

interface Props {
  filter: ClosetFilter;
  /** Shows one row, which is either the categories or the search field. */
  isCompact: boolean;
  onChange: (filter: ClosetFilter) => void;
}

export function TrayFilters({ filter, isCompact, onChange }: Props): ReactElement {
  const [isSearching, setIsSearching] = useState(false);

  function cancelSearch(): void {
    setIsSearching(false);
    onChange({});
  }

  function startSearch(): void {
    setIsSearching(true);
    onChange({});
  }

  return (
    <>
      {(isSearching || !isCompact) && (
        <View style={styles.searchRow}>
          <SearchField
            placeholder="Search your closet"
            value={filter.searchText ?? ''}
            autoFocus={isCompact}
            onChangeText={(searchText) => onChange({ ...filter, searchText })}
            style={styles.search}
          />
          {isCompact && (
            <Button label="Cancel" variant="text" size="compact" onPress={cancelSearch} />
          )}
        </View>
      )}
      {!(isSearching && isCompact) && (
        <CategoryFilterPills
          category={filter.category}
          onChange={(category) => onChange({ ...filter, category })}
          leading={
            isCompact && (
              <IconButton
                icon="magnify"
                label="Search your closet"
                onPress={startSearch}
                style={styles.searchButton}
              />
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: GUTTER,
  },
  search: { flex: 1 },
  searchButton: { alignSelf: 'center', marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
