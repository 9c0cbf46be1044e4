import { FIELD_LIMITS } from '../../generated/vocabulary';
import type { CanvasPiece } from '../entities';
import { constrainTransform, type CanvasItem, type PieceTransform, type Point } from './geometry';
import { getNaturalScale, getNaturalTransform } from './naturalPlacement';

export const PIECE_LIMIT_MESSAGE = `An outfit can have up to ${FIELD_LIMITS.pieceCount} pieces.`;

// Each edit returns its `pieces` argument itself when it changes nothing.

export function sortByLayer(pieces: readonly CanvasPiece[]): CanvasPiece[] {
  return [...pieces].sort((first, second) => first.z - second.z);
}

function numberLayers(backToFront: CanvasPiece[]): CanvasPiece[] {
  return backToFront.map((piece, z) => ({ ...piece, z }));
}

export function hasPiece(pieces: readonly CanvasPiece[], itemId: string): boolean {
  return pieces.some((piece) => piece.itemId === itemId);
}

export function isCanvasFull(pieces: readonly CanvasPiece[]): boolean {
  return pieces.length >= FIELD_LIMITS.pieceCount;
}

/** Adds `item` in front, at `center` or else at the position of its category. */
export function addPiece(pieces: CanvasPiece[], item: CanvasItem, center?: Point): CanvasPiece[] {
  if (hasPiece(pieces, item.id) || isCanvasFull(pieces)) return pieces;
  const transform = constrainTransform({ ...getNaturalTransform(item, pieces), ...center });
  return numberLayers([...sortByLayer(pieces), { itemId: item.id, ...transform, z: 0 }]);
}

export function removePiece(pieces: CanvasPiece[], itemId: string): CanvasPiece[] {
  if (!hasPiece(pieces, itemId)) return pieces;
  return numberLayers(sortByLayer(pieces).filter((piece) => piece.itemId !== itemId));
}

export function transformPiece(
  pieces: CanvasPiece[],
  itemId: string,
  getTransform: (current: PieceTransform) => PieceTransform,
): CanvasPiece[] {
  return pieces.map((piece) =>
    piece.itemId === itemId ? { ...piece, ...constrainTransform(getTransform(piece)) } : piece,
  );
}

/** Moves the piece of `itemId` one layer forward (1) or backward (-1). */
export function shiftLayer(
  pieces: CanvasPiece[],
  itemId: string,
  direction: 1 | -1,
): CanvasPiece[] {
  const layers = sortByLayer(pieces);
  const index = layers.findIndex((piece) => piece.itemId === itemId);
  const targetIndex = index + direction;
  if (index < 0 || targetIndex < 0 || targetIndex >= layers.length) return pieces;
  [layers[index], layers[targetIndex]] = [layers[targetIndex], layers[index]];
  return numberLayers(layers);
}

/** Keeps the position, rotation and layer, and the ratio of the scale to the natural scale. */
export function swapPiece(
  pieces: CanvasPiece[],
  oldItem: CanvasItem,
  newItem: CanvasItem,
): CanvasPiece[] {
  if (hasPiece(pieces, newItem.id)) return pieces;
  const scaleFactor = getNaturalScale(newItem) / getNaturalScale(oldItem);
  return pieces.map((piece) =>
    piece.itemId === oldItem.id
      ? {
          ...piece,
          itemId: newItem.id,
          ...constrainTransform({ ...piece, scale: piece.scale * scaleFactor }),
        }
      : piece,
  );
}
