import type { CoreServices } from '../../services.js';
import { initializeMainCurrency } from '../account/profile.service.js';
import { updateTimeZone } from '../account/user.service.js';
import { readEntitlement } from '../billing/entitlement.service.js';
import { applyMutations } from './apply-mutations.js';
import { formatCursor, parseCursor, readEpoch } from './cursor.js';
import { readChangePage } from './read-changes.js';
import type { SyncRequest, SyncResponse } from './sync.schemas.js';

export async function syncDevice(
  services: Pick<CoreServices, 'database' | 'clock'>,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const { database, clock } = services;
  if (request.timeZone) await updateTimeZone(database, userId, request.timeZone);
  const entitlement = await readEntitlement(database, userId, clock.now());

  const epoch = await readEpoch(database);
  const version = parseCursor(request.cursor, epoch);
  if (version === null) {
    // The new mutations may depend on ones that the restore has lost, which must be replayed first.
    const cursor = formatCursor(epoch, 0);
    return { cursor, isNewEpoch: true, results: [], changes: [], hasMore: true, entitlement };
  }

  const results = await applyMutations(services, userId, request.mutations);
  if (request.deviceCurrency)
    await initializeMainCurrency(services, userId, request.deviceCurrency);
  const { changes, lastVersion, hasMore } = await readChangePage(database, userId, version);
  const cursor = formatCursor(epoch, lastVersion);
  return { cursor, isNewEpoch: false, results, changes, hasMore, entitlement };
}
