import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { listItemViewsByIds, type ItemView } from '../db/itemRepository';
import { listOutfitViews } from '../db/outfitRepository';
import { readEditability, readPlan } from '../db/planRepository';
import { formatDeletionWarning } from '../domain/deletionWarning';
import type { ItemFields, Season } from '../domain/entities';
import { addLabel } from '../domain/itemForm';
import { formatCount } from '../domain/text';
import { FIELD_LIMITS } from '../generated/vocabulary';
import { useAction } from './useAction';
import { usePlanGate } from './usePlanGate';

interface SelectionActions {
  makeOutfit: () => void;
  addLabel: (label: string) => void;
  setSeasons: (seasons: Season[]) => void;
  removeBackgrounds: () => void;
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
  const { reader } = account.database;

  const updateItems = useAction(async (getFields: (item: ItemView) => Partial<ItemFields>) => {
    const updatedCount = await account.edit(async ({ transaction, mutate }) => {
      const isEditable = await readEditability(transaction, 'item', clock.now());
      const items = await listItemViewsByIds(transaction, itemIds.filter(isEditable));
      for (const item of items)
        await mutate({ type: 'item.update', rowId: item.id, args: getFields(item) });
      return items.length;
    });
    const readOnlyCount = itemIds.length - updatedCount;
    const remark =
      readOnlyCount > 0
        ? `. ${formatCount(readOnlyCount, 'is', 'are')} read-only without Pleat Plus.`
        : '';
    showToast({ message: `${formatCount(updatedCount, 'item')} updated${remark}` });
    onFinish();
  });

  const makeOutfit = useAction(async () => {
    if (itemIds.length > FIELD_LIMITS.pieceCount) {
      showToast({ message: `An outfit holds up to ${FIELD_LIMITS.pieceCount} pieces.` });
    } else if (await gate.requireOutfitSlot()) {
      onFinish();
      navigation.navigate('OutfitEditor', { itemIds });
    }
  });

  const removeBackgrounds = useAction(async () => {
    if (!(await gate.requireAiJob('removeBackground'))) return;
    const uncutItems = (await listItemViewsByIds(reader, itemIds)).filter(
      (item) => !item.isBackgroundRemoved && item.processingState !== 'processing',
    );
    if (uncutItems.length === 0)
      return showToast({ message: 'These photos are already cut out, or are being worked on.' });

    const { remainingJobCount } = await readPlan(reader, clock.now());
    const jobItems = uncutItems.slice(0, remainingJobCount);
    const remark =
      jobItems.length < uncutItems.length
        ? ` The other ${uncutItems.length - jobItems.length} can follow on the 1st.`
        : '';
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${formatCount(jobItems.length, 'background')}?`,
      message: `This uses ${formatCount(jobItems.length, 'AI job')} of the ${remainingJobCount} left this month.${remark}`,
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    await account.edit(async ({ requestAiJob }) => {
      for (const { id } of jobItems) await requestAiJob({ kind: 'removeBg', itemId: id });
    });
    onFinish();
  });

  const deleteItems = useAction(async () => {
    const outfitNames = (await listOutfitViews(reader))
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
    addLabel: (label) => updateItems.run((item) => ({ labels: addLabel(item.labels, label) })),
    setSeasons: (seasons) => updateItems.run(() => ({ seasons })),
    removeBackgrounds: () => removeBackgrounds.run(),
    deleteItems: () => deleteItems.run(),
  };
}
