import { FIELD_LIMITS } from '../../generated/vocabulary';
import { clamp } from '../clamp';
import type { CanvasPiece, Category, GarmentType } from '../entities';

// Stored positions are fractions of each canvas edge. Every length here is in canvas widths,
// on both axes, so that distances and angles need no correction for the 3:4 shape.

export const CANVAS_ASPECT_RATIO = 3 / 4;
export const CANVAS_HEIGHT = 1 / CANVAS_ASPECT_RATIO;

const LONG_EDGE_AT_SCALE_ONE = 0.5;
const PIECE_SCALE_RANGE = FIELD_LIMITS.pieceScale;
/** The least distance of a piece's center from an edge, as a fraction of the canvas. */
const EDGE_INSET = 0.03;
const UPRIGHT_SNAP_DEGREES = 3;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type PieceTransform = Pick<CanvasPiece, 'x' | 'y' | 'scale' | 'rotation'>;

/** The fields of an item that decide how it is drawn and laid out. */
export interface CanvasItem {
  id: string;
  name: string;
  category: Category;
  garmentType: GarmentType | null;
  photoKey: string;
  aspectRatio: number;
  isBackgroundRemoved: boolean;
}

export function getPieceSize(aspectRatio: number, scale: number): Size {
  'worklet';
  const longEdge = LONG_EDGE_AT_SCALE_ONE * scale;
  return aspectRatio >= 1
    ? { width: longEdge, height: longEdge / aspectRatio }
    : { width: longEdge * aspectRatio, height: longEdge };
}

export function getScaleForSize({ width, height }: Size): number {
  return Math.max(width, height) / LONG_EDGE_AT_SCALE_ONE;
}

/** Returns the largest size with `aspectRatio` that fits inside `bounds`. */
export function fitInside(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

export function getPieceCenter({ x, y }: PieceTransform): Point {
  'worklet';
  return { x, y: y * CANVAS_HEIGHT };
}

export function rotateVector({ x, y }: Point, clockwiseDegrees: number): Point {
  'worklet';
  const radians = (clockwiseDegrees * Math.PI) / 180;
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

/** Keeps the center on the canvas, the scale in range and the rotation in [-180, 180). */
export function constrainTransform({ x, y, scale, rotation }: PieceTransform): PieceTransform {
  'worklet';
  return {
    x: clamp(x, EDGE_INSET, 1 - EDGE_INSET),
    y: clamp(y, EDGE_INSET, 1 - EDGE_INSET),
    scale: clamp(scale, PIECE_SCALE_RANGE.min, PIECE_SCALE_RANGE.max),
    rotation: rotation - 360 * Math.floor((rotation + 180) / 360),
  };
}

/** A pinch always rotates by a few degrees, which would leave every resized piece crooked. */
export function snapUpright(transform: PieceTransform): PieceTransform {
  'worklet';
  const isNearlyUpright = Math.abs(transform.rotation) < UPRIGHT_SNAP_DEGREES;
  return isNearlyUpright ? { ...transform, rotation: 0 } : transform;
}

export interface TransformChange {
  /** In canvas widths. */
  offset?: Point;
  scaleFactor?: number;
  rotationDegrees?: number;
}

export function applyTransformChange(
  transform: PieceTransform,
  change: TransformChange,
): PieceTransform {
  'worklet';
  return constrainTransform({
    x: transform.x + (change.offset?.x ?? 0),
    y: transform.y + (change.offset?.y ?? 0) * CANVAS_ASPECT_RATIO,
    scale: transform.scale * (change.scaleFactor ?? 1),
    rotation: transform.rotation + (change.rotationDegrees ?? 0),
  });
}
