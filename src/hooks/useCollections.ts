import { listCollections } from '../db/collectionRepository';
import { collections } from '../db/schema';
import type { Collection } from '../domain/entities';
import { useLocalQuery } from './useLocalQuery';

export function useCollections(): Collection[] | undefined {
  return useLocalQuery({ key: ['collections'], tables: [collections], read: listCollections });
}

/** Null when the collection does not exist. */
export function useCollection(collectionId: string | undefined): Collection | null | undefined {
  const allCollections = useCollections();
  return allCollections && (allCollections.find(({ id }) => id === collectionId) ?? null);
}
