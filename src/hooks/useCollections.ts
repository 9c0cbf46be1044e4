import { listCollections } from '../db/collectionRepository';
import { collections } from '../db/schema';
import type { Collection } from '../domain/entities';
import { useLocalQuery } from './useLocalQuery';

export function useCollections(): Collection[] | undefined {
  return useLocalQuery({ key: ['collections'], tables: [collections], read: listCollections });
}
