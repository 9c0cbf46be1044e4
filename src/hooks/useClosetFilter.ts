import { useState } from 'react';

import type { ClosetFilter } from '../domain/closetFilter';

interface ClosetFilterState {
  filter: ClosetFilter;
  updateFilter: (fields: ClosetFilter) => void;
  /** Keeps the sort order. */
  clearFilter: () => void;
}

/** A new `routeFilter` replaces the filter, because Insights opens a Closet that is already mounted. */
export function useClosetFilter(routeFilter: ClosetFilter | undefined): ClosetFilterState {
  const [filter, setFilter] = useState(routeFilter ?? {});
  const [appliedRouteFilter, setAppliedRouteFilter] = useState(routeFilter);
  if (routeFilter && routeFilter !== appliedRouteFilter) {
    setAppliedRouteFilter(routeFilter);
    setFilter(routeFilter);
  }

  return {
    filter,
    updateFilter: (fields) => setFilter((current) => ({ ...current, ...fields })),
    clearFilter: () => setFilter(({ sort }) => ({ sort })),
  };
}
