import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AddItemButton } from '../../components/closet/AddItemButton';
import { ADD_SOURCES } from '../../components/closet/addSources';
import { ClosetFilterBar } from '../../components/closet/ClosetFilterBar';
import { ClosetGrid } from '../../components/closet/ClosetGrid';
import { ClosetHeader } from '../../components/closet/ClosetHeader';
import { EmptyCloset } from '../../components/closet/EmptyCloset';
import { FreeAllowance } from '../../components/closet/FreeAllowance';
import { NoMatchingItems } from '../../components/closet/NoMatchingItems';
import { SelectionBar } from '../../components/closet/SelectionBar';
import { SelectionHeader } from '../../components/closet/SelectionHeader';
import { SyncBanner } from '../../components/closet/SyncBanner';
import { OptionSheet } from '../../components/common/OptionSheet';
import { Screen } from '../../components/common/Screen';
import { ImportProgress } from '../../components/import/ImportProgress';
import { PhotoPermissionSheet } from '../../components/items/PhotoPermissionSheet';
import { isNarrowingFilter } from '../../domain/closetFilter';
import { useAction } from '../../hooks/useAction';
import { useAddItems } from '../../hooks/useAddItems';
import { useClosetCells } from '../../hooks/useCloset';
import { useClosetFilter } from '../../hooks/useClosetFilter';
import { useItemSelection } from '../../hooks/useItemSelection';
import { usePlan } from '../../hooks/usePlan';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useProfile } from '../../hooks/useProfile';
import { useSheet } from '../../hooks/useSheet';
import { useIsAwaitingFirstSync } from '../../hooks/useSyncStatus';
import { useUndoableDeletion } from '../../hooks/useUndoableDeletion';
import type { ScreenProps } from '../../navigation/routes';
import { GUTTER, spacing } from '../../styles/layout';

export function ClosetScreen({ navigation, route }: ScreenProps<'Closet'>): ReactElement {
  const plan = usePlan();
  const gate = usePlanGate();
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  const { mainCurrency } = useProfile();
  const { filter, updateFilter, clearFilter } = useClosetFilter(route.params?.filter);
  const { selectedIds, selectItems, toggleItem, endSelection } = useItemSelection();
  const deletion = useUndoableDeletion();
  const { pickPhotos, permission } = useAddItems();
  const sourceSheet = useSheet();

  const query = { ...filter, mainCurrency, excludedItemIds: deletion.hiddenItemIds };
  const { cells, pagingProps } = useClosetCells(query);
  const hasNoCells = cells?.length === 0;
  const isEmpty = hasNoCells && (plan?.itemCount === 0 || !isNarrowingFilter(filter));
  const hasNoMatches = hasNoCells && !isEmpty;
  const hasEmptyState = isEmpty && !isAwaitingFirstSync;

  const openItem = useCallback(
    (itemId: string) => navigation.navigate('Item', { itemId }),
    [navigation],
  );

  const openSourceSheet = useAction(async () => {
    // A deletion that can still be undone has not freed its slots yet.
    await deletion.commit();
    if (await gate.requireItemSlot()) sourceSheet.open();
  });

  function renderContent(): ReactElement {
    if (hasEmptyState) return <EmptyCloset onAdd={() => openSourceSheet.run()} />;
    if (hasNoMatches) return <NoMatchingItems onClear={clearFilter} />;
    return (
      <ClosetGrid
        cells={isEmpty ? undefined : cells}
        filter={filter}
        selectedIds={selectedIds}
        onPress={selectedIds ? toggleItem : openItem}
        onLongPress={toggleItem}
        pagingProps={pagingProps}
      />
    );
  }

  const addButton = plan && !selectedIds && !hasNoMatches && (
    <AddItemButton
      hasItemSlot={plan.remainingItemCount > 0}
      onPickSource={pickPhotos}
      onRequestSlot={() => openSourceSheet.run()}
    />
  );

  return (
    <Screen floatingAction={addButton}>
      {selectedIds ? (
        <SelectionHeader
          selectedCount={selectedIds.length}
          query={query}
          onSelect={selectItems}
          onClose={endSelection}
        />
      ) : (
        <ClosetHeader
          hasItems={!isEmpty}
          sort={filter.sort}
          onChangeSort={(sort) => updateFilter({ sort })}
          onStartSelection={() => selectItems([])}
        />
      )}
      <SyncBanner style={styles.banner} />
      <ImportProgress style={styles.banner} />
      {!hasEmptyState && <ClosetFilterBar query={query} onChange={updateFilter} />}
      {!isEmpty && plan?.itemLimit ? (
        <FreeAllowance entity="item" count={plan.itemCount} limit={plan.itemLimit} />
      ) : null}
      {renderContent()}
      {selectedIds && (
        <SelectionBar
          selectedIds={selectedIds}
          onDelete={deletion.deleteItems}
          onFinish={endSelection}
        />
      )}
      <OptionSheet
        controller={sourceSheet}
        title="Add items"
        options={ADD_SOURCES.map(({ source, ...option }) => ({
          ...option,
          onPress: () => pickPhotos(source),
        }))}
      />
      <PhotoPermissionSheet permission={permission} onOpenLibrary={() => pickPhotos('library')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: spacing.sm },
});
