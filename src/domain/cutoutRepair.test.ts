import { FIELD_LIMITS } from '../generated/vocabulary';
import {
  centerViewport,
  convertToPhotoPoint,
  FITTED_VIEWPORT,
  normalizeStroke,
  panViewport,
  splitStrokes,
  ZOOM_RANGE,
  zoomViewport,
} from './cutoutRepair';
import type { BrushStroke } from './entities';

const layout = { stage: { width: 300, height: 400 }, photo: { width: 300, height: 400 } };

function createStroke(points: BrushStroke['points']): BrushStroke {
  return { mode: 'erase', radius: 0.05, points };
}

describe('viewport', () => {
  it('keeps the focused part of the photo in position while zooming', () => {
    const focus = { x: 75, y: -100 };

    const zoomed = zoomViewport(FITTED_VIEWPORT, 2, focus, layout);

    expect(convertToPhotoPoint(focus, zoomed, layout.photo)).toEqual({ x: 0.75, y: 0.25 });
  });

  it('limits the zoom', () => {
    expect(zoomViewport(FITTED_VIEWPORT, 100, { x: 0, y: 0 }, layout).zoom).toBe(ZOOM_RANGE.max);
  });

  it('stops panning at the edge of the photo', () => {
    const panned = panViewport({ zoom: 2, x: 0, y: 0 }, { x: 999, y: -999 }, layout);

    expect(panned).toEqual({ zoom: 2, x: 150, y: -200 });
  });

  it('centers on a photo point', () => {
    const viewport = centerViewport(4, { x: 0.25, y: 0.75 }, layout);

    expect(convertToPhotoPoint({ x: 0, y: 0 }, viewport, layout.photo)).toEqual({
      x: 0.25,
      y: 0.75,
    });
  });
});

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
