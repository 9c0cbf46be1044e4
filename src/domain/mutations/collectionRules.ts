import type { Collection } from '../entities';
import type { EntityMutations, EntityRules } from './mutation';

function setMembership(ids: string[], id: string, isMember: boolean): string[] {
  return isMember ? [...new Set([...ids, id])] : ids.filter((memberId) => memberId !== id);
}

function applyMutation(
  collection: Collection | null,
  mutation: EntityMutations['collection'],
): Collection | null {
  if (mutation.type === 'collection.create') {
    return collection ?? { id: mutation.rowId, ...mutation.args, outfitIds: [], packedItemIds: [] };
  }
  if (!collection) return null;

  const { outfitIds, packedItemIds } = collection;
  switch (mutation.type) {
    case 'collection.update':
      return { ...collection, ...mutation.args };
    case 'collection.addOutfit':
      return { ...collection, outfitIds: setMembership(outfitIds, mutation.args.outfitId, true) };
    case 'collection.removeOutfit':
      return { ...collection, outfitIds: setMembership(outfitIds, mutation.args.outfitId, false) };
    case 'collection.setPacked': {
      const { itemId, isPacked } = mutation.args;
      return { ...collection, packedItemIds: setMembership(packedItemIds, itemId, isPacked) };
    }
    case 'collection.delete':
      return null;
  }
}

export const collectionRules: EntityRules<'collection'> = {
  applyMutation,
  getReferencedIds: (collection) => [...collection.outfitIds, ...collection.packedItemIds],
};
