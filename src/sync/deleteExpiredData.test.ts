import { addDays } from 'date-fns/addDays';

import { createTestServices, type TestServices } from '../../test/createTestServices';
import { buildItemCreate } from '../../test/factories';
import { openTestAccount, updateOutbox } from '../../test/testAccount';
import { writeLocalValue } from '../db/localValueRepository';
import { countEntries } from '../db/outboxRepository';
import type { Account } from './Account';
import { deleteExpiredData } from './deleteExpiredData';

let services: TestServices;
let account: Account;
let photoKey: string;

async function runWeeklyCleanups(runCount: number) {
  for (let run = 0; run < runCount; run++) {
    await deleteExpiredData(account.syncContext);
    services.clock.currentTime = addDays(services.clock.currentTime, 7);
  }
}

beforeEach(async () => {
  services = createTestServices();
  account = await openTestAccount(services);
  ({ photoKey } = await account.media.importPhoto('file:///shirt.jpg'));
});

describe('deleteExpiredData', () => {
  it('keeps an unreferenced photo on the first run', async () => {
    await runWeeklyCleanups(1);
    expect(await account.media.listKeys()).toEqual([photoKey]);
  });

  it('deletes a photo that is unreferenced on two runs', async () => {
    await runWeeklyCleanups(2);
    expect(await account.media.listKeys()).toEqual([]);
  });

  it("keeps an item's photo", async () => {
    await account.mutate(buildItemCreate({ originalPhotoKey: photoKey }));
    await runWeeklyCleanups(6);
    expect(await account.media.listKeys()).toEqual([photoKey]);
  });

  it.each([
    { runCount: 5, ageDays: 28, entryCount: 1 },
    { runCount: 6, ageDays: 35, entryCount: 0 },
  ])(
    'leaves $entryCount applied mutations after $ageDays days',
    async ({ runCount, entryCount }) => {
      await account.mutate(buildItemCreate());
      await updateOutbox(account, {
        state: 'applied',
        appliedAt: services.clock.now().toISOString(),
      });
      await runWeeklyCleanups(runCount);
      expect(await countEntries(account.database.reader, 'applied')).toBe(entryCount);
    },
  );

  it("keeps a draft's photo", async () => {
    await account.database.write((transaction) =>
      writeLocalValue(transaction, { key: 'draft', defaultValue: null }, { photoKey }),
    );
    await runWeeklyCleanups(6);
    expect(await account.media.listKeys()).toEqual([photoKey]);
  });
});
