import { useSyncExternalStore } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { readLocalValue } from '../db/localValueRepository';
import { countEntries, listRejectedEntries, type OutboxEntry } from '../db/outboxRepository';
import { localValues, outbox } from '../db/schema';
import { LAST_SYNCED_AT } from '../sync/exchangeChanges';
import type { ConnectionStatus } from '../sync/SyncEngine';
import { useLocalQuery } from './useLocalQuery';

export function useConnectionStatus(): ConnectionStatus {
  const { syncEngine } = useAccount();
  return useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus);
}

/** False while a new device is still receiving the account. An empty list means nothing until then. */
export function useHasSyncedOnce(): boolean | undefined {
  return useLocalQuery({
    key: ['hasSyncedOnce'],
    tables: [localValues],
    read: async (sql) => (await readLocalValue(sql, LAST_SYNCED_AT)) !== null,
  });
}

/** True while a screen should show a skeleton instead of its empty state. A failed sync ends it. */
export function useIsAwaitingFirstSync(): boolean {
  const hasSyncedOnce = useHasSyncedOnce();
  const { isOffline, error } = useConnectionStatus();
  return !hasSyncedOnce && !isOffline && !error;
}

export function usePendingChangeCount(): number | undefined {
  return useLocalQuery({
    key: ['pendingChangeCount'],
    tables: [outbox],
    read: (sql) => countEntries(sql, 'pending'),
  });
}

export function useRejectedChanges(): OutboxEntry[] | undefined {
  return useLocalQuery({ key: ['rejectedChanges'], tables: [outbox], read: listRejectedEntries });
}
