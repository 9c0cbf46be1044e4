import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { syncEpoch } from './sync.table.js';

const CURSOR_PATTERN = /^(?<epoch>[\w-]+):(?<version>\d{1,15})$/;

export function formatCursor(epoch: string, version: number): string {
  return `${epoch}:${version}`;
}

/** Returns the last version that the device has, or null when `cursor` is not from `epoch`. */
export function parseCursor(cursor: string | null, epoch: string): number | null {
  if (cursor === null) return 0;
  const parts = CURSOR_PATTERN.exec(cursor)?.groups;
  return parts?.epoch === epoch ? Number(parts.version) : null;
}

export async function readEpoch(executor: Executor): Promise<string> {
  const [{ id }] = await executor.select().from(syncEpoch);
  return id;
}

export async function initializeEpoch(executor: Executor): Promise<void> {
  if ((await executor.$count(syncEpoch)) === 0) await executor.insert(syncEpoch).values({});
}

/** After a restore, this makes every device replay its recent mutations and pull everything. */
export async function startNewEpoch(executor: Executor): Promise<void> {
  await executor.update(syncEpoch).set({ id: sql`default` });
}
