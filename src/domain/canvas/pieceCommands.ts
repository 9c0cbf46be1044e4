import type { CanvasPiece } from '../entities';
import type { TransformChange } from './geometry';

const MOVE_STEP = 0.05;
const SCALE_STEP = 1.1;
const ROTATION_STEP_DEGREES = 15;

/** One step of each gesture, for buttons and screen readers. */
export const TRANSFORM_STEPS = {
  moveLeft: { offset: { x: -MOVE_STEP, y: 0 } },
  moveUp: { offset: { x: 0, y: -MOVE_STEP } },
  moveDown: { offset: { x: 0, y: MOVE_STEP } },
  moveRight: { offset: { x: MOVE_STEP, y: 0 } },
  shrink: { scaleFactor: 1 / SCALE_STEP },
  enlarge: { scaleFactor: SCALE_STEP },
  rotateLeft: { rotationDegrees: -ROTATION_STEP_DEGREES },
  rotateRight: { rotationDegrees: ROTATION_STEP_DEGREES },
} satisfies Record<string, TransformChange>;

export type PieceCommand =
  keyof typeof TRANSFORM_STEPS | 'bringForward' | 'sendBackward' | 'swap' | 'remove';

function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Describes the position of `piece` to a screen reader. */
export function describePiece(piece: CanvasPiece, layerIndex: number, layerCount: number): string {
  return [
    `${formatPercent(piece.x)} across`,
    `${formatPercent(piece.y)} down`,
    `size ${formatPercent(piece.scale)}`,
    `turned ${Math.round(piece.rotation)} degrees`,
    `layer ${layerIndex + 1} of ${layerCount}`,
  ].join(', ');
}
