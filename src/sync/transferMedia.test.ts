import { createTestServices } from '../../test/createTestServices';
import { buildItemCreate, createMediaKey } from '../../test/factories';
import { createProblemResponse, FakeApi } from '../../test/fakes/FakeApi';
import { openTestAccount } from '../../test/testAccount';
import {
  enqueueDownloads,
  listDownloads,
  listUnfinishedUploadKeys,
} from '../db/transferRepository';
import { downloadNextMedia, uploadNextMedia } from './transferMedia';

it.each([
  { status: 404, code: 'not_found', remainingCount: 0 },
  { status: 503, code: 'service_unavailable', remainingCount: 2 },
])(
  "leaves $remainingCount of a photo's 2 downloads queued after a $status",
  async ({ status, code, remainingCount }) => {
    const mediaKey = createMediaKey();
    const api = new FakeApi().handle(`GET /media/${mediaKey}`, () =>
      createProblemResponse(status, code),
    );
    const { database, syncContext } = await openTestAccount(
      createTestServices({ fetch: api.fetch }),
    );
    await database.write((transaction) => enqueueDownloads(transaction, [mediaKey]));

    await Promise.allSettled([downloadNextMedia(syncContext)]);

    expect(await listDownloads(database.reader, 10)).toHaveLength(remainingCount);
  },
);

it.each([
  { status: 415, code: 'unsupported_media_type', remainingCount: 0 },
  { status: 503, code: 'service_unavailable', remainingCount: 1 },
])(
  'leaves $remainingCount uploads queued after a $status',
  async ({ status, code, remainingCount }) => {
    const api = new FakeApi().handle('POST /media', () => createProblemResponse(status, code));
    const account = await openTestAccount(createTestServices({ fetch: api.fetch }));
    const { photoKey } = await account.media.importPhoto('file:///shirt.jpg');
    await account.mutate(buildItemCreate({ originalPhotoKey: photoKey }));

    await Promise.allSettled([uploadNextMedia(account.syncContext)]);

    expect(await listUnfinishedUploadKeys(account.database.reader)).toHaveLength(remainingCount);
  },
);
