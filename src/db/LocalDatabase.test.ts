import { SqlJsDriver } from '../../test/fakes/SqlJsDriver';
import { LocalDatabase } from './LocalDatabase';
import { planEntries } from './schema';

const PLAN_ENTRY = { date: '2027-01-11', outfitId: 'outfit-1' };

async function openDatabase() {
  return LocalDatabase.open(await new SqlJsDriver().open('test.db'));
}

function writeAndFail(database: LocalDatabase) {
  return database.write(async (transaction) => {
    await transaction.insert(planEntries).values(PLAN_ENTRY);
    throw new Error('write failed');
  });
}

describe('LocalDatabase', () => {
  it('rolls back a transaction that throws', async () => {
    const database = await openDatabase();
    await expect(writeAndFail(database)).rejects.toThrow('write failed');
    expect(await database.reader.$count(planEntries)).toBe(0);
  });

  it('hides uncommitted rows from a concurrent read', async () => {
    const database = await openDatabase();
    let concurrentCount: Promise<number> | undefined;
    const write = database.write(async (transaction) => {
      await transaction.insert(planEntries).values(PLAN_ENTRY);
      concurrentCount = database.reader.$count(planEntries).then(Number);
      await new Promise(setImmediate);
      throw new Error('write failed');
    });
    await Promise.allSettled([write]);
    expect(await concurrentCount).toBe(0);
  });

  it('reports the written tables after a commit', async () => {
    const database = await openDatabase();
    const listener = jest.fn();
    database.subscribe(listener);
    await database.write((transaction) => transaction.insert(planEntries).values(PLAN_ENTRY));
    expect(listener.mock.calls).toEqual([[new Set(['plan_entries'])]]);
  });
});
