import { describe, expect, it } from 'vitest';
import { BLUE, createPiece, GREEN, renderFigure } from '../../../test/dressed-figure.js';
import { FLAT_OUTLINES } from '../../../test/flat-garments.js';
import { MODEL_FIGURES } from '../../wardrobe/vocabulary.js';
import { BODY_PART, FRAME_CENTER_X, FRAME_WIDTH } from './figures.js';
import { listRange } from './geometry.js';

describe('coverage', () => {
  it.each(MODEL_FIGURES)(
    'leaves no skin of %s between the shoulders, wrists and ankles',
    async (figure) => {
      const pieces = [
        await createPiece('top', FLAT_OUTLINES.spreadSleeves),
        await createPiece('bottom', FLAT_OUTLINES.trousers),
      ];

      const { mannequin, getSurface, shoulder, wrist, ankle } = await renderFigure(pieces, figure);

      const exposedPixels = listRange(shoulder, ankle).flatMap((row) =>
        listRange(-FRAME_CENTER_X, FRAME_CENTER_X).filter((offset) => {
          const part = mannequin.parts[row * FRAME_WIDTH + FRAME_CENTER_X + offset];
          const isHand = row > wrist - 5 && (part === BODY_PART.hand || part === BODY_PART.arm);
          return part !== 0 && !isHand && getSurface(offset, row) === 'skin';
        }),
      );
      expect(exposedPixels).toHaveLength(0);
    },
  );

  it('covers a hole in the cutout with fabric', async () => {
    const piece = await createPiece('top', FLAT_OUTLINES.tShirt);
    const { width, rgba, bounds } = piece.texture;
    for (const row of listRange(bounds.top + 100, bounds.top + 130))
      for (const column of listRange(width / 2 + 10, width / 2 + 40))
        rgba[(row * width + column) * 4 + 3] = 0;

    const { getSurface, armpit, waist } = await renderFigure([piece]);

    expect(new Set(listRange(armpit, waist).map((row) => getSurface(40, row)))).toEqual(
      new Set(['blue']),
    );
  });

  it('draws the base layer only where the outfit has no garment', async () => {
    const { getSurface, armpit, waist, hip } = await renderFigure([
      await createPiece('top', FLAT_OUTLINES.cropTop),
    ]);

    expect([armpit, waist + 10, hip].map((row) => getSurface(0, row))).toEqual([
      'blue',
      'skin',
      'baseLayer',
    ]);
  });
});

describe('sleeves', () => {
  it('ends a short sleeve above the elbow', async () => {
    const { getArmSurface, armpit, elbow } = await renderFigure([
      await createPiece('top', FLAT_OUTLINES.tShirt),
    ]);

    expect([armpit + 10, elbow].map(getArmSurface)).toEqual(['blue', 'skin']);
  });

  it.each(['spreadSleeves', 'touchingSleeves'] as const)(
    'brings %s down to the hand',
    async (name) => {
      const { getArmSurface, wrist } = await renderFigure([
        await createPiece('top', FLAT_OUTLINES[name]),
      ]);

      expect([wrist - 10, wrist + 30].map(getArmSurface)).toEqual(['blue', 'skin']);
    },
  );

  it('omits floor that the cutout kept beside a sleeve', async () => {
    const details = `<rect x="25" y="32" width="4" height="22" fill="${GREEN}"/>`;
    const piece = await createPiece('top', FLAT_OUTLINES.touchingSleeves, { details });

    const { getSurface, mannequin, elbow } = await renderFigure([piece]);

    const row = elbow + 30;
    expect(getSurface(mannequin.arm.inner[row] + 2, row)).toBe('blue');
  });

  it('leaves the arms bare in a tank top', async () => {
    const { getArmSurface, armpit } = await renderFigure([
      await createPiece('top', FLAT_OUTLINES.tankTop),
    ]);

    expect(getArmSurface(armpit + 10)).toBe('skin');
  });
});

describe('neckline', () => {
  it('draws the neck over the back of the collar', async () => {
    const { getSurface, neck, shoulder } = await renderFigure([
      await createPiece('top', FLAT_OUTLINES.tShirt),
    ]);

    expect([neck + 12, shoulder].map((row) => getSurface(0, row))).toEqual(['skin', 'blue']);
  });

  it('opens a V-neck down to its front edge', async () => {
    const details = '<polygon points="-9,0 0,2 9,0 0,18" fill="#102070"/>';

    const { getSurface, shoulder } = await renderFigure([
      await createPiece('top', FLAT_OUTLINES.tShirt, { details }),
    ]);

    expect(getSurface(0, shoulder)).toBe('skin');
  });

  it('does not mistake a print for a neckline', async () => {
    const details = `<rect x="-7" y="14" width="14" height="14" fill="${GREEN}"/>`;

    const { getSurface, shoulder } = await renderFigure([
      await createPiece('top', FLAT_OUTLINES.tShirt, { details }),
    ]);

    expect(getSurface(0, shoulder)).toBe('blue');
  });
});

