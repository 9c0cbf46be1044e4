import { act, waitFor } from '@testing-library/react-native';

import { listAiJobs, updateAiJob, type LocalAiJob } from '../src/db/aiJobRepository';
import type { Item } from '../src/domain/entities';
import type { SuggestRequest } from '../src/domain/suggestions';
import type { Account } from '../src/sync/Account';

/** Waits until the screen has stored a job that the server has not seen. */
export async function waitForSuggestJob(account: Account) {
  return waitFor(async () => {
    const [job] = await listAiJobs(account.database.reader, ['unsent']);
    return { id: job.id, request: job.request as SuggestRequest };
  });
}

/** Stores `fields` on the pending job, as the sync engine does with the server's answer. */
export async function updateSuggestJob(account: Account, fields: Partial<LocalAiJob>) {
  const { id } = await waitForSuggestJob(account);
  await act(() => account.database.write((transaction) => updateAiJob(transaction, id, fields)));
}

/** Finishes the pending job. `getOutfits` returns the options of the day at `dayIndex`. */
export async function finishSuggestJob(
  account: Account,
  getOutfits: (dayIndex: number) => Item[][],
) {
  const { request } = await waitForSuggestJob(account);
  const days = request.days.map(({ date }, dayIndex) => ({
    date,
    options: getOutfits(dayIndex).map((items) => ({
      itemIds: items.map(({ id }) => id),
      reason: `Reason for ${items[0].name}`,
    })),
  }));
  await updateSuggestJob(account, { state: 'done', result: { type: 'suggestions', days } });
}
