import { useAccount } from '../contexts/AccountContext';
import type { ItemView } from '../db/itemRepository';
import { listUnappliedEntriesOfRows } from '../db/outboxRepository';
import { outbox } from '../db/schema';
import { splitStrokes } from '../domain/cutoutRepair';
import type { BrushStroke, Item } from '../domain/entities';
import { useLocalQuery } from './useLocalQuery';

export type PhotoOptions = Partial<Pick<Item, 'isBackgroundRemoved' | 'isEnhanced'>>;

export const ORIGINAL_PHOTO_OPTIONS: PhotoOptions = {
  isBackgroundRemoved: false,
  isEnhanced: false,
};

interface PhotoEditing {
  setOptions(options: PhotoOptions): Promise<void>;
  /** No strokes mark the cutout as checked. */
  saveStrokes(strokes: readonly BrushStroke[]): Promise<void>;
}

/** The changes to an item's photo that cost no AI job. */
export function usePhotoEditing({ id: rowId, originalPhotoKey }: ItemView): PhotoEditing {
  const account = useAccount();

  return {
    setOptions: (args) => account.mutate({ type: 'item.setPhotoOptions', rowId, args }),
    saveStrokes: (strokes) =>
      account.edit(async ({ mutate }) => {
        for (const batch of splitStrokes(strokes)) {
          await mutate({
            type: 'item.repairCutout',
            rowId,
            args: { originalPhotoKey, strokes: batch },
          });
        }
      }),
  };
}

/** The saved strokes that are still on this phone, and so not yet in the item's mask. */
export function useUnsentStrokes({ id, originalPhotoKey }: ItemView): BrushStroke[] | undefined {
  return useLocalQuery({
    key: ['unsentStrokes', id, originalPhotoKey],
    tables: [outbox],
    read: async (sql) =>
      (await listUnappliedEntriesOfRows(sql, [id])).flatMap(({ state, mutation }) =>
        state === 'pending' &&
        mutation.type === 'item.repairCutout' &&
        mutation.args.originalPhotoKey === originalPhotoKey
          ? mutation.args.strokes
          : [],
      ),
  });
}
