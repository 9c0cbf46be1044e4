import { computeThumbnailSignature } from './thumbnailSignature';

const ITEMS = [{ photoKey: 'a'.repeat(64) }, { photoKey: 'b'.repeat(64) }];
const SIGNATURE = computeThumbnailSignature('revision', ITEMS);

describe('computeThumbnailSignature', () => {
  it('changes with the canvas revision', () => {
    expect(computeThumbnailSignature('next', ITEMS)).not.toBe(SIGNATURE);
  });

  it('changes when a photo changes', () => {
    expect(
      computeThumbnailSignature('revision', [ITEMS[0], { photoKey: 'c'.repeat(64) }]),
    ).not.toBe(SIGNATURE);
  });

  it('changes when an item is deleted', () => {
    expect(computeThumbnailSignature('revision', [ITEMS[0]])).not.toBe(SIGNATURE);
  });

  it('does not depend on the order of the items', () => {
    expect(computeThumbnailSignature('revision', [ITEMS[1], ITEMS[0]])).toBe(SIGNATURE);
  });

  it('fits the limit of 500 characters with 20 pieces', () => {
    expect(
      computeThumbnailSignature('r'.repeat(36), Array(20).fill(ITEMS[0])).length,
    ).toBeLessThanOrEqual(500);
  });
});
