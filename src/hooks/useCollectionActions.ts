import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import type { Collection } from '../domain/entities';
import { useAction } from './useAction';
import { usePlanGate } from './usePlanGate';

interface CollectionActions {
  addOutfits(outfitIds: string[]): void;
  /** Opens the editor for a new outfit that becomes a member. */
  createOutfit(): void;
  removeOutfits(outfitIds: string[]): void;
  /** Asks first, and leaves the screen afterwards. */
  deleteCollection(): void;
}

export function useCollectionActions({ id: rowId, name }: Collection): CollectionActions {
  const account = useAccount();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const gate = usePlanGate();

  const changeMembers = useAction(
    (type: 'collection.addOutfit' | 'collection.removeOutfit', outfitIds: string[]) =>
      account.mutate(...outfitIds.map((outfitId) => ({ type, rowId, args: { outfitId } }))),
  );

  const createOutfit = useAction(async () => {
    if (await gate.requireOutfitSlot())
      navigation.navigate('OutfitEditor', { destination: { collectionId: rowId } });
  });

  const deleteCollection = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${name}”?`,
      message: 'Its outfits stay in your Outfits tab.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await account.mutate({ type: 'collection.delete', rowId, args: {} });
    navigation.goBack();
  });

  return {
    addOutfits: (outfitIds) => changeMembers.run('collection.addOutfit', outfitIds),
    createOutfit: () => createOutfit.run(),
    removeOutfits: (outfitIds) => changeMembers.run('collection.removeOutfit', outfitIds),
    deleteCollection: () => deleteCollection.run(),
  };
}
