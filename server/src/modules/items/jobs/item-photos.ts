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
import type { DetectedCutout, ItemRow } from '../item.table.js';

export async function loadOriginalPhoto(services: WorkerServices, item: ItemRow): Promise<Photo> {
  const { bytes } = await readImage(services, item.userId, item.originalPhotoKey);
  return decodePhoto(bytes);
}

async function readStoredMask(
  services: WorkerServices,
  item: ItemRow,
  maskKey: string,
): Promise<Mask> {
  const { bytes } = await readImage(services, item.userId, maskKey);
  return decodeMask(bytes);
}

export async function loadMask(services: WorkerServices, item: ItemRow): Promise<Mask | null> {
  return item.maskKey ? readStoredMask(services, item, item.maskKey) : null;
}

export async function saveMask(
  services: WorkerServices,
  item: ItemRow,
  mask: Mask,
): Promise<string> {
  const bytes = await encodeMask(mask);
  return saveGeneratedImage(services, item.userId, { bytes, contentType: 'image/png' });
}

async function findCutout({ segmenter }: WorkerServices, photo: Photo): Promise<Cutout | null> {
  try {
    return await createCutout(segmenter, photo);
  } catch (error) {
    if (error instanceof GarmentNotFoundError) return null;
    throw error;
  }
}

interface Detection {
  mask: Mask;
  /** To be stored in the item, so that its photo is segmented only once. */
  detectedCutout: DetectedCutout;
}

/** Segments `photo` unless an earlier job has. Returns null when it shows no garment. */
export async function detectCutout(
  services: WorkerServices,
  item: ItemRow,
  photo: Photo,
): Promise<Detection | null> {
  const { detectedCutout } = item;
  if (detectedCutout) {
    return { mask: await readStoredMask(services, item, detectedCutout.maskKey), detectedCutout };
  }
  const cutout = await findCutout(services, photo);
  if (!cutout) return null;
  const { mask, needsCheck } = cutout;
  return { mask, detectedCutout: { maskKey: await saveMask(services, item, mask), needsCheck } };
}

/** Returns the item's mask or, without one, the detected one. Null when there is no garment. */
export async function loadOrFindMask(
  services: WorkerServices,
  item: ItemRow,
  photo: Photo,
): Promise<Mask | null> {
  return (
    (await loadMask(services, item)) ?? (await detectCutout(services, item, photo))?.mask ?? null
  );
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
