import type { Item } from './entities';

export interface DisplayedPhoto {
  photoKey: string;
  /** Width divided by height. */
  aspectRatio: number;
}

type PhotoFields = Pick<
  Item,
  'originalPhotoKey' | 'originalAspectRatio' | 'processedPhotoKey' | 'processedAspectRatio'
>;

export function getDisplayedPhoto(item: PhotoFields): DisplayedPhoto {
  return {
    photoKey: item.processedPhotoKey ?? item.originalPhotoKey,
    aspectRatio: item.processedAspectRatio ?? item.originalAspectRatio,
  };
}
