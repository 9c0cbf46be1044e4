import { containsPoint } from '../garment/regions.js';
import { listRange } from '../geometry.js';
import { samplePatch } from '../patch.js';
import type { FittedGarment, Panel } from './panel.js';

const SAMPLE_POSITIONS = listRange(0, 12).map((index) => (index + 0.5) / 12);
const MIN_FABRIC_FRACTION = 0.85;

/** For each sample of the panel's opaque area: whether the photo has fabric there. */
function sampleFabric({ source, getSolidity }: Panel): boolean[] {
  return SAMPLE_POSITIONS.flatMap((along) =>
    SAMPLE_POSITIONS.filter((across) => getSolidity(across, along) > 0).map((across) => {
      const { x, y } = samplePatch(source.patch, across, along);
      return containsPoint(source.half.region, x, y);
    }),
  );
}

/** False when the landmarks missed the garment, so that much of it would be smeared edge color. */
export function hasEnoughFabric({ bodyPanels }: FittedGarment): boolean {
  const samples = bodyPanels.flatMap(sampleFabric);
  return (
    samples.length > 0 && samples.filter(Boolean).length >= MIN_FABRIC_FRACTION * samples.length
  );
}
