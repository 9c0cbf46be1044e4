import { items } from '../db/schema';
import { listOwnedCategories } from '../db/suggestionRepository';
import type { Category } from '../domain/entities';
import { useLocalQuery } from './useLocalQuery';

export function useOwnedCategories(): Category[] | undefined {
  return useLocalQuery({ key: ['ownedCategories'], tables: [items], read: listOwnedCategories });
}
