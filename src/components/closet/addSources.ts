import type { AddSource } from '../../hooks/useAddItems';
import { MAX_IMPORT_PHOTO_COUNT } from '../../domain/bulkImport';
import type { IconName } from '../common/Icon';

export const ADD_SOURCES: {
  source: AddSource;
  label: string;
  description: string;
  icon: IconName;
}[] = [
  {
    source: 'camera',
    label: 'Camera',
    description: 'Lay one piece flat on a plain background',
    icon: 'camera-outline',
  },
  {
    source: 'library',
    label: 'Photo library',
    description: `Choose one photo or up to ${MAX_IMPORT_PHOTO_COUNT}`,
    icon: 'image-multiple-outline',
  },
  {
    source: 'cameraSeries',
    label: 'Shoot several',
    description: "Keep shooting, and close the camera when you're done",
    icon: 'camera-burst',
  },
];
