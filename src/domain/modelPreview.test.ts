import { isPreviewOutdated } from './modelPreview';

const PREVIEW = { modelPreviewKey: 'key', modelPreviewItemIds: ['shirt', 'jeans'] };

describe('isPreviewOutdated', () => {
  it('ignores the order of the pieces', () => {
    expect(isPreviewOutdated(PREVIEW, ['jeans', 'shirt'])).toBe(false);
  });

  it.each([
    ['added', ['shirt', 'jeans', 'coat']],
    ['removed', ['shirt']],
    ['swapped', ['shirt', 'skirt']],
  ])('is true when a piece is %s', (_change, itemIds) => {
    expect(isPreviewOutdated(PREVIEW, itemIds)).toBe(true);
  });
});
