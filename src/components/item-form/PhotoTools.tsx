import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { FULL_CROP, type Crop } from '../../domain/crop';
import { useAction } from '../../hooks/useAction';
import type { PhotoDraft, PhotoSource } from '../../hooks/usePhotoDraft';
import { usePhotoPermission } from '../../hooks/usePhotoPermission';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useSheet } from '../../hooks/useSheet';
import type { EncodedPhoto } from '../../services/PhotoProcessor';
import { ActionBar } from '../common/ActionBar';
import { OptionSheet } from '../common/OptionSheet';
import { Sheet } from '../common/Sheet';
import { PhotoPermissionSheet } from '../items/PhotoPermissionSheet';
import { CropEditor } from './CropEditor';

interface Props {
  draft: PhotoDraft;
  /** Undefined for a new item. */
  itemId: string | undefined;
}

const CROP_PREVIEW_EDGE_PX = 1024;

/** The Replace, Rotate and Crop buttons, with their sheets. */
export function PhotoTools({ draft, itemId }: Props): ReactElement {
  const { photoProcessor } = useServices();
  const photoPicker = usePhotoPicker(
    itemId ? { type: 'existingItem', itemId } : { type: 'newItems' },
  );
  const permission = usePhotoPermission();
  const replaceSheet = useSheet();
  const cropSheet = useSheet();
  const [cropInput, setCropInput] = useState<{
    source: PhotoSource;
    uncroppedPhoto: EncodedPhoto;
  }>();
  const isUnreadable = draft.error !== null;

  const replace = useAction(async (origin: 'camera' | 'photos') => {
    const result = await (origin === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickFromLibrary(1));
    if (result.status === 'picked') draft.replace(result.uris[0]);
    if (result.status === 'permissionDenied') permission.explainDenial(origin);
  });

  const openCropSheet = useAction(async () => {
    Keyboard.dismiss();
    const source = await draft.resolveSource();
    const { rotationDegrees } = source.edits;
    setCropInput({
      source,
      uncroppedPhoto: await photoProcessor.encode(source.uri, CROP_PREVIEW_EDGE_PX, {
        rotationDegrees,
      }),
    });
    cropSheet.open();
  });

  function applyCrop(source: PhotoSource, crop: Crop): void {
    if (crop !== (source.edits.crop ?? FULL_CROP)) draft.crop(source, crop);
    cropSheet.close();
  }

  return (
    <View>
      <ActionBar
        actions={[
          {
            icon: 'camera-retake-outline',
            label: 'Replace',
            accessibilityLabel: 'Replace photo',
            onPress: replaceSheet.open,
          },
          {
            icon: 'rotate-right',
            label: 'Rotate',
            isDisabled: isUnreadable,
            onPress: draft.rotate,
          },
          {
            icon: 'crop',
            label: 'Crop',
            isDisabled: isUnreadable,
            onPress: () => openCropSheet.run(),
          },
        ]}
      />
      <OptionSheet
        controller={replaceSheet}
        title="Replace photo"
        options={[
          { label: 'Camera', icon: 'camera-outline', onPress: () => replace.run('camera') },
          { label: 'Photo library', icon: 'image-outline', onPress: () => replace.run('photos') },
        ]}
      />
      <Sheet controller={cropSheet} title="Crop" layout="list">
        {cropInput && (
          <CropEditor
            photo={cropInput.uncroppedPhoto}
            initialCrop={cropInput.source.edits.crop ?? FULL_CROP}
            onApply={(crop) => applyCrop(cropInput.source, crop)}
          />
        )}
      </Sheet>
      <PhotoPermissionSheet permission={permission} onOpenLibrary={() => replace.run('photos')} />
    </View>
  );
}
