import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { writeLocalValue, type LocalValue } from '../db/localValueRepository';
import type { PhotoPicker } from '../services/PhotoPicker';

export type PickTarget =
  { type: 'newItems' } | { type: 'existingItem'; itemId: string } | { type: 'outfit' };

/** What the latest pick was for. Android may destroy the app while the picker is open. */
export const PICK_TARGET: LocalValue<PickTarget> = {
  key: 'photoPicker.target',
  defaultValue: { type: 'newItems' },
};

/** The photo picker. It stores `target` before it opens, so that the next launch can resume. */
export function usePhotoPicker(target: PickTarget): Omit<PhotoPicker, 'getPendingUris'> {
  const { photoPicker } = useServices();
  const { database } = useAccount();

  function storeTarget(): Promise<void> {
    return database.write((transaction) => writeLocalValue(transaction, PICK_TARGET, target));
  }

  return {
    async takePhoto() {
      await storeTarget();
      return photoPicker.takePhoto();
    },
    async pickFromLibrary(selectionLimit) {
      await storeTarget();
      return photoPicker.pickFromLibrary(selectionLimit);
    },
  };
}
