import type { LowerPattern } from '../garment/lower-pattern.js';
import { computeMean } from '../geometry.js';
import { createPatch, getLastPoint, traceRows } from '../patch.js';
import { createHem, drapeSideSeam, getWaistbandRow } from './drape.js';
import { getHemSolidity, type DressForm, type FittedGarment } from './panel.js';

const WAISTBAND_SAG = 9;
const HEM_SAG = 14;

export function fitSkirt(
  form: DressForm,
  { pieces, waistband }: LowerPattern,
  hemRow: number,
): FittedGarment {
  const { landmarks } = form.mannequin;
  const firstRow = getWaistbandRow(landmarks);
  const referenceWidth = computeMean(waistband.corners.map(({ x }) => x));
  const seam = drapeSideSeam(form, {
    pieces,
    referenceWidth,
    firstAlong: 0,
    firstRow,
    lastRow: hemRow,
  });
  const outer = traceRows(seam, firstRow, hemRow);
  const top = createHem(outer[0], WAISTBAND_SAG);
  const bottom = createHem(getLastPoint(outer), HEM_SAG);
  const target = createPatch([top[0], bottom[0]], outer, { top, bottom });
  return {
    bodyPanels: pieces.map((source) => ({
      source,
      side: source.half.side,
      target,
      tubeStartRow: Infinity,
      getSolidity: (_, along) => getHemSolidity(along),
    })),
    sleevePanels: [],
    neckline: null,
    lastContactRow: landmarks.hip,
  };
}
