import { createCopyName, createDefaultOutfitName } from './outfitName';

describe('createDefaultOutfitName', () => {
  it('joins the two main pieces', () => {
    const items = [
      { name: 'Boots', category: 'shoes' },
      { name: 'Jeans', category: 'bottom' },
      { name: 'Shirt', category: 'top' },
    ] as const;

    expect(createDefaultOutfitName(items)).toBe('Shirt + Jeans');
  });

  it('uses only the first piece when both exceed 60 characters', () => {
    const longName = 'x'.repeat(58);

    expect(
      createDefaultOutfitName([
        { name: longName, category: 'top' },
        { name: 'Jeans', category: 'bottom' },
      ]),
    ).toBe(longName);
  });
});

describe('createCopyName', () => {
  it('truncates to 60 characters without splitting a surrogate pair', () => {
    expect(createCopyName('👗'.repeat(30))).toBe(`${'👗'.repeat(26)} (copy)`);
  });
});
