import type { CatalogEntry, CatalogRequest } from './entities';
import { normalizeSearchText } from './text';

export type CatalogKind = CatalogEntry['kind'];

/** A brand or material that the user can choose: an approved entry, or one of their requests. */
export interface CatalogOption {
  id: string;
  kind: CatalogKind;
  name: string;
  status: CatalogRequest['status'];
  /** Every id by which an item may name this option, `id` included. */
  equivalentIds: string[];
  searchText: string;
}

/** Sorted by name. An approved request is listed as its entry once the catalog holds that entry. */
export function buildCatalogOptions(
  entries: CatalogEntry[],
  requests: CatalogRequest[],
): CatalogOption[] {
  const entryIds = new Set(entries.map((entry) => entry.id));
  const entryOptions = entries.map(({ id, kind, name, aliasIds }) => {
    const requestIds = requests
      .filter((request) => request.entryId === id)
      .map((request) => request.id);
    return {
      id,
      kind,
      name,
      status: 'approved' as const,
      equivalentIds: [id, ...aliasIds, ...requestIds],
    };
  });
  const requestOptions = requests
    .filter(({ entryId }) => entryId === null || !entryIds.has(entryId))
    .map(({ id, kind, name, status, entryId }) => ({
      id,
      kind,
      name,
      status,
      equivalentIds: entryId ? [id, entryId] : [id],
    }));

  return [...entryOptions, ...requestOptions]
    .map((option) => ({ ...option, searchText: normalizeSearchText(option.name) }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

/** Lists the names that start with `searchText` before those that only contain it. */
export function searchCatalogOptions(
  options: CatalogOption[],
  searchText: string,
): CatalogOption[] {
  const query = normalizeSearchText(searchText);
  const matches = options.filter((option) => option.searchText.includes(query));
  const isPrefixMatch = (option: CatalogOption): boolean => option.searchText.startsWith(query);
  return [...matches.filter(isPrefixMatch), ...matches.filter((option) => !isPrefixMatch(option))];
}

/** The server's comparison, repeated here so that a duplicate is refused offline. Accents count. */
function foldCatalogName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase();
}

export function findOptionByName(
  options: CatalogOption[],
  name: string,
): CatalogOption | undefined {
  const foldedName = foldCatalogName(name);
  return options.find((option) => foldCatalogName(option.name) === foldedName);
}
