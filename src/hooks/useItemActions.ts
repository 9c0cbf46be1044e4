import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import type { ItemView } from '../db/itemRepository';
import { listOutfitViews } from '../db/outfitRepository';
import { formatDeletionWarning } from '../domain/deletionWarning';
import { useAction } from './useAction';
import { usePlanGate } from './usePlanGate';

interface ItemActions {
  edit: () => void;
  startOutfit: () => void;
  remove: () => void;
}

export function useItemActions(item: ItemView): ItemActions {
  const account = useAccount();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const gate = usePlanGate();

  const edit = useAction(async () => {
    if (await gate.requireEditable('item', item.id))
      navigation.navigate('ItemForm', { itemId: item.id });
  });

  const startOutfit = useAction(async () => {
    if (await gate.requireOutfitSlot()) navigation.navigate('OutfitEditor', { itemIds: [item.id] });
  });

  const remove = useAction(async () => {
    const outfits = await listOutfitViews(account.database.reader, { itemId: item.id });
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${item.name}”?`,
      message:
        outfits.length > 0
          ? formatDeletionWarning(outfits.map((outfit) => outfit.name))
          : "This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await account.mutate({ type: 'item.delete', rowId: item.id, args: {} });
    navigation.goBack();
    showToast({ message: 'Item deleted' });
  });

  return {
    edit: () => edit.run(),
    startOutfit: () => startOutfit.run(),
    remove: () => remove.run(),
  };
}
