import { FIELD_LIMITS } from '../generated/vocabulary';
import { normalizeStroke, splitStrokes } from './cutoutRepair';
import type { BrushStroke } from './entities';

function createStroke(points: BrushStroke['points']): BrushStroke {
  return { mode: 'erase', radius: 0.05, points };
}

describe('normalizeStroke', () => {
  it('clamps points that leave the photo', () => {
    const stroke = normalizeStroke(
      createStroke([
        { x: 0.5, y: 0.5 },
        { x: 1.2, y: -0.1 },
      ]),
    );

    expect(stroke?.points[1]).toEqual({ x: 1, y: 0 });
  });

  it('drops a stroke that lies entirely outside the photo', () => {
    expect(normalizeStroke(createStroke([{ x: 1.2, y: 0.5 }]))).toBeNull();
  });

  it('resamples a long stroke to the point limit and keeps its end', () => {
    const points = Array.from({ length: 2001 }, (_, index) => ({ x: index / 2000, y: 0.5 }));

    const stroke = normalizeStroke(createStroke(points));

    expect(stroke?.points).toHaveLength(FIELD_LIMITS.strokePointCount);
    expect(stroke?.points.at(-1)).toEqual({ x: 1, y: 0.5 });
  });
});

describe('splitStrokes', () => {
  it('starts a second batch at the stroke limit', () => {
    const strokes = Array.from({ length: FIELD_LIMITS.strokeCount + 1 }, () =>
      createStroke([{ x: 0, y: 0 }]),
    );

    expect(splitStrokes(strokes).map((batch) => batch.length)).toEqual([
      FIELD_LIMITS.strokeCount,
      1,
    ]);
  });
});
