import { replaceEntityRows } from '../src/db/entityTables';
import { ENTITLEMENT, writeLocalValue } from '../src/db/localValueRepository';
import { listUnappliedEntries, updateEntries, type OutboxEntry } from '../src/db/outboxRepository';
import { catalogEntries } from '../src/db/schema';
import type {
  CatalogEntry,
  CatalogRequest,
  Collection,
  Entitlement,
  Item,
  Outfit,
  PlanEntry,
  Profile,
  WearDay,
} from '../src/domain/entities';
import type { EntityName, EntityRows } from '../src/domain/mutations/mutation';
import { EMPTY_PROFILE, PROFILE_ROW_ID } from '../src/domain/mutations/profileRules';
import { Account, type AccountServices } from '../src/sync/Account';
import { LAST_SYNCED_AT } from '../src/sync/exchangeChanges';
import { buildEntitlement, buildSession } from './factories';

const ROWS_PER_STATEMENT = 500;

export interface AccountData {
  entitlement?: Entitlement;
  profile?: Partial<Profile>;
  items?: Item[];
  outfits?: Outfit[];
  collections?: Collection[];
  planEntries?: PlanEntry[];
  wearDays?: WearDay[];
  catalogRequests?: CatalogRequest[];
  catalogEntries?: CatalogEntry[];
}

function getRowId(row: EntityRows[EntityName]) {
  if ('id' in row) return row.id;
  return 'date' in row ? row.date : PROFILE_ROW_ID;
}

/** Stores `data` as if a complete sync had delivered it. */
export function seedAccount(account: Account, data: AccountData) {
  return account.database.write(async (transaction) => {
    async function storeRows<Entity extends EntityName>(
      entity: Entity,
      rows: EntityRows[Entity][] = [],
    ) {
      for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        const entries = rows
          .slice(start, start + ROWS_PER_STATEMENT)
          .map((row) => [getRowId(row), row] as const);
        await replaceEntityRows(transaction, entity, new Map(entries));
      }
    }

    await storeRows('profile', data.profile && [{ ...EMPTY_PROFILE, ...data.profile }]);
    await storeRows('item', data.items);
    await storeRows('outfit', data.outfits);
    await storeRows('collection', data.collections);
    await storeRows('planEntry', data.planEntries);
    await storeRows('wearDay', data.wearDays);
    await storeRows('catalogRequest', data.catalogRequests);
    if (data.catalogEntries?.length)
      await transaction.insert(catalogEntries).values(data.catalogEntries);
    if (data.entitlement) await writeLocalValue(transaction, ENTITLEMENT, data.entitlement);
    await writeLocalValue(transaction, LAST_SYNCED_AT, '2027-01-01T12:00:00.000Z');
  });
}

/** Returns `account` to the state of a device whose first sync has not ended. */
export function clearLastSyncTime(account: Account) {
  return account.database.write((transaction) =>
    writeLocalValue(transaction, LAST_SYNCED_AT, null),
  );
}

/** Opens a free account whose sync engine is not started. */
export async function openTestAccount(
  services: AccountServices,
  data: AccountData = {},
  session = buildSession(),
) {
  const account = await Account.open(services, session, () => {});
  await seedAccount(account, { entitlement: buildEntitlement(), ...data });
  return account;
}

export async function listOutboxMutations(account: Account) {
  return (await listUnappliedEntries(account.database.reader)).map((entry) => entry.mutation);
}

/** Sets `fields` on every unapplied outbox entry, as the sync engine does with a batch's results. */
export function updateOutbox(account: Account, fields: Partial<OutboxEntry>) {
  return account.database.write(async (transaction) =>
    updateEntries(transaction, await listUnappliedEntries(transaction), fields),
  );
}
