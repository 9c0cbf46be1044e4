import { describe, expect, it } from 'vitest';
import { drawPhoto, drawPlane, drawRectangle, getPixelIndex } from '../../../test/test-images.js';
import { readPerceptron } from '../network/perceptron.js';
import { FIRST_VIEW, EXTRA_VIEWS, type View } from './predict-mask.js';
import { CORRECTOR_URL } from './review-mask.js';
import { segmentPhoto } from './segment-photo.js';

const TORSO = drawRectangle(30, 20, 40, 60, 'navy');
const SHIRT = TORSO + drawRectangle(10, 20, 80, 18, 'navy');
const TROUSERS = '<path d="M25,10H75V90H60V40H40V90H25Z" fill="navy"/>';

async function segmentWith(garment: string, drawPrediction: (view: View) => string) {
  const views: View[] = [];
  const models = {
    corrector: await readPerceptron(CORRECTOR_URL),
    predictMask: (_photo: unknown, view: View) => {
      views.push(view);
      return drawPlane(drawPrediction(view));
    },
  };
  const { mask, confidence } = await segmentPhoto(models, await drawPhoto('#c9a878', garment));
  return {
    views,
    confidence,
    getAlpha: (x: number, y: number) => mask.alpha[getPixelIndex(mask, x, y)],
  };
}

describe('segmentPhoto', () => {
  it('runs the network once when the first mask fits the colors', async () => {
    const { views } = await segmentWith(SHIRT, () => SHIRT);

    expect(views).toEqual([FIRST_VIEW]);
  });

  it('restores sleeves that only one view has found', async () => {
    const { getAlpha } = await segmentWith(SHIRT, (view) =>
      view === EXTRA_VIEWS[0] ? SHIRT : TORSO,
    );

    expect([getAlpha(15, 28), getAlpha(85, 28)]).toEqual([255, 255]);
  });

  it('clears floor between the legs that only one view has excluded', async () => {
    const { getAlpha } = await segmentWith(TROUSERS, (view) =>
      view === EXTRA_VIEWS[0] ? TROUSERS : drawRectangle(25, 10, 50, 80),
    );

    expect(getAlpha(50, 70)).toBe(0);
  });

  it('does not add floor that only one view has included', async () => {
    const { getAlpha } = await segmentWith(SHIRT, (view) => {
      if (view === FIRST_VIEW) return TORSO;
      return view === EXTRA_VIEWS[2] ? SHIRT + drawRectangle(10, 60, 80, 35) : SHIRT;
    });

    expect(getAlpha(20, 85)).toBe(0);
  });

  it('reports low confidence when the views disagree', async () => {
    const { confidence } = await segmentWith(SHIRT, (view) =>
      view === EXTRA_VIEWS[0] ? SHIRT : TORSO,
    );

    expect(confidence).toBeLessThan(0.85);
  });
});
