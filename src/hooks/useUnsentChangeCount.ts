import { usePendingChangeCount, useRejectedChanges } from './useSyncStatus';

/** Counts the pending and the rejected changes, which exist only on this device. */
export function useUnsentChangeCount(): number {
  const pendingChangeCount = usePendingChangeCount() ?? 0;
  const rejectedChangeCount = useRejectedChanges()?.length ?? 0;
  return pendingChangeCount + rejectedChangeCount;
}
