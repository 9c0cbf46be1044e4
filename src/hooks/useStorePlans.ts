import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import type { StorePlan } from '../services/Billing';

interface StorePlans {
  /** Undefined while loading, and empty when the store is unavailable. */
  storePlans: StorePlan[] | undefined;
  reload(): void;
}

export function useStorePlans(): StorePlans {
  const { billing } = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['storePlans'],
    queryFn: () => billing.getPlans(),
    // Prices depend on the store account, which can change between two visits.
    gcTime: 0,
  });
  return { storePlans: isFetching ? undefined : (data ?? []), reload: () => void refetch() };
}
