import { createTestServices } from '../../test/createTestServices';
import { buildItemCreate } from '../../test/factories';
import { createProblemResponse, FakeApi } from '../../test/fakes/FakeApi';
import { openTestAccount, updateOutbox } from '../../test/testAccount';
import { findAiJob, insertAiJob } from '../db/aiJobRepository';
import type { AiJobRequest } from '../domain/entities';
import { fetchJobUpdates, sendJobRequests } from './aiJobs';

const ITEM_CREATE = buildItemCreate();
const PHOTO_REQUEST: AiJobRequest = { kind: 'removeBg', itemId: ITEM_CREATE.rowId };
const PREVIEW_REQUEST: AiJobRequest = {
  kind: 'modelPreview',
  itemIds: [ITEM_CREATE.rowId],
  figure: 'feminineMedium',
  tone: 'sand',
};

it.each([
  { request: PREVIEW_REQUEST, createState: 'pending', jobState: 'unsent' },
  { request: PREVIEW_REQUEST, createState: 'rejected', jobState: 'refused' },
  { request: PHOTO_REQUEST, createState: 'rejected', jobState: 'unsent' },
] as const)(
  "leaves a $request.kind job $jobState when its item's create is $createState",
  async ({ request, createState, jobState }) => {
    const api = new FakeApi().handle('POST /ai/jobs', () =>
      createProblemResponse(404, 'not_found'),
    );
    const account = await openTestAccount(createTestServices({ fetch: api.fetch }));
    await account.mutate(ITEM_CREATE);
    await updateOutbox(account, { state: createState });
    const jobId = await account.requestAiJob(request);

    await sendJobRequests(account.syncContext);

    expect(await findAiJob(account.database.reader, jobId)).toMatchObject({ state: jobState });
  },
);

it('polls no later photo job while an earlier one is queued', async () => {
  const api = new FakeApi().handle('GET /ai/jobs/first', () => ({ state: 'queued' }));
  const { database, syncContext } = await openTestAccount(createTestServices({ fetch: api.fetch }));
  const job = {
    request: PHOTO_REQUEST,
    itemId: ITEM_CREATE.rowId,
    state: 'queued',
    createdAt: ITEM_CREATE.args.createdAt,
  } as const;
  await database.write(async (transaction) => {
    for (const id of ['first', 'second']) await insertAiJob(transaction, { ...job, id });
  });

  await fetchJobUpdates(syncContext);

  expect(api.requests.map(({ route }) => route)).toEqual(['GET /ai/jobs/first']);
});
