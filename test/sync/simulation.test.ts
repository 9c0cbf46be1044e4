import fc from 'fast-check';
import { ApiError, NetworkError } from '../../src/api/errors';
import { listUnappliedEntries } from '../../src/db/outboxRepository';
import { createAccount, setPlan } from '../../e2e/support/devApi';
import type { Session } from '../../src/domain/entities';
import type { MutationInput } from '../../src/domain/mutations/mutation';
import { FAULT_KINDS, InjectedCrash, type Fault } from './FaultInjector';
import { makeEdit, RANDOM_EDITS } from './randomEdits';
import { syncInOrder, TestDevice, type SyncedRows } from './TestDevice';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 20);
const SEEDS = Array.from({ length: SEED_COUNT }, (_value, index) => FIRST_SEED + index);
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
/** One below the free limit, so that most scenarios cross it. */
const INITIAL_OUTFIT_COUNT = 9;

type Action =
  | { editName: string }
  | { syncFault: Fault | null }
  | { plan: 'monthly' | 'expired' }
  | { retriesRejected: true };

interface Step {
  deviceChoice: number;
  choice: number;
  action: Action;
}

interface RecordedEdit {
  device: TestDevice;
  mutation: MutationInput;
}

const faultArbitrary = fc.record({
  kind: fc.constantFrom(...FAULT_KINDS),
  successCount: fc.nat(5),
});
const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  { weight: 14, arbitrary: fc.record({ editName: fc.constantFrom(...Object.keys(RANDOM_EDITS)) }) },
  { weight: 2, arbitrary: fc.constant({ editName: 'createItem' }) },
  { weight: 2, arbitrary: fc.constant({ editName: 'createOutfit' }) },
  { weight: 6, arbitrary: fc.record({ syncFault: fc.option(faultArbitrary, { freq: 3 }) }) },
  { weight: 1, arbitrary: fc.record({ plan: fc.constantFrom('monthly', 'expired') }) },
  { weight: 1, arbitrary: fc.constant({ retriesRejected: true }) },
);
const scenarioArbitrary = fc.record({
  clockOffsetsMs: fc.array(fc.integer({ min: -YEAR_MS, max: YEAR_MS }), {
    minLength: 2,
    maxLength: 3,
  }),
  steps: fc.array(
    fc.record({ deviceChoice: fc.nat(5), choice: fc.nat(999), action: actionArbitrary }),
    { minLength: 50, maxLength: 50 },
  ),
});

/** Syncs until the fault occurs, then restarts the app. */
async function syncWithFault(device: TestDevice, fault: Fault | null) {
  device.faults.fault = fault && { ...fault };
  try {
    await device.sync();
  } catch (error) {
    const isInjected = [NetworkError, ApiError, InjectedCrash].some(
      (errorClass) => error instanceof errorClass,
    );
    if (!fault || !isInjected) throw error;
  }
  device.faults.fault = null;
  await device.restart();
}

/** Returns the mutations that the steps made, each with its device. */
async function runSteps(session: Session, devices: TestDevice[], steps: Step[]) {
  const edits: RecordedEdit[] = [];
  for (const { deviceChoice, choice, action } of steps) {
    const device = devices[deviceChoice % devices.length];
    if ('editName' in action) {
      const mutation = await makeEdit(device, action.editName, choice);
      if (mutation) edits.push({ device, mutation });
    } else if ('plan' in action) {
      await setPlan(session.user.email, action.plan);
    } else if ('retriesRejected' in action) {
      for (const entry of await device.listRejectedChanges())
        await device.account.retryRejectedChange(entry);
    } else {
      await syncWithFault(device, action.syncFault);
    }
  }
  return edits;
}

/** A created row is on the server, or was deleted by a user, or is still on its own device. */
async function expectNoLostRow(edits: RecordedEdit[], serverRows: SyncedRows) {
  const serverIds = new Set(
    Object.values(serverRows)
      .flat()
      .flatMap((row) => ('id' in row ? row.id : [])),
  );
  const deletedIds = new Set(
    edits
      .filter(({ mutation }) => mutation.type.endsWith('.delete'))
      .map(({ mutation }) => mutation.rowId),
  );

  for (const { device, mutation } of edits.filter(({ mutation }) =>
    mutation.type.endsWith('.create'),
  )) {
    if (serverIds.has(mutation.rowId) || deletedIds.has(mutation.rowId)) continue;
    expect(Object.values(await device.readRows()).flat()).toContainEqual(
      expect.objectContaining({ id: mutation.rowId }),
    );
    expect(await device.listRejectedChanges()).not.toEqual([]);
  }
}

/** The server's name of a row is some device's last rename, unless a rename of it is unapplied. */
async function expectNoLostRename(
  edits: RecordedEdit[],
  devices: TestDevice[],
  serverRows: SyncedRows,
) {
  const unappliedEntries = (
    await Promise.all(devices.map((device) => listUnappliedEntries(device.sql)))
  ).flat();
  for (const row of [...serverRows.items, ...serverRows.outfits, ...serverRows.collections]) {
    const renames = edits.flatMap(({ device, mutation: { rowId, type, args } }) =>
      rowId === row.id && type.endsWith('.update') && 'name' in args
        ? [[device, args.name] as const]
        : [],
    );
    if (renames.length === 0 || unappliedEntries.some((entry) => entry.rowId === row.id)) continue;
    const lastNamesByDevice = new Map(renames);
    expect([...lastNamesByDevice.values()]).toContain(row.name);
  }
}

/** Discarding a create releases the changes that it held, and those may be rejected in turn. */
async function discardRejectedChanges(device: TestDevice) {
  await device.syncUntilIdle();
  const entries = await device.listRejectedChanges();
  for (const entry of entries) await device.account.discardRejectedChange(entry);
  if (entries.length > 0) await discardRejectedChanges(device);
}

test.concurrent.each(SEEDS)('devices converge and lose no change with seed %d', async (seed) => {
  const [{ clockOffsetsMs, steps }] = fc.sample(fc.noBias(scenarioArbitrary), { seed, numRuns: 1 });
  const session = await createAccount('free');
  const devices = await Promise.all(
    clockOffsetsMs.map((offsetMs) => TestDevice.open(session, offsetMs)),
  );
  const itemIds = [await devices[0].addItem(), await devices[0].addItem()];
  for (let index = 0; index < INITIAL_OUTFIT_COUNT; index++) await devices[0].addOutfit(itemIds);
  for (const device of devices) await device.sync();

  const edits = await runSteps(session, devices, steps);

  const newDevice = await TestDevice.open(session);
  await syncInOrder(...devices);
  await newDevice.syncUntilIdle();
  await expectNoLostRow(edits, await newDevice.readRows());
  await expectNoLostRename(edits, devices, await newDevice.readRows());

  for (const device of devices) await discardRejectedChanges(device);
  await newDevice.syncUntilIdle();
  for (const device of devices) {
    await device.syncUntilIdle();
    expect(await listUnappliedEntries(device.sql)).toEqual([]);
    expect(await device.readRows()).toEqual(await newDevice.readRows());
  }
  await Promise.all([...devices, newDevice].map((device) => device.dispose()));
});
