import { randomUUID } from 'node:crypto';
import type { MutationInput } from '../../src/domain/mutations/mutation';
import {
  buildCollectionCreate,
  buildItemCreate,
  buildOutfitCreate,
  buildPieces,
} from '../factories';
import { createPhotoUri, type SyncedRows, type TestDevice } from './TestDevice';

const DATES = ['2027-01-11', '2027-01-12', '2027-01-13'];
const BRAND_NAMES = ['Nordhaven', 'NORDHAVEN', 'Linnea Works'];

interface EditContext {
  rows: SyncedRows;
  /** A generated number that selects rows and values. */
  choice: number;
  createdAt: string;
  importPhoto(): Promise<string>;
}

type BuildMutation = (
  context: EditContext,
) => MutationInput | undefined | Promise<MutationInput | undefined>;

function pick<Value>(values: Value[], choice: number): Value | undefined {
  return values[choice % values.length];
}

function pickItemIds({ rows, choice }: EditContext) {
  return rows.items
    .filter((_item, index) => (choice + index) % 3 !== 0)
    .slice(0, 3)
    .map((item) => item.id);
}

/** Builds a mutation of a random row of `table`, or nothing when the device has no such row. */
function editRow<Table extends 'items' | 'outfits' | 'collections' | 'catalogRequests'>(
  table: Table,
  type: MutationInput['type'],
  buildArgs: (context: EditContext, row: SyncedRows[Table][number]) => unknown = () => ({}),
): BuildMutation {
  return async (context) => {
    const row = pick<SyncedRows[Table][number]>(context.rows[table], context.choice);
    const args = row && (await buildArgs(context, row));
    // The server validates `args` against `type`.
    return args ? ({ type, rowId: row.id, args } as MutationInput) : undefined;
  };
}

function editDay(
  type: MutationInput['type'],
  buildArgs: (context: EditContext) => unknown = () => ({}),
): BuildMutation {
  return (context) => {
    const args = buildArgs(context);
    return args ? ({ type, rowId: pick(DATES, context.choice), args } as MutationInput) : undefined;
  };
}

function pickOutfitArgs({ rows, choice }: EditContext) {
  const outfit = pick(rows.outfits, choice >> 2);
  return outfit && { outfitId: outfit.id };
}

/** One builder for every mutation that the app sends, except cutout repair. */
export const RANDOM_EDITS: Record<string, BuildMutation> = {
  createItem: async ({ rows, choice, createdAt, importPhoto }) =>
    buildItemCreate({
      originalPhotoKey: await importPhoto(),
      brandId: pick(rows.catalogRequests, choice)?.id ?? null,
      createdAt,
    }),
  renameItem: editRow('items', 'item.update', ({ choice }) => ({ name: `Item ${choice}` })),
  labelItem: editRow('items', 'item.update', ({ choice }) => ({ labels: [`label ${choice}`] })),
  replacePhoto: editRow('items', 'item.replacePhoto', async ({ importPhoto }) => ({
    originalPhotoKey: await importPhoto(),
    originalAspectRatio: 1,
  })),
  revertPhoto: editRow('items', 'item.setPhotoOptions', () => ({ isBackgroundRemoved: false })),
  deleteItem: editRow('items', 'item.delete'),

  createOutfit: (context) =>
    buildOutfitCreate({ pieces: buildPieces(pickItemIds(context)), createdAt: context.createdAt }),
  renameOutfit: editRow('outfits', 'outfit.update', ({ choice }) => ({ name: `Outfit ${choice}` })),
  saveCanvas: editRow('outfits', 'outfit.saveCanvas', (context, outfit) => ({
    baseCanvasRevision: outfit.canvasRevision,
    canvasRevision: randomUUID(),
    background: outfit.background,
    pieces: buildPieces(pickItemIds(context)),
  })),
  setThumbnail: editRow('outfits', 'outfit.setThumbnail', async ({ importPhoto }, outfit) => ({
    thumbnailKey: await importPhoto(),
    thumbnailSignature: outfit.canvasRevision,
  })),
  deleteOutfit: editRow('outfits', 'outfit.delete'),

  createCollection: ({ createdAt }) => buildCollectionCreate({ createdAt }),
  renameCollection: editRow('collections', 'collection.update', ({ choice }) => ({
    name: `Collection ${choice}`,
  })),
  addToCollection: editRow('collections', 'collection.addOutfit', pickOutfitArgs),
  removeFromCollection: editRow('collections', 'collection.removeOutfit', pickOutfitArgs),
  setPacked: editRow('collections', 'collection.setPacked', (context) => {
    const [itemId] = pickItemIds(context);
    return itemId && { itemId, isPacked: context.choice % 3 > 0 };
  }),
  deleteCollection: editRow('collections', 'collection.delete'),

  planDay: editDay('planEntry.assign', pickOutfitArgs),
  unplanDay: editDay('planEntry.delete'),
  markWorn: editDay('wearDay.mark', (context) => {
    const args = pickOutfitArgs(context);
    return args && { ...args, itemIds: pickItemIds(context) };
  }),
  unmarkWorn: editDay('wearDay.delete'),

  requestBrand: ({ choice, createdAt }) => ({
    type: 'catalogRequest.create',
    rowId: randomUUID(),
    args: { kind: 'brand', name: BRAND_NAMES[choice % BRAND_NAMES.length], note: null, createdAt },
  }),
  withdrawRequest: editRow('catalogRequests', 'catalogRequest.delete'),
  setUnit: ({ choice }) => ({
    type: 'profile.update',
    rowId: 'profile',
    args: { tempUnit: choice % 2 ? 'C' : 'F' },
  }),
};

export async function makeEdit(device: TestDevice, editName: string, choice: number) {
  const mutation = await RANDOM_EDITS[editName]({
    rows: await device.readRows(),
    choice,
    createdAt: device.services.clock.now().toISOString(),
    importPhoto: async () => (await device.account.media.importPhoto(createPhotoUri())).photoKey,
  });
  if (mutation) await device.account.mutate(mutation);
  return mutation;
}
