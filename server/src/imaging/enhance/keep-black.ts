import { formatHex, parseHex } from 'culori';
import { getColorName } from '../colors/color-name.js';
import {
  computeChannelGains,
  convertFromLinear,
  convertToLinear,
  type LightingChange,
} from './lighting.js';

const STRENGTHS = [1, 0.75, 0.5, 0.25, 0];

/**
 * Returns as much of `fault` as can be corrected without a black garment turning grey or navy.
 * Black on a dark floor resembles underexposure, so the estimate is least reliable there.
 */
export function limitToKeepBlack(fault: LightingChange, garmentHex: string): LightingChange {
  const isBlackAfter = (change: LightingChange): boolean =>
    getColorName(correctColor(garmentHex, change)) === 'black';
  // A cast can make black look brown.
  const isBlack =
    getColorName(garmentHex) === 'black' || isBlackAfter({ ...fault, exposureStops: 0 });
  if (!isBlack) return fault;
  const weakerFaults = STRENGTHS.flatMap((warmthStrength) =>
    STRENGTHS.map((exposureStrength) => ({
      exposureStops: exposureStrength * fault.exposureStops,
      warmthStops: warmthStrength * fault.warmthStops,
    })),
  );
  return weakerFaults.find(isBlackAfter) ?? fault;
}

function correctColor(hex: string, fault: LightingChange): string {
  const color = parseHex(hex);
  if (!color) throw new RangeError(`hex (${hex}) is not a color`);
  const gains = computeChannelGains(fault);
  const [r, g, b] = [color.r, color.g, color.b].map(
    (value, channel) => convertFromLinear(convertToLinear(value * 255) / gains[channel]) / 255,
  );
  return formatHex({ mode: 'rgb', r, g, b });
}
