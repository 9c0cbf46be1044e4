import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import type { ImportEntry } from '../domain/bulkImport';
import {
  deleteOrphanedPhotos,
  IMPORT_QUEUE,
  importEntry,
  type ImportQueue,
} from '../sync/importQueue';
import { useAction } from './useAction';
import { useLocalValue } from './useLocalValue';

/** Observes the import queue and processes one entry at a time, which bounds memory use. */
export function useImportQueue(): ImportQueue | undefined {
  const account = useAccount();
  const { clock } = useServices();
  const [queue] = useLocalValue(IMPORT_QUEUE);
  const nextEntry = queue?.pending.at(0);

  const importNext = useAction((entry: ImportEntry) => importEntry(account, clock, entry));
  const startImport = useEffectEvent(importNext.run);
  useEffect(() => {
    if (nextEntry) startImport(nextEntry);
  }, [nextEntry]);

  const deleteOrphans = useAction(() => deleteOrphanedPhotos(account));
  const deleteOrphansAtLaunch = useEffectEvent(() => deleteOrphans.run());
  useEffect(() => deleteOrphansAtLaunch(), []);

  return queue;
}
