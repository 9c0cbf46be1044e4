import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DEMO_GARMENT_KEYS, DEMO_GARMENTS } from '../../../../dev/demo/demo-garments.js';
import { createDemoPiece } from '../../../../test/demo-cutouts.js';
import { drawFlatGarment } from '../../../../test/flat-garments.js';
import { decodeTexture } from '../garment/texture.js';
import { loadMannequin } from '../mannequin.js';
import type { PieceKind } from '../piece.js';
import { fitOutfit } from './fit-outfit.js';

const FITTED_KINDS: PieceKind[] = [
  { category: 'top', garmentType: null },
  { category: 'top', garmentType: 'tShirt' },
  { category: 'outerwear', garmentType: null },
  { category: 'dress', garmentType: null },
  { category: 'dress', garmentType: 'jumpsuit' },
  { category: 'bottom', garmentType: null },
  { category: 'bottom', garmentType: 'skirt' },
];
const FITTED_DEMO_KEYS = DEMO_GARMENT_KEYS.filter((key) =>
  FITTED_KINDS.some(({ category }) => category === DEMO_GARMENTS[key].category),
);

const mannequin = await loadMannequin('masculineMedium');

describe('fitOutfit', () => {
  it.each(FITTED_DEMO_KEYS)('fits the demo garment %s without its garment type', async (key) => {
    const { category, cutout } = await createDemoPiece(key);
    const piece = { category, garmentType: null, texture: await decodeTexture(cutout) };

    expect(fitOutfit(mannequin, [piece])).toHaveLength(1);
  });

  it.each(FITTED_KINDS)(
    'does not throw for any outline of $category, $garmentType',
    async (kind) => {
      const outlines = fc.array(fc.tuple(fc.nat(60), fc.nat(110)), { minLength: 1, maxLength: 9 });

      await fc.assert(
        fc.asyncProperty(outlines, async (outline) => {
          const texture = await decodeTexture(await drawFlatGarment(outline, { color: 'blue' }));

          expect(() => fitOutfit(mannequin, [{ ...kind, texture }])).not.toThrow();
        }),
        { numRuns: 12, seed: FITTED_KINDS.indexOf(kind) },
      );
    },
  );
});
