import {
  createCutout,
  GarmentNotFoundError,
  type Cutout,
} from '../../../imaging/cutout/create-cutout.js';
import {
  decodeMask,
  decodePhoto,
  encodeMask,
  type Mask,
  type Photo,
} from '../../../imaging/photo.js';
import { renderPhoto } from '../../../imaging/render-photo.js';
import type { WorkerServices } from '../../../services.js';
import { readImage, saveGeneratedImage } from '../../media/media.service.js';
import type { ItemUpdate } from '../item.repository.js';
import type { ItemRow } from '../item.table.js';

export async function loadOriginalPhoto(services: WorkerServices, item: ItemRow): Promise<Photo> {
  const { bytes } = await readImage(services, item.userId, item.originalPhotoKey);
  return decodePhoto(bytes);
}

export async function loadMask(services: WorkerServices, item: ItemRow): Promise<Mask | null> {
  if (!item.maskKey) return null;
  const { bytes } = await readImage(services, item.userId, item.maskKey);
  return decodeMask(bytes);
}

export async function saveMask(
  services: WorkerServices,
  item: ItemRow,
  mask: Mask,
): Promise<string> {
  const bytes = await encodeMask(mask);
  return saveGeneratedImage(services, item.userId, { bytes, contentType: 'image/png' });
}

/** Returns null when the photo shows no garment. */
export async function findCutout(
  { segmenter }: WorkerServices,
  photo: Photo,
): Promise<Cutout | null> {
  try {
    return await createCutout(segmenter, photo);
  } catch (error) {
    if (error instanceof GarmentNotFoundError) return null;
    throw error;
  }
}

/** Returns the stored mask or, without one, a new mask. Null when the photo shows no garment. */
export async function loadOrFindMask(
  services: WorkerServices,
  item: ItemRow,
  photo: Photo,
): Promise<Mask | null> {
  return (await loadMask(services, item)) ?? (await findCutout(services, photo))?.mask ?? null;
}

/** Renders and stores the photo that the options of `item` describe. */
export async function renderProcessedPhoto(
  services: WorkerServices,
  item: ItemRow,
  photo: Photo,
  mask: Mask | null,
): Promise<ItemUpdate> {
  const options = { mask: item.isBackgroundRemoved ? mask : null, isEnhanced: item.isEnhanced };
  if (!options.mask && !options.isEnhanced) {
    return { processedPhotoKey: null, processedAspectRatio: null };
  }
  const rendered = await renderPhoto(photo, options);
  return {
    processedPhotoKey: await saveGeneratedImage(services, item.userId, rendered),
    processedAspectRatio: rendered.width / rendered.height,
  };
}
