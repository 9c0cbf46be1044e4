import { randomBytes } from 'node:crypto';
import { setTimeout as waitMs } from 'node:timers/promises';
import { listItemViews } from '../../src/db/itemRepository';
import { listRejectedEntries } from '../../src/db/outboxRepository';
import {
  catalogRequests,
  collections,
  items,
  outfits,
  planEntries,
  profiles,
  wearDays,
} from '../../src/db/schema';
import type { Item, Outfit, Session } from '../../src/domain/entities';
import type { Services } from '../../src/services/Services';
import { Account } from '../../src/sync/Account';
import { runSyncStep } from '../../src/sync/runSyncStep';
import { createTestServices } from '../createTestServices';
import { buildItemCreate, buildOutfitCreate, buildPieces } from '../factories';
import { SqlJsDriver } from '../fakes/SqlJsDriver';
import { createAccount } from '../../e2e/support/devApi';
import { API_URL } from '../../e2e/support/environment';
import { FaultInjector } from './FaultInjector';

// A red square with a transparent margin. The server keeps its mask and runs no model for it.
const CUTOUT_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAACAAAAAgCAMAAABEpIrGAAAABlBMVEVMaXHIMi9DQQ/NAAAAAXRSTlMAQObYZgAAAAlwSFlzAAAD6AAAA+gBtXtSawAAABpJREFUOI1jYBhGgBELGFUAAaPhMDDhMMQBAD1NAZH4m7b6AAAAAElFTkSuQmCC',
  'base64',
);
const POLL_INTERVAL_MS = 50;

/** Decoders ignore bytes after the end of a PNG, so a random suffix gives a new media key. */
export function createPhotoUri(bytes = Buffer.concat([CUTOUT_PNG, randomBytes(8)])) {
  return `data:image/png;base64,${bytes.toString('base64')}`;
}

/** The app's real data layer on its own SQLite database. It syncs only when a test says so. */
export class TestDevice {
  account!: Account;
  readonly faults = new FaultInjector();
  readonly sqliteDriver = new SqlJsDriver();
  readonly services: Services;

  private constructor(
    readonly session: Session,
    clockOffsetMs: number,
  ) {
    this.services = createTestServices<Partial<Services>>({
      apiUrl: API_URL,
      fetch: (input, init) => this.faults.fetch(input, init),
      sqliteDriver: this.faults.wrapDriver(this.sqliteDriver),
      clock: { now: () => new Date(Date.now() + clockOffsetMs) },
      photoProcessor: { encode: async (uri) => ({ uri, width: 32, height: 32 }) },
    });
  }

  static async open(session: Session, clockOffsetMs = 0) {
    const device = new TestDevice(session, clockOffsetMs);
    await device.restart();
    return device;
  }

  get sql() {
    return this.account.database.reader;
  }

  async restart() {
    await this.account?.close();
    this.account = await Account.open(this.services, this.session, () => {});
  }

  /** Frees the memory of the database. */
  async dispose() {
    await this.account.close();
    for (const fileName of this.sqliteDriver.databases.keys())
      await this.sqliteDriver.delete(fileName);
  }

  /** Runs sync steps until nothing is left to send. Returns the last outcome. */
  async sync() {
    let outcome;
    do outcome = await runSyncStep(this.account.syncContext);
    while (outcome === 'continue');
    return outcome;
  }

  /** Also waits until the server has finished processing. */
  async syncUntilIdle() {
    while ((await this.sync()) !== 'idle') await waitMs(POLL_INTERVAL_MS);
  }

  async addItem(fields: Partial<Item> = {}, photoUri = createPhotoUri()) {
    const { photoKey } = await this.account.media.importPhoto(photoUri);
    const mutation = buildItemCreate({
      originalPhotoKey: photoKey,
      createdAt: this.services.clock.now().toISOString(),
      ...fields,
    });
    await this.account.mutate(mutation);
    return mutation.rowId;
  }

  async addOutfit(itemIds: string[], fields: Partial<Outfit> = {}) {
    const mutation = buildOutfitCreate({
      pieces: buildPieces(itemIds),
      createdAt: this.services.clock.now().toISOString(),
      ...fields,
    });
    await this.account.mutate(mutation);
    return mutation.rowId;
  }

  listItems() {
    return listItemViews(this.sql);
  }

  listRejectedChanges() {
    return listRejectedEntries(this.sql);
  }

  /** Every synced row, in an order that does not depend on the device. */
  async readRows() {
    const { sql } = this;
    return {
      profiles: await sql.select().from(profiles),
      items: await sql.select().from(items).orderBy(items.id),
      outfits: await sql.select().from(outfits).orderBy(outfits.id),
      collections: await sql.select().from(collections).orderBy(collections.id),
      planEntries: await sql.select().from(planEntries).orderBy(planEntries.date),
      wearDays: await sql.select().from(wearDays).orderBy(wearDays.date),
      catalogRequests: await sql.select().from(catalogRequests).orderBy(catalogRequests.id),
    };
  }
}

export type SyncedRows = Awaited<ReturnType<TestDevice['readRows']>>;

export async function openTwoDevices() {
  const session = await createAccount('free');
  return { session, phone: await TestDevice.open(session), tablet: await TestDevice.open(session) };
}

/** Syncs in the given order, then once more, so that each device has the others' changes. */
export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of [...devices, ...devices]) await device.syncUntilIdle();
}
