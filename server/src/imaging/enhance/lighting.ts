import type { Photo } from '../photo.js';

/** A change of the light that fell on a scene. */
export interface LightingChange {
  exposureStops: number;
  /** The change of the red to blue ratio in stops: positive is warmer, negative is cooler. */
  warmthStops: number;
}

// Along the color temperature axis, blue changes more than red does, relative to green.
const WARMTH_SHARES = [0.38, 0, -0.62];

export function convertToLinear(value: number): number {
  const encoded = value / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
}

export function convertFromLinear(linear: number): number {
  const encoded = linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055;
  return Math.round(Math.min(1, encoded) * 255);
}

export function computeChannelGains({ exposureStops, warmthStops }: LightingChange): number[] {
  return WARMTH_SHARES.map((share) => 2 ** (exposureStops + share * warmthStops));
}

/** Replaces each channel by `mapLinear` of its value in linear light, where white is 1. */
export function mapLinearLight(
  photo: Photo,
  mapLinear: (value: number, channel: number) => number,
): Photo {
  const tables = [0, 1, 2].map((channel) =>
    Uint8Array.from({ length: 256 }, (_, value) =>
      convertFromLinear(mapLinear(convertToLinear(value), channel)),
    ),
  );
  const rgb = new Uint8Array(photo.rgb.length);
  for (let offset = 0; offset < rgb.length; offset++)
    rgb[offset] = tables[offset % 3][photo.rgb[offset]];
  return { ...photo, rgb };
}
