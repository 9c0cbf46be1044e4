import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import type { Billing, StorePlan } from '../services/Billing';

const STORE_TIMEOUT_MS = 15_000;

interface StorePlans {
  /** Undefined while loading, and empty when the store is unavailable. */
  storePlans: StorePlan[] | undefined;
  reload(): void;
}

/** The stores set no timeout of their own. */
function getPlansWithTimeout(billing: Billing, signal: AbortSignal): Promise<StorePlan[]> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`getPlans took more than ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    signal.addEventListener('abort', () => clearTimeout(timer));
    billing
      .getPlans()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function useStorePlans(): StorePlans {
  const { billing } = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['storePlans'],
    queryFn: ({ signal }) => getPlansWithTimeout(billing, signal),
    // Prices depend on the store account, which can change between two visits.
    gcTime: 0,
  });
  return { storePlans: isFetching ? undefined : (data ?? []), reload: () => void refetch() };
}
