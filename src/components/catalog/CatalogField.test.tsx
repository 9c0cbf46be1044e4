import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { enterText, pressButton, pressByRole } from '../../../test/controls';
import { renderComponent } from '../../../test/renderComponent';
import { listOutboxMutations } from '../../../test/testAccount';
import type { CatalogKind } from '../../domain/catalog';
import type { CatalogEntry } from '../../domain/entities';
import { CatalogField } from './CatalogField';

const catalogEntries: CatalogEntry[] = [
  { id: 'hermes', kind: 'brand', name: 'Hermès', aliasIds: ['merged-id'] },
  { id: 'uniqlo', kind: 'brand', name: 'Uniqlo', aliasIds: [] },
  { id: 'wool', kind: 'material', name: 'Wool', aliasIds: [] },
  { id: 'silk', kind: 'material', name: 'Silk', aliasIds: [] },
];

function StatefulField({ kind, initialIds }: { kind: CatalogKind; initialIds: string[] }) {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  return <CatalogField kind={kind} selectedIds={selectedIds} onChange={setSelectedIds} />;
}

function renderField(kind: CatalogKind, initialIds: string[] = []) {
  return renderComponent(<StatefulField kind={kind} initialIds={initialIds} />, {
    data: { catalogEntries },
  });
}

async function requestBrand(name: string) {
  await pressButton(/^Brand,/);
  await screen.findByRole('radio', { name: 'Uniqlo' });
  await pressButton("Can't find it? Request");
  await enterText('Brand name', name);
  await pressButton('Send request');
}

describe('CatalogField', () => {
  it('searches without case and accents', async () => {
    await renderField('brand');
    await pressButton(/^Brand,/);
    await enterText('Search brands', 'HERMES');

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
    await pressByRole('checkbox', 'Silk');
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
