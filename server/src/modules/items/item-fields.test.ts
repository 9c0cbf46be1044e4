import { describe, expect } from 'vitest';
import { createItem } from '../../../test/factories.js';
import { it } from '../../../test/fixtures.js';

describe('item.create', () => {
  it.for(['12.50', '0', '999999999.999'])('keeps the price %s exactly', async (price, { user }) => {
    expect(await user.getRow('item', await createItem(user, { price }))).toMatchObject({ price });
  });

  it('keeps the purchase date as a calendar date', async ({ user }) => {
    const id = await createItem(user, { purchaseDate: '2027-03-01' });

    expect(await user.getRow('item', id)).toMatchObject({ purchaseDate: '2027-03-01' });
  });

  it('keeps labels that contain array syntax', async ({ user }) => {
    const labels = ['a,b', '"quoted"', '{x}', 'back\\slash', 'NULL'];

    expect(await user.getRow('item', await createItem(user, { labels }))).toMatchObject({ labels });
  });

  it('rejects a garment type of another category', async ({ user }) => {
    await expect(createItem(user, { category: 'top', garmentType: 'jeans' })).rejects.toThrow(
      'invalid_mutation',
    );
  });
});

describe('item.update', () => {
  it('keeps edits of different fields', async ({ user }) => {
    const id = await createItem(user);

    await user.mutate('item.update', id, { name: 'Oxford' });
    await user.mutate('item.update', id, { seasons: ['summer'] });

    expect(await user.getRow('item', id)).toMatchObject({ name: 'Oxford', seasons: ['summer'] });
  });

  it('removes the edited fields from defaultFields', async ({ user }) => {
    const id = await createItem(user, { defaultFields: ['name', 'category'] });

    await user.mutate('item.update', id, { name: 'Oxford' });

    expect(await user.getRow('item', id)).toMatchObject({ defaultFields: ['category'] });
  });

  it('clears a garment type that does not fit the new category', async ({ user }) => {
    const id = await createItem(user, { category: 'top', garmentType: 'shirt' });

    await user.mutate('item.update', id, { category: 'outerwear' });

    expect(await user.getRow('item', id)).toMatchObject({ garmentType: null });
  });

  it('rejects a garment type that does not fit the stored category', async ({ user }) => {
    const id = await createItem(user, { category: 'top' });

    expect(await user.mutate('item.update', id, { garmentType: 'boots' })).toMatchObject({
      code: 'invalid_mutation',
    });
  });
});
