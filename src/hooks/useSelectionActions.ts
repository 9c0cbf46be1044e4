import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { listItemViewsByIds, type ItemView } from '../db/itemRepository';
import { listOutfitViews } from '../db/outfitRepository';
import { readEditability } from '../db/planRepository';
import { PIECE_LIMIT_MESSAGE } from '../domain/canvas/pieces';
import { formatDeletionWarning } from '../domain/deletionWarning';
import type { Category, ItemFields, Season } from '../domain/entities';
import { addLabel } from '../domain/itemForm';
import { formatCount } from '../domain/text';
import { FIELD_LIMITS } from '../generated/vocabulary';
import { useAction } from './useAction';
import { usePlanGate } from './usePlanGate';

interface SelectionActions {
  makeOutfit: () => void;
  setCategory: (category: Category) => void;
  addLabel: (label: string) => void;
  setSeasons: (seasons: Season[]) => void;
  deleteItems: () => void;
}

interface Callbacks {
  onDelete: (itemIds: string[]) => void;
  onFinish: () => void;
}

export function useSelectionActions(
  itemIds: string[],
  { onDelete, onFinish }: Callbacks,
): SelectionActions {
  const account = useAccount();
  const { clock, dialogs } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const gate = usePlanGate();

  const updateItems = useAction(async (getFields: (item: ItemView) => Partial<ItemFields>) => {
    const { updatedCount, readOnlyCount } = await account.edit(async ({ transaction, mutate }) => {
      const isEditable = await readEditability(transaction, 'item', clock.now());
      const items = await listItemViewsByIds(transaction, itemIds);
      const editableItems = items.filter(({ id }) => isEditable(id));
      for (const item of editableItems)
        await mutate({ type: 'item.update', rowId: item.id, args: getFields(item) });
      return {
        updatedCount: editableItems.length,
        readOnlyCount: items.length - editableItems.length,
      };
    });
    const readOnlyNote =
      readOnlyCount > 0
        ? `. ${formatCount(readOnlyCount, 'is', 'are')} read-only without Pleat Plus.`
        : '';
    showToast({ message: `${formatCount(updatedCount, 'item')} updated${readOnlyNote}` });
    onFinish();
  });

  const makeOutfit = useAction(async () => {
    if (itemIds.length > FIELD_LIMITS.pieceCount) {
      showToast({ message: PIECE_LIMIT_MESSAGE });
    } else if (await gate.requireOutfitSlot()) {
      onFinish();
      navigation.navigate('OutfitEditor', { itemIds });
    }
  });

  const deleteItems = useAction(async () => {
    const outfitNames = (await listOutfitViews(account.database.reader))
      .filter((outfit) => outfit.pieces.some((piece) => itemIds.includes(piece.itemId)))
      .map((outfit) => outfit.name);
    const isConfirmed =
      outfitNames.length === 0 ||
      (await dialogs.confirm({
        title: `Delete ${formatCount(itemIds.length, 'item')}?`,
        message: formatDeletionWarning(outfitNames),
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    onDelete(itemIds);
    onFinish();
  });

  return {
    makeOutfit: () => makeOutfit.run(),
    setCategory: (category) =>
      updateItems.run((item) =>
        item.category === category ? { category } : { category, garmentType: null },
      ),
    addLabel: (label) => updateItems.run((item) => ({ labels: addLabel(item.labels, label) })),
    setSeasons: (seasons) => updateItems.run(() => ({ seasons })),
    deleteItems: () => deleteItems.run(),
  };
}
