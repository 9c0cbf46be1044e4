import { createTestServices, type TestServices } from '../../test/createTestServices';
import { buildItem, buildItemCreate } from '../../test/factories';
import { listOutboxMutations, openTestAccount } from '../../test/testAccount';
import { getErrorMessage } from '../api/errorMessages';
import { listItemViews } from '../db/itemRepository';
import { Account } from './Account';

/** Limits the database to its current size, so that SQLite itself reports a full disk. */
function setPageLimit(services: TestServices, pageCount: number) {
  const [database] = services.sqliteDriver.databases.values();
  database.run(`PRAGMA max_page_count = ${pageCount}`);
}

const buildManyCreates = () => Array.from({ length: 50 }, () => buildItemCreate());

describe('Account', () => {
  it('holds 5,000 items after a restart', async () => {
    const services = createTestServices();
    const account = await openTestAccount(services, {
      items: Array.from({ length: 5000 }, () => buildItem()),
    });
    await account.close();

    const reopenedAccount = await Account.open(services, account.session, () => {});
    expect(await listItemViews(reopenedAccount.database.reader)).toHaveLength(5000);
  });

  it('finds a photo after the document directory has moved', async () => {
    const services = createTestServices();
    const account = await openTestAccount(services);
    const { photoKey } = await account.media.importPhoto('file:///shirt.jpg');
    services.fileStore.documentUri = 'file:///moved/';

    expect(await account.media.getUri(photoKey, 'thumbnail')).toMatch(/^file:\/\/\/moved\//);
  });
});

describe('on a full disk', () => {
  it('names the cause when a photo cannot be stored', async () => {
    const services = createTestServices();
    const account = await openTestAccount(services);
    services.fileStore.isFull = true;

    expect(await account.media.importPhoto('file:///shirt.jpg').catch(getErrorMessage)).toMatch(
      /out of storage/,
    );
  });

  it('names the cause when an edit cannot be stored', async () => {
    const services = createTestServices();
    const account = await openTestAccount(services);
    setPageLimit(services, 1);

    expect(await account.mutate(...buildManyCreates()).catch(getErrorMessage)).toMatch(
      /out of storage/,
    );
  });

  it('stores nothing of a failed edit, and all of it once there is room', async () => {
    const services = createTestServices();
    const account = await openTestAccount(services);
    const mutations = buildManyCreates();
    setPageLimit(services, 1);
    await Promise.allSettled([account.mutate(...mutations)]);
    setPageLimit(services, 10_000);
    await account.mutate(...mutations);

    expect(await listOutboxMutations(account)).toHaveLength(mutations.length);
  });
});
