import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { readLocalValue, writeLocalValue, type LocalValue } from '../db/localValueRepository';
import { MAX_IMPORT_PHOTO_COUNT } from '../domain/bulkImport';
import type { PhotoPickResult } from '../services/PhotoPicker';
import { useAction } from './useAction';
import { usePhotoPermission, type PhotoPermission } from './usePhotoPermission';
import { PICK_TARGET, usePhotoPicker } from './usePhotoPicker';

export type AddSource = 'camera' | 'cameraSeries' | 'library';

interface AddItems {
  pickPhotos: (source: AddSource) => void;
  permission: PhotoPermission;
}

/** The photos of an unfinished series. Android may destroy the app while the camera is open. */
const SERIES_URIS: LocalValue<string[]> = { key: 'closet.seriesUris', defaultValue: [] };

/** Picks photos and opens the item form for one, or the import review for several. */
export function useAddItems(): AddItems {
  const services = useServices();
  const photoPicker = usePhotoPicker({ type: 'newItems' });
  const { database } = useAccount();
  const navigation = useNavigation();
  const permission = usePhotoPermission();

  function storeSeries(uris: string[]): Promise<void> {
    return database.write((transaction) => writeLocalValue(transaction, SERIES_URIS, uris));
  }

  function openPhotos(photoUris: string[]): void {
    if (photoUris.length === 1) navigation.navigate('ItemForm', { photoUri: photoUris[0] });
    if (photoUris.length > 1) navigation.navigate('BulkImport', { photoUris });
  }

  /** Opens the camera again after each photo, until the user closes it. */
  async function takeSeries(): Promise<PhotoPickResult> {
    const uris: string[] = [];
    while (uris.length < MAX_IMPORT_PHOTO_COUNT) {
      const result = await photoPicker.takePhoto();
      if (result.status !== 'picked' && uris.length === 0) return result;
      if (result.status !== 'picked') break;
      uris.push(...result.uris);
      await storeSeries(uris);
    }
    await storeSeries([]);
    return { status: 'picked', uris };
  }

  const pick = useAction(async (source: AddSource) => {
    const pickers = {
      camera: () => photoPicker.takePhoto(),
      cameraSeries: takeSeries,
      library: () => photoPicker.pickFromLibrary(MAX_IMPORT_PHOTO_COUNT),
    };
    const result = await pickers[source]();
    if (result.status === 'picked') openPhotos(result.uris);
    if (result.status === 'permissionDenied')
      permission.explainDenial(source === 'library' ? 'photos' : 'camera');
  });

  const resume = useAction(async () => {
    const seriesUris = await readLocalValue(database.reader, SERIES_URIS);
    if (seriesUris.length > 0) await storeSeries([]);
    const uris = [...seriesUris, ...(await services.photoPicker.getPendingUris())];
    if (uris.length === 0) return;

    // An outfit's images need no resumption: they are still in the library, and its draft is stored.
    const target = await readLocalValue(database.reader, PICK_TARGET);
    if (target.type === 'newItems') openPhotos(uris);
    if (target.type === 'existingItem') {
      navigation.navigate('Item', { itemId: target.itemId });
      navigation.navigate('ItemForm', { itemId: target.itemId, photoUri: uris[0] });
    }
  });
  const resumeInterruptedPick = useEffectEvent(() => resume.run());
  useEffect(() => resumeInterruptedPick(), []);

  return { pickPhotos: pick.run, permission };
}
