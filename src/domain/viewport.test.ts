import {
  centerViewport,
  convertToPhotoPoint,
  FITTED_VIEWPORT,
  panViewport,
  ZOOM_RANGE,
  zoomViewport,
} from './viewport';

const layout = { stage: { width: 300, height: 400 }, photo: { width: 300, height: 400 } };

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
