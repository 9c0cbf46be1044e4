import type { CanvasPiece } from '../entities';
import {
  CANVAS_HEIGHT,
  getPieceCenter,
  getPieceSize,
  rotateVector,
  type Point,
  type TransformChange,
} from './geometry';

// These functions run on the UI thread. Points and lengths are in canvas widths.

export interface HitTarget extends CanvasPiece {
  aspectRatio: number;
}

/**
 * Returns the targets under `point`, the likeliest first. Each is at least `minTouchSize` wide
 * and high. The corners of a cutout are transparent, so a hit inside the inscribed ellipse of a
 * lower piece ranks above a hit in the corner of a higher one.
 */
export function findHits(
  targets: readonly HitTarget[],
  point: Point,
  minTouchSize: number,
): HitTarget[] {
  'worklet';
  return targets
    .map((target) => {
      const center = getPieceCenter(target);
      const size = getPieceSize(target.aspectRatio, target.scale);
      const local = rotateVector(
        { x: point.x - center.x, y: point.y - center.y },
        -target.rotation,
      );
      const u = (2 * local.x) / Math.max(size.width, minTouchSize);
      const v = (2 * local.y) / Math.max(size.height, minTouchSize);
      return {
        target,
        isHit: Math.abs(u) <= 1 && Math.abs(v) <= 1,
        isCentral: Math.hypot(u, v) <= 1,
      };
    })
    .filter(({ isHit }) => isHit)
    .sort(
      (first, second) =>
        Number(second.isCentral) - Number(first.isCentral) || second.target.z - first.target.z,
    )
    .map(({ target }) => target);
}

/** Tapping the selected piece selects the next one under the finger, which reaches covered pieces. */
export function chooseTapTarget(
  hits: readonly HitTarget[],
  selectedItemId: string | null,
): HitTarget | null {
  'worklet';
  const selected = hits.find((hit) => hit.itemId === selectedItemId);
  if (!selected) return hits[0] ?? null;
  return hits[(hits.indexOf(selected) + 1) % hits.length];
}

/** A drag takes the selected piece from under a larger one, which may cover it completely. */
export function chooseDragTarget(
  hits: readonly HitTarget[],
  selectedItemId: string | null,
): HitTarget | null {
  'worklet';
  const selected = hits.find((hit) => hit.itemId === selectedItemId);
  return selected && selected.scale <= hits[0].scale ? selected : (hits[0] ?? null);
}

/** Returns the bottom right corner of `target`, kept at least `inset` inside the canvas. */
export function getHandlePoint(target: Omit<HitTarget, 'itemId' | 'z'>, inset: number): Point {
  'worklet';
  const center = getPieceCenter(target);
  const size = getPieceSize(target.aspectRatio, target.scale);
  const corner = rotateVector({ x: size.width / 2, y: size.height / 2 }, target.rotation);
  return {
    x: Math.min(1 - inset, Math.max(inset, center.x + corner.x)),
    y: Math.min(CANVAS_HEIGHT - inset, Math.max(inset, center.y + corner.y)),
  };
}

/** Returns the scale and rotation around `center` that carry the point `from` to `to`. */
export function getHandleChange(center: Point, from: Point, to: Point): TransformChange {
  'worklet';
  const start = { x: from.x - center.x, y: from.y - center.y };
  const end = { x: to.x - center.x, y: to.y - center.y };
  const radians = Math.atan2(end.y, end.x) - Math.atan2(start.y, start.x);
  return {
    scaleFactor: Math.hypot(end.x, end.y) / Math.max(Math.hypot(start.x, start.y), Number.EPSILON),
    rotationDegrees: (radians * 180) / Math.PI,
  };
}
