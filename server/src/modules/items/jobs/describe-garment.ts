import { extractColors } from '../../../imaging/colors/extract-colors.js';
import type { Mask, Photo } from '../../../imaging/photo.js';
import type { WorkerServices } from '../../../services.js';
import { fillColors, fillGarmentFields } from './default-fields.js';
import type { ComputeItemUpdate } from './item-job.js';

/** Reads the colors and the class of the garment under `mask`, for the fields that are defaults. */
export async function describeGarment(
  { classifier }: WorkerServices,
  photo: Photo,
  mask: Mask,
): Promise<ComputeItemUpdate> {
  const colors = extractColors(photo, mask);
  const classification = await classifier.classify(photo, mask);
  return (item) => {
    const colorUpdate = fillColors(item, colors);
    return { ...colorUpdate, ...fillGarmentFields({ ...item, ...colorUpdate }, classification) };
  };
}
