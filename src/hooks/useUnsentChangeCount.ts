import { IMPORT_QUEUE } from '../sync/importQueue';
import { useLocalValue } from './useLocalValue';
import { usePendingChangeCount, useRejectedChanges } from './useSyncStatus';

/** Counts the pending and the rejected changes and the queued photos, which exist only on this device. */
export function useUnsentChangeCount(): number {
  const pendingChangeCount = usePendingChangeCount() ?? 0;
  const rejectedChangeCount = useRejectedChanges()?.length ?? 0;
  const [importQueue] = useLocalValue(IMPORT_QUEUE);
  const queuedPhotoCount = importQueue
    ? importQueue.pending.length + importQueue.failures.length
    : 0;
  return pendingChangeCount + rejectedChangeCount + queuedPhotoCount;
}
