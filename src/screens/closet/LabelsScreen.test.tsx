import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../test/controls';
import { buildEntitlement, buildItem } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import type { AccountData } from '../../../test/testAccount';
import { listItemViews } from '../../db/itemRepository';
import type { Account } from '../../sync/Account';

const items = [
  buildItem({ labels: ['Office', 'Work'], createdAt: '2027-01-01T00:00:00.000Z' }),
  buildItem({ labels: ['Office'], createdAt: '2027-01-02T00:00:00.000Z' }),
];

async function editOfficeLabel(data: AccountData = {}) {
  const { account } = await renderScreen('Labels', { data: { items, ...data } });
  await pressButton('Office');
  return account;
}

async function renameTo(name: string, buttonName: string) {
  await enterText('Name', name);
  await pressButton(buttonName);
}

/** `expectedLabels` lists the newest item first. */
function waitForLabels(account: Account, expectedLabels: string[][]) {
  return waitFor(async () => {
    expect((await listItemViews(account.database.reader)).map((item) => item.labels)).toEqual(
      expectedLabels,
    );
  });
}

describe('LabelsScreen', () => {
  it('shows the empty state without labels', async () => {
    await renderScreen('Labels');
    expect(await screen.findByText('No labels yet')).toBeVisible();
  });

  it('renames a label on every item', async () => {
    const account = await editOfficeLabel();
    await renameTo('  Desk   days ', 'Rename');
    await waitForLabels(account, [['Desk days'], ['Desk days', 'Work']]);
  });

  it('merges a label into one whose name differs only in case', async () => {
    const account = await editOfficeLabel();
    await renameTo('work', 'Merge into “Work”');
    await waitForLabels(account, [['Work'], ['Work']]);
  });

  it('deletes a label from every item', async () => {
    const account = await editOfficeLabel();
    await pressButton('Delete label');
    await waitForLabels(account, [[], ['Work']]);
  });

  it('skips read-only items and reports their count', async () => {
    const account = await editOfficeLabel({ entitlement: buildEntitlement({ freeItemLimit: 1 }) });
    await renameTo('Desk', 'Rename');
    expect(await screen.findByText('“Office” stays on 1 read-only item.')).toBeOnTheScreen();
    await waitForLabels(account, [['Office'], ['Desk', 'Work']]);
  });
});