describe('bottoms and dresses', () => {
  it('fits trousers to each leg', async () => {
    const { getSurface, getLegSurface, knee } = await renderFigure([
      await createPiece('bottom', FLAT_OUTLINES.trousers),
    ]);

    expect([getLegSurface(knee), getSurface(0, knee)]).toEqual(['blue', 'backdrop']);
  });

  it('ends shorts above the knee', async () => {
    const { getLegSurface, crotch, knee } = await renderFigure([
      await createPiece('bottom', FLAT_OUTLINES.shorts),
    ]);

    expect([crotch + 20, knee].map(getLegSurface)).toEqual(['blue', 'skin']);
  });

  it('hangs a skirt across both legs', async () => {
    const { getSurface, crotch } = await renderFigure([
      await createPiece('bottom', FLAT_OUTLINES.skirt),
    ]);

    expect(getSurface(0, crotch + 80)).toBe('blue');
  });

  it('keeps the hands in front of a flared dress', async () => {
    const { getArmSurface, wrist } = await renderFigure(
      [await createPiece('dress', FLAT_OUTLINES.dress)],
      'feminineSmall',
    );

    expect(getArmSurface(wrist + 30)).toBe('skin');
  });

  it('fits a jumpsuit to the torso and to each leg', async () => {
    const piece = await createPiece('dress', FLAT_OUTLINES.jumpsuit, { garmentType: 'jumpsuit' });

    const { getSurface, getLegSurface, armpit, knee } = await renderFigure([piece]);

    expect([getSurface(0, armpit), getLegSurface(knee), getSurface(0, knee)]).toEqual([
      'blue',
      'blue',
      'backdrop',
    ]);
  });

  it('straightens a garment that was photographed at an angle', async () => {
    const details = `<rect x="-1.5" y="0" width="3" height="56" fill="${GREEN}"/>`;
    const piece = await createPiece('bottom', FLAT_OUTLINES.skirt, {
      rotationDegrees: 20,
      details,
    });

    const { getSurface, hip, crotch } = await renderFigure([piece]);

    expect([hip - 60, crotch + 80].map((row) => getSurface(0, row))).toEqual(['green', 'green']);
  });
});

describe('layering', () => {
  it('leaves the top visible between the fronts of outerwear', async () => {
    const jacket = await createPiece('outerwear', FLAT_OUTLINES.spreadSleeves, { color: GREEN });

    const { getSurface, waist } = await renderFigure([
      jacket,
      await createPiece('top', FLAT_OUTLINES.tShirt),
    ]);

    expect([getSurface(0, waist), getSurface(70, waist)]).toEqual(['blue', 'green']);
  });

  it('closes outerwear that is worn without a top', async () => {
    const { getSurface, waist } = await renderFigure([
      await createPiece('outerwear', FLAT_OUTLINES.spreadSleeves),
    ]);

    expect(getSurface(0, waist)).toBe('blue');
  });

  it('draws a sweater over a shirt whatever their order', async () => {
    const sweater = await createPiece('top', FLAT_OUTLINES.spreadSleeves, {
      garmentType: 'sweater',
      color: GREEN,
    });

    const { getSurface, waist } = await renderFigure([
      sweater,
      await createPiece('top', FLAT_OUTLINES.tShirt),
    ]);

    expect(getSurface(0, waist)).toBe('green');
  });

  it('wears only the first of two bottoms', async () => {
    const pieces = [
      await createPiece('bottom', FLAT_OUTLINES.skirt),
      await createPiece('bottom', FLAT_OUTLINES.shorts),
    ];

    const { wornPieces } = await renderFigure(pieces);

    expect(wornPieces.map((piece) => pieces.indexOf(piece))).toEqual([0]);
  });
});

describe('placed pieces', () => {
  it('puts a pair of shoes that is seen from above on the feet', async () => {
    const { getLegSurface, sole } = await renderFigure([
      await createPiece('shoes', FLAT_OUTLINES.shoePair),
    ]);

    expect(getLegSurface(sole - 35)).toBe('blue');
  });

  it('does not wear shoes that are seen from the side', async () => {
    const { wornPieces } = await renderFigure([
      await createPiece('shoes', FLAT_OUTLINES.shoePair, { rotationDegrees: 90 }),
    ]);

    expect(wornPieces).toHaveLength(0);
  });

  it('does not split a single boot between the feet', async () => {
    const { wornPieces } = await renderFigure([await createPiece('shoes', FLAT_OUTLINES.boot)]);

    expect(wornPieces).toHaveLength(0);
  });

  it('puts a hat above the face', async () => {
    const { getSurface, crown, chin } = await renderFigure([
      await createPiece('accessory', FLAT_OUTLINES.hat, { garmentType: 'hat' }),
    ]);

    expect([crown + 20, chin - 40].map((row) => getSurface(0, row))).toEqual(['blue', 'skin']);
  });

  it('hangs a bag below a hand', async () => {
    const { getSurface, mannequin, wrist } = await renderFigure([
      await createPiece('bag', FLAT_OUTLINES.skirt),
    ]);

    expect(getSurface(-mannequin.arm.outer[wrist], wrist + 170)).toBe('blue');
  });
});

describe('bad fits', () => {
  it('does not wear trousers that are folded lengthwise', async () => {
    const { wornPieces } = await renderFigure([
      await createPiece('bottom', FLAT_OUTLINES.foldedTrousers, { garmentType: 'jeans' }),
    ]);

    expect(wornPieces).toHaveLength(0);
  });

  it('does not wear a garment that has no axis of symmetry', async () => {
    const details = `<polygon points="0,0 70,0 70,14 14,14 14,70 0,70" fill="${BLUE}"/>`;

    const { wornPieces } = await renderFigure([await createPiece('top', [[0, 0]], { details })]);

    expect(wornPieces).toHaveLength(0);
  });
});
