import { createPiece } from '../../../test/createCanvasItem';
import { CANVAS_HEIGHT } from './geometry';
import {
  chooseDragTarget,
  chooseTapTarget,
  findHits,
  getHandleChange,
  getHandlePoint,
  type HitTarget,
} from './hitTest';

const MIN_TOUCH_SIZE = 0.14;
const CENTER = { x: 0.5, y: CANVAS_HEIGHT / 2 };

function createTarget(itemId: string, overrides: Partial<HitTarget> = {}): HitTarget {
  return { ...createPiece(itemId), aspectRatio: 1, ...overrides };
}

function findHitIds(targets: HitTarget[], offsetX: number, offsetY: number): string[] {
  const point = { x: CENTER.x + offsetX, y: CENTER.y + offsetY };
  return findHits(targets, point, MIN_TOUCH_SIZE).map((hit) => hit.itemId);
}

describe('findHits', () => {
  it('orders overlapping pieces from front to back', () => {
    expect(findHitIds([createTarget('back'), createTarget('front', { z: 1 })], 0, 0)).toEqual([
      'front',
      'back',
    ]);
  });

  it('extends a small piece to the minimum touch size', () => {
    expect(findHitIds([createTarget('ring', { scale: 0.2 })], 0.065, 0)).toEqual(['ring']);
  });

  it('follows the rotation of a piece', () => {
    const belt = createTarget('belt', { aspectRatio: 4, rotation: 90 });

    expect(findHitIds([belt], 0, 0.2)).toEqual(['belt']);
    expect(findHitIds([belt], 0.2, 0)).toEqual([]);
  });

  it('ranks the middle of a lower piece above the corner of a higher piece', () => {
    const targets = [
      createTarget('shoes', { x: 0.73, y: 0.67, scale: 0.4 }),
      createTarget('coat', { z: 1 }),
    ];

    expect(findHitIds(targets, 0.23, 0.23)).toEqual(['shoes', 'coat']);
  });
});

describe('target selection', () => {
  const coat = createTarget('coat', { scale: 2 });
  const hat = createTarget('hat', { scale: 0.5 });

  it('selects the next piece when the selected piece is tapped', () => {
    expect(chooseTapTarget([coat, hat], 'coat')).toBe(hat);
  });

  it('drags the selected piece from under a larger piece', () => {
    expect(chooseDragTarget([coat, hat], 'hat')).toBe(hat);
  });

  it('drags a small piece that lies on the selected piece', () => {
    expect(chooseDragTarget([hat, coat], 'coat')).toBe(hat);
  });
});

describe('resize handle', () => {
  it('stays inside the canvas when the corner of the piece is outside', () => {
    expect(getHandlePoint(createTarget('coat', { scale: 3 }), 0.05)).toEqual({
      x: 0.95,
      y: CANVAS_HEIGHT - 0.05,
    });
  });

  it('derives scale and rotation from the movement around the center', () => {
    const change = getHandleChange({ x: 0, y: 0 }, { x: 1, y: 0 }, { x: 0, y: 2 });

    expect(change).toEqual({ scaleFactor: 2, rotationDegrees: 90 });
  });
});
