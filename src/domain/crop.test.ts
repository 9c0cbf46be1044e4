import { createCenteredCrop, FULL_CROP, moveCrop, resizeCrop, rotateCrop } from './crop';

const TOP_LEFT = { vertical: 'top', horizontal: 'left' } as const;

it('stops a moved crop at the edge of the photo', () => {
  expect(moveCrop({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 }, 1, -1)).toEqual({
    x: 0.5,
    y: 0,
    width: 0.5,
    height: 0.5,
  });
});

it('keeps the opposite corner fixed during a resize', () => {
  expect(resizeCrop(FULL_CROP, TOP_LEFT, 0.25, 0.5)).toEqual({
    x: 0.25,
    y: 0.5,
    width: 0.75,
    height: 0.5,
  });
});

it('keeps a minimum size when a corner passes the opposite one', () => {
  expect(resizeCrop(FULL_CROP, TOP_LEFT, 2, 2).width).toBeCloseTo(0.2);
});

it('centers a square in a portrait photo', () => {
  expect(createCenteredCrop(1, 0.5)).toEqual({ x: 0, y: 0.25, width: 1, height: 0.5 });
});

it('maps the top half to the right half in a clockwise rotation', () => {
  expect(rotateCrop({ x: 0, y: 0, width: 1, height: 0.5 })).toEqual({
    x: 0.5,
    y: 0,
    width: 0.5,
    height: 1,
  });
});
