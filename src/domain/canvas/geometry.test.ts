import { applyTransformChange, constrainTransform, getPieceSize, snapUpright } from './geometry';

const CENTERED = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };

describe('getPieceSize', () => {
  it.each([
    [2, { width: 0.5, height: 0.25 }],
    [0.5, { width: 0.25, height: 0.5 }],
  ])('makes the long edge half the canvas width for aspect ratio %p', (aspectRatio, expected) => {
    expect(getPieceSize(aspectRatio, 1)).toEqual(expected);
  });
});

describe('constrainTransform', () => {
  it.each([
    [0.01, 0.2],
    [9, 3],
  ])('clamps scale %p to %p', (scale, expected) => {
    expect(constrainTransform({ ...CENTERED, scale }).scale).toBe(expected);
  });

  it('keeps the center inside the canvas', () => {
    expect(constrainTransform({ ...CENTERED, x: -4, y: 4 })).toMatchObject({ x: 0.03, y: 0.97 });
  });

  it.each([
    [370, 10],
    [-190, 170],
  ])('normalizes rotation %p to %p', (rotation, expected) => {
    expect(constrainTransform({ ...CENTERED, rotation }).rotation).toBe(expected);
  });
});

describe('applyTransformChange', () => {
  it('converts a vertical offset in canvas widths to a fraction of the height', () => {
    expect(applyTransformChange(CENTERED, { offset: { x: 0, y: 0.2 } }).y).toBeCloseTo(0.65);
  });
});

describe('snapUpright', () => {
  it.each([
    [2, 0],
    [-2, 0],
    [8, 8],
  ])('maps rotation %p to %p', (rotation, expected) => {
    expect(snapUpright({ ...CENTERED, rotation }).rotation).toBe(expected);
  });
});
