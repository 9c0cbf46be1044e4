import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../../../test/renderComponent';
import { listOutboxMutations } from '../../../test/testAccount';
import { CatalogField } from './CatalogField';

const catalogEntries = [
  { id: 'hermes', kind: 'brand', name: 'Hermès', aliasIds: ['merged-id'] },
  { id: 'uniqlo', kind: 'brand', name: 'Uniqlo', aliasIds: [] },
  { id: 'wool', kind: 'material', name: 'Wool', aliasIds: [] },
  { id: 'silk', kind: 'material', name: 'Silk', aliasIds: [] },
];

function StatefulField({ kind, initialIds }) {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  return <CatalogField kind={kind} selectedIds={selectedIds} onChange={setSelectedIds} />;
}

function renderField(kind, initialIds = []) {
  return renderComponent(<StatefulField kind={kind} initialIds={initialIds} />, {
    data: { catalogEntries },
  });
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function requestBrand(name) {
  await pressButton(/^Brand,/);
  await pressButton("Can't find it? Request");
  await userEvent.paste(screen.getByLabelText('Brand name'), name);
  await pressButton('Send request');
}

describe('CatalogField', () => {
  it('searches without case and accents', async () => {
    await renderField('brand');
    await pressButton(/^Brand,/);
    await userEvent.paste(screen.getByLabelText('Search brands'), 'HERMES');

    expect(await screen.findByRole('radio', { name: 'Hermès' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Uniqlo' })).toBeNull();
  });

  it("shows an alias under its entry's name", async () => {
    await renderField('brand', ['merged-id']);
    expect(await screen.findByText('Hermès')).toBeVisible();
  });

  it('selects several materials', async () => {
    await renderField('material', ['wool']);
    await pressButton(/^Materials,/);
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Silk' }));
    await pressButton('Done');

    expect(await screen.findByText('Wool, Silk')).toBeVisible();
  });

  it('selects a request at once while offline', async () => {
    await renderField('brand');
    await requestBrand('Nordhaven');
    expect(await screen.findByText('Nordhaven (pending)')).toBeVisible();
  });

  it('refuses a duplicate request that differs in case and spacing', async () => {
    await renderField('brand');
    await requestBrand('Nordhaven');
    await requestBrand(' NORDHAVEN ');
    expect(await screen.findByText('Already requested')).toBeOnTheScreen();
  });

  it('selects an approved name instead of requesting it', async () => {
    const { account } = await renderField('brand');
    await requestBrand('uniqlo');

    expect(await screen.findByRole('button', { name: 'Brand, Uniqlo' })).toBeVisible();
    expect(await listOutboxMutations(account)).toEqual([]);
  });
});
