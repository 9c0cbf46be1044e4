import type { Sharp } from 'sharp';
import { loadU2netp, type NetworkOptions } from '../network/u2netp.js';
import { HALF_OPAQUE, openPixels, readMask, type Mask, type Photo } from '../photo.js';
import {
  convertMaskToPlane,
  createPlane,
  interpolate,
  mirrorPlane,
  type Plane,
} from '../planes/plane.js';
import { findBounds } from '../planes/regions.js';

const CROP_SIZE = { width: 160, height: 160 };
// Without a margin, the outline would be missing wherever it touches the crop's edge.
const MARGIN = 4;
const BACKDROP_LEVEL = 128;
// The output of the encoder's stage 5, which separates categories best.
const ENCODER_OUTPUT_NAME = '1264';

/** A garment stretched to a square, which removes its position, its scale and the room. */
export interface GarmentCrop {
  aspectRatio: number;
  silhouette: Plane;
  brightness: Plane;
  activations: Plane[];
}

export type CropGarment = (photo: Photo, mask: Mask) => Promise<GarmentCrop>;

export async function loadGarmentCropper(options: NetworkOptions): Promise<CropGarment> {
  const runEncoder = await loadU2netp(ENCODER_OUTPUT_NAME, options);
  return async (photo, mask) => {
    const { width, height } = mask;
    const bounds = findBounds(mask.alpha, width, HALF_OPAQUE) ?? { left: 0, top: 0, width, height };
    const stretch = (image: Sharp): Sharp =>
      image
        .extract(bounds)
        .resize(CROP_SIZE.width - 2 * MARGIN, CROP_SIZE.height - 2 * MARGIN, { fit: 'fill' })
        .extend(MARGIN);
    const [rgb, croppedMask] = await Promise.all([
      stretch(openPixels(photo.rgb, photo, 3))
        .raw()
        .toBuffer(),
      readMask(stretch(openPixels(mask.alpha, mask, 1)).extractChannel(0)),
    ]);
    const silhouette = convertMaskToPlane(croppedMask);
    const isolatedRgb = rgb.map((value, offset) =>
      interpolate(BACKDROP_LEVEL, value, silhouette.values[Math.floor(offset / 3)]),
    );
    return {
      aspectRatio: bounds.width / bounds.height,
      silhouette,
      // The root brings out seams and lapels on dark fabric.
      brightness: createPlane(CROP_SIZE, (index) =>
        Math.sqrt((rgb[index * 3] + rgb[index * 3 + 1] + rgb[index * 3 + 2]) / (3 * 255)),
      ),
      activations: await runEncoder({ ...CROP_SIZE, rgb: isolatedRgb, ownMask: null }),
    };
  };
}

/** Mirroring the activations approximates a second run of the encoder. */
export function mirrorCrop(crop: GarmentCrop): GarmentCrop {
  return {
    aspectRatio: crop.aspectRatio,
    silhouette: mirrorPlane(crop.silhouette),
    brightness: mirrorPlane(crop.brightness),
    activations: crop.activations.map(mirrorPlane),
  };
}
