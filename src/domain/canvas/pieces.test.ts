import { createCanvasItem, createPiece } from '../../../test/createCanvasItem';
import { addPiece, removePiece, shiftLayer, swapPiece } from './pieces';

const LAYERS = ['back', 'middle', 'front'].map((itemId, z) => createPiece(itemId, { z }));

describe('addPiece', () => {
  it('centers the piece on the given point', () => {
    expect(addPiece([], createCanvasItem('top'), { x: 0.2, y: 0.7 })).toMatchObject([
      { x: 0.2, y: 0.7 },
    ]);
  });

  it('adds the piece in front', () => {
    expect(addPiece(LAYERS, createCanvasItem('top'))[3]).toMatchObject({ itemId: 'top', z: 3 });
  });

  it('gives shoes a smaller scale than a coat', () => {
    const [shoes] = addPiece([], createCanvasItem('shoes'));
    const [coat] = addPiece(
      [],
      createCanvasItem('outerwear', { garmentType: 'coat', aspectRatio: 0.7 }),
    );

    expect(shoes.scale).toBeLessThan(coat.scale / 2);
  });

  it('offsets a second piece of the same category', () => {
    const [first, second] = addPiece(
      addPiece([], createCanvasItem('top')),
      createCanvasItem('top', { id: 'second' }),
    );

    expect(second.x - first.x).toBeGreaterThan(0.05);
  });

  it('ignores an item that is already on the canvas', () => {
    expect(addPiece(LAYERS, createCanvasItem('top', { id: 'back' }))).toBe(LAYERS);
  });

  it('ignores the 21st piece', () => {
    const pieces = Array.from({ length: 20 }, (_, z) => createPiece(String(z), { z }));

    expect(addPiece(pieces, createCanvasItem('top'))).toBe(pieces);
  });
});

describe('removePiece', () => {
  it('renumbers the remaining layers', () => {
    expect(removePiece(LAYERS, 'middle')).toMatchObject([
      { itemId: 'back', z: 0 },
      { itemId: 'front', z: 1 },
    ]);
  });
});

describe('shiftLayer', () => {
  it('exchanges the piece with its neighbor', () => {
    expect(shiftLayer(LAYERS, 'back', 1).map((piece) => piece.itemId)).toEqual([
      'middle',
      'back',
      'front',
    ]);
  });

  it('does not change the front piece when moving forward', () => {
    expect(shiftLayer(LAYERS, 'front', 1)).toBe(LAYERS);
  });
});

describe('swapPiece', () => {
  const jeans = createCanvasItem('bottom', {
    id: 'jeans',
    garmentType: 'jeans',
    aspectRatio: 0.45,
  });
  const shorts = createCanvasItem('bottom', { id: 'shorts', garmentType: 'shorts' });
  const pieces = [createPiece('jeans', { x: 0.3, rotation: 12, z: 4 })];

  it('keeps the position, rotation and layer', () => {
    expect(swapPiece(pieces, jeans, shorts)).toMatchObject([
      { itemId: 'shorts', x: 0.3, rotation: 12, z: 4 },
    ]);
  });

  it('scales the new piece in proportion to its natural size', () => {
    expect(swapPiece(pieces, jeans, shorts)[0].scale).toBeCloseTo(50 / 104);
  });
});
