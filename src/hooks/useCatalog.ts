import { useMemo } from 'react';

import { CATALOG_TABLES, listCatalogOptions, listCatalogRequests } from '../db/catalogRepository';
import type { CatalogOption } from '../domain/catalog';
import type { CatalogRequest } from '../domain/entities';
import { useLocalQuery } from './useLocalQuery';

interface Catalog {
  /** Brands and materials, sorted by name. Empty until the first read ends. */
  options: CatalogOption[];
  /** Resolves the aliases of merged entries and approved requests. */
  findOption(id: string): CatalogOption | undefined;
  /** Formats `Wool, Nettle fiber (pending)`, and omits unknown ids. */
  formatNames(ids: string[]): string;
}

export function useCatalog(): Catalog {
  const options = useLocalQuery({
    key: ['catalog'],
    tables: CATALOG_TABLES,
    read: listCatalogOptions,
  });
  return useMemo(() => {
    const findOption: Catalog['findOption'] = (id) =>
      options?.find((option) => option.equivalentIds.includes(id));
    const formatNames: Catalog['formatNames'] = (ids) =>
      ids
        .flatMap((id) => findOption(id) ?? [])
        .map(({ name, status }) => (status === 'pending' ? `${name} (pending)` : name))
        .join(', ');
    return { options: options ?? [], findOption, formatNames };
  }, [options]);
}

export function useCatalogRequests(): CatalogRequest[] | undefined {
  return useLocalQuery({
    key: ['catalogRequests'],
    tables: CATALOG_TABLES,
    read: listCatalogRequests,
  });
}
