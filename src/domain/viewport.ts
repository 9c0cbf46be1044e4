import type { Point, Size } from './canvas/geometry';
import { clamp } from './clamp';

// A photo point is a fraction of the photo's width and height. A stage point is in screen points
// from the center of the stage.

export const ZOOM_RANGE = { min: 1, max: 8 };
export const STAGE_CENTER: Point = { x: 0, y: 0 };

/** Where the photo lies on the stage. `x` and `y` are the stage point of its center. */
export interface Viewport extends Point {
  zoom: number;
}

export const FITTED_VIEWPORT: Viewport = { zoom: ZOOM_RANGE.min, x: 0, y: 0 };

/** `photo` is the photo's size at zoom 1. */
export interface StageLayout {
  stage: Size;
  photo: Size;
}

/** `x` and `y` are measured from the stage's top left corner, as in a gesture event. */
export function convertToStagePoint(x: number, y: number, stage: Size): Point {
  'worklet';
  return { x: x - stage.width / 2, y: y - stage.height / 2 };
}

export function convertToPhotoPoint(point: Point, viewport: Viewport, photo: Size): Point {
  'worklet';
  return {
    x: (point.x - viewport.x) / (photo.width * viewport.zoom) + 0.5,
    y: (point.y - viewport.y) / (photo.height * viewport.zoom) + 0.5,
  };
}

/** Moves the photo by `offset`, but never so far that an edge of it comes further into view. */
export function panViewport(
  viewport: Viewport,
  offset: Point,
  { stage, photo }: StageLayout,
): Viewport {
  'worklet';
  const maxX = Math.max(0, (photo.width * viewport.zoom - stage.width) / 2);
  const maxY = Math.max(0, (photo.height * viewport.zoom - stage.height) / 2);
  return {
    zoom: viewport.zoom,
    x: clamp(viewport.x + offset.x, -maxX, maxX),
    y: clamp(viewport.y + offset.y, -maxY, maxY),
  };
}

/** Keeps the part of the photo that is at the stage point `focus` where it is. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: Point,
  layout: StageLayout,
): Viewport {
  'worklet';
  const zoom = clamp(viewport.zoom * factor, ZOOM_RANGE.min, ZOOM_RANGE.max);
  const growth = zoom / viewport.zoom - 1;
  const offset = { x: (viewport.x - focus.x) * growth, y: (viewport.y - focus.y) * growth };
  return panViewport({ x: viewport.x, y: viewport.y, zoom }, offset, layout);
}

export function centerViewport(zoom: number, photoPoint: Point, layout: StageLayout): Viewport {
  const offset = {
    x: (0.5 - photoPoint.x) * layout.photo.width * zoom,
    y: (0.5 - photoPoint.y) * layout.photo.height * zoom,
  };
  return panViewport({ zoom, x: 0, y: 0 }, offset, layout);
}
