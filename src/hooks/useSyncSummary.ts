import { getErrorMessage } from '../api/errorMessages';
import { formatCount } from '../domain/text';
import {
  useConnectionStatus,
  useHasSyncedOnce,
  usePendingChangeCount,
  useRejectedChanges,
} from './useSyncStatus';

export interface SyncSummary {
  state: 'rejected' | 'offline' | 'failed' | 'syncing' | 'synced';
  title: string;
  message: string;
}

/** Describes the highest-priority part of the sync state. */
export function useSyncSummary(): SyncSummary {
  const { isOffline, error } = useConnectionStatus();
  const hasSyncedOnce = useHasSyncedOnce();
  const pendingCount = usePendingChangeCount() ?? 0;
  const rejectedCount = useRejectedChanges()?.length ?? 0;
  const pendingText = `${formatCount(pendingCount, 'change')} waiting to upload.`;

  if (rejectedCount > 0) {
    const title = `${formatCount(rejectedCount, 'change')} not saved`;
    return { state: 'rejected', title, message: 'Retry each one, or discard it.' };
  }
  if (isOffline) {
    const message = pendingCount > 0 ? pendingText : 'Your closet works as usual.';
    return { state: 'offline', title: 'Offline', message };
  }
  if (error) return { state: 'failed', title: "Can't sync", message: getErrorMessage(error) };
  if (pendingCount > 0) return { state: 'syncing', title: 'Syncing', message: pendingText };
  if (hasSyncedOnce === false)
    return { state: 'syncing', title: 'Syncing', message: 'Fetching your closet.' };
  return { state: 'synced', title: 'Up to date', message: 'Everything is saved to your account.' };
}
