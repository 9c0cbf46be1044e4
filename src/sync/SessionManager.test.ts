import { createTestServices, type TestServices } from '../../test/createTestServices';
import { buildItemCreate, buildSession } from '../../test/factories';
import { createProblemResponse, FakeApi } from '../../test/fakes/FakeApi';
import { listOutboxMutations } from '../../test/testAccount';
import { listItemViews } from '../db/itemRepository';
import type { Session } from '../domain/entities';
import { SessionManager, type SessionEndReason } from './SessionManager';

let api: FakeApi;
let services: TestServices;
let session: Session;
let manager: SessionManager;

function getAccount() {
  const state = manager.getState();
  if (state.status !== 'signedIn') throw new Error(`status is ${state.status}, not signedIn`);
  return state.account;
}

const listItems = () => listItemViews(getAccount().database.reader);

/** Makes the next sync fail with a 401 and waits until the session has ended. */
async function receiveUnauthorized(code: SessionEndReason) {
  api.handle('POST /sync', () => createProblemResponse(401, code));
  await new Promise<void>((resolve) => {
    manager.subscribe(resolve);
    getAccount().syncEngine.requestSync();
  });
  api.handle('POST /sync', () => createProblemResponse(503, 'service_unavailable'));
  const state = manager.getState();
  // Transitions run in order, so this one resolves after the account is closed.
  await manager.restoreSession();
  return state;
}

beforeEach(async () => {
  api = new FakeApi();
  services = createTestServices({ fetch: api.fetch });
  session = buildSession();
  manager = new SessionManager(services);
  await manager.startSession(session);
  const { photoKey } = await getAccount().media.importPhoto('file:///shirt.jpg');
  await getAccount().mutate(buildItemCreate({ originalPhotoKey: photoKey }));
});
afterEach(() => manager.close());

describe('SessionManager', () => {
  it('opens the closet after a restart without the network', async () => {
    await manager.close();
    await manager.restoreSession();
    expect(await listItems()).toHaveLength(1);
  });

  it('deletes a downloaded export when the session ends', async () => {
    await manager.signOut();
    expect(services.fileDownloader.deleteDownloads).toHaveBeenCalled();
  });

  it('returns to sign-in on a 401', async () => {
    expect(await receiveUnauthorized('unauthorized')).toEqual({
      status: 'signedOut',
      endReason: 'unauthorized',
      email: session.user.email,
    });
  });

  it('keeps the outbox for the same account after a 401', async () => {
    await receiveUnauthorized('unauthorized');
    await manager.startSession(session);
    expect(await listOutboxMutations(getAccount())).toMatchObject([{ type: 'item.create' }]);
  });

  it('hides the closet from another account', async () => {
    await manager.signOut();
    await manager.startSession(buildSession());
    expect(await listItems()).toEqual([]);
  });

  it('hides the photos from another account', async () => {
    await manager.signOut();
    await manager.startSession(buildSession());
    expect(await getAccount().media.listKeys()).toEqual([]);
  });

  it('erases the database, the photos and the token of a deleted account', async () => {
    await receiveUnauthorized('account_deleted');
    const stores = [
      services.sqliteDriver.databases,
      services.fileStore.files,
      services.secureStore.values,
    ];
    expect(stores.map((store) => store.size)).toEqual([0, 0, 0]);
  });

  it('revokes the token at sign-out', async () => {
    await manager.signOut();
    await new Promise(setImmediate);
    expect(api.requests.map((request) => request.route)).toContain('POST /auth/sign-out');
  });

  it('loses nothing when the database cannot be read at start', async () => {
    await manager.close();
    jest.spyOn(services.sqliteDriver, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
    await manager.restoreSession();
    expect(manager.getState().status).toBe('failed');

    await manager.restoreSession();
    expect(await listItems()).toHaveLength(1);
  });
});
