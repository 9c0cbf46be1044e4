import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { readLocalValue, writeLocalValue, type LocalValue } from '../db/localValueRepository';
import { MAX_IMPORT_PHOTO_COUNT } from '../domain/bulkImport';
import { waitForFocus } from '../navigation/waitForFocus';
import type { PhotoPickResult } from '../services/PhotoPicker';
import { useAction } from './useAction';
import { usePhotoPermission, type PhotoPermission } from './usePhotoPermission';
import { PICK_TARGET, usePhotoPicker } from './usePhotoPicker';

export type AddSource = 'camera' | 'cameraSeries' | 'library';

interface AddItems {
  pickPhotos: (source: AddSource) => void;
  permission: PhotoPermission;
}

/** The photos of an unfinished series or an open review, which exist nowhere else after a restart. */
export const UNREVIEWED_URIS: LocalValue<string[]> = { key: 'closet.seriesUris', defaultValue: [] };

/** Picks photos and opens the item form for one, or the import review for several. */
export function useAddItems(): AddItems {
  const services = useServices();
  const photoPicker = usePhotoPicker({ type: 'newItems' });
  const { database } = useAccount();
  const navigation = useNavigation();
  const permission = usePhotoPermission();

  function storeUris(uris: string[]): Promise<void> {
    return database.write((transaction) => writeLocalValue(transaction, UNREVIEWED_URIS, uris));
  }

  async function openPhotos(photoUris: string[]): Promise<void> {
    if (photoUris.length > 1) {
      await storeUris(photoUris);
      navigation.navigate('BulkImport', { photoUris });
      await waitForFocus(navigation);
    } else {
      navigation.navigate('ItemForm', { photoUri: photoUris[0] });
    }
    await storeUris([]);
  }

  /** Opens the camera again after each photo, until the user closes it. Continues a failed series. */
  async function takeSeries(): Promise<PhotoPickResult> {
    const uris = [...(await readLocalValue(database.reader, UNREVIEWED_URIS))];
    while (uris.length < MAX_IMPORT_PHOTO_COUNT) {
      const result = await photoPicker.takePhoto();
      if (result.status !== 'picked' && uris.length === 0) return result;
      if (result.status !== 'picked') break;
      uris.push(...result.uris);
      await storeUris(uris);
    }
    return { status: 'picked', uris };
  }

  const pick = useAction(async (source: AddSource) => {
    const pickers = {
      camera: () => photoPicker.takePhoto(),
      cameraSeries: takeSeries,
      library: () => photoPicker.pickFromLibrary(MAX_IMPORT_PHOTO_COUNT),
    };
    const result = await pickers[source]();
    if (result.status === 'picked') await openPhotos(result.uris);
    if (result.status === 'permissionDenied')
      permission.explainDenial(source === 'library' ? 'photos' : 'camera');
  });

  const resume = useAction(async () => {
    const pendingUris = await services.photoPicker.getPendingUris();
    const target = await readLocalValue(database.reader, PICK_TARGET);
    if (target.type === 'existingItem' && pendingUris.length > 0) {
      navigation.navigate('Item', { itemId: target.itemId });
      navigation.navigate('ItemForm', { itemId: target.itemId, photoUri: pendingUris[0] });
      return;
    }

    // An outfit's images are dropped: they are still in the library, and its draft is stored.
    const storedUris = await readLocalValue(database.reader, UNREVIEWED_URIS);
    const uris = target.type === 'newItems' ? [...storedUris, ...pendingUris] : storedUris;
    if (uris.length > 0) await openPhotos(uris);
  });
  const resumeInterruptedPick = useEffectEvent(() => resume.run());
  useEffect(() => resumeInterruptedPick(), []);

  return { pickPhotos: pick.run, permission };
}
