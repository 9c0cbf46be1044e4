import fc from 'fast-check';
import { createCanvasItem } from '../../../test/createCanvasItem';
import { CATEGORIES } from '../../generated/vocabulary';
import { arrangePieces } from './arrange';
import { CANVAS_HEIGHT, getPieceCenter, getPieceSize, type CanvasItem } from './geometry';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

function generateItems(isBackgroundRemoved: boolean) {
  const fields = fc.record({
    category: fc.constantFrom(...CATEGORIES),
    aspectRatio: fc.double({ min: 0.3, max: 3, noNaN: true }),
  });
  return fc
    .array(fields, { minLength: 1, maxLength: 20, size: 'max' })
    .map((list) =>
      list.map(({ category, aspectRatio }, index) =>
        createCanvasItem(category, { id: String(index), aspectRatio, isBackgroundRemoved }),
      ),
    );
}

function computeBounds(items: CanvasItem[]) {
  return arrangePieces(items).map((piece) => {
    const { x, y } = getPieceCenter(piece);
    const { width, height } = getPieceSize(items[Number(piece.itemId)].aspectRatio, piece.scale);
    return {
      left: x - width / 2,
      right: x + width / 2,
      top: y - height / 2,
      bottom: y + height / 2,
    };
  });
}

function arrangeByCategory(...items: CanvasItem[]) {
  return Object.fromEntries(arrangePieces(items).map((piece) => [piece.itemId, piece]));
}

describe('arrangePieces', () => {
  it('returns no pieces for no items', () => {
    expect(arrangePieces([])).toEqual([]);
  });

  it('centers a single item', () => {
    expect(arrangePieces([createCanvasItem('shoes')])).toMatchObject([{ x: 0.5, y: 0.5 }]);
  });

  it('stacks the top above the bottom', () => {
    const { top, bottom } = arrangeByCategory(createCanvasItem('bottom'), createCanvasItem('top'));

    expect(top.x).toBeCloseTo(bottom.x);
    expect(top.y).toBeLessThan(bottom.y);
  });

  it('positions shoes in the lower right quadrant', () => {
    const { shoes } = arrangeByCategory(
      createCanvasItem('shoes'),
      createCanvasItem('dress', { aspectRatio: 0.5 }),
    );

    expect(Math.min(shoes.x, shoes.y)).toBeGreaterThan(0.5);
  });

  it('returns one piece per item', () => {
    fc.assert(
      fc.property(generateItems(true), (items) => {
        const itemIds = arrangePieces(items).map((piece) => piece.itemId);
        expect(itemIds.sort()).toEqual(items.map((item) => item.id).sort());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps every piece completely inside the canvas', () => {
    fc.assert(
      fc.property(generateItems(true), (items) =>
        computeBounds(items).every(
          ({ left, right, top, bottom }) =>
            left >= 0 && right <= 1 && top >= 0 && bottom <= CANVAS_HEIGHT,
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('never overlaps photos that have a background', () => {
    fc.assert(
      fc.property(generateItems(false), (items) =>
        computeBounds(items).every((first, index, bounds) =>
          bounds
            .slice(index + 1)
            .every(
              (second) =>
                first.right <= second.left ||
                second.right <= first.left ||
                first.bottom <= second.top ||
                second.bottom <= first.top,
            ),
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });
});
