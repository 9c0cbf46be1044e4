import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { PREVIEW_SETTINGS } from '../../dev/browser/previewSettings';
import type { StoreFault } from '../../dev/browser/simulateStoreFaults';
import type { Item, Session } from '../../src/domain/entities';
import type { AppDriver } from './AppDriver';
import { pressButton } from './controls';
import { requestApi, requestSync } from './devApi';

async function listServerItems(session: Session): Promise<Item[]> {
  const { changes } = await requestSync(session);
  return changes.flatMap((change) => (change.entity === 'item' && change.row) || []);
}

/** Gives the account the demo closet, and copies of its items until it has `itemCount`. */
export async function fillCloset(session: Session, itemCount: number): Promise<void> {
  await requestApi('/dev/demo-closet', { email: session.user.email });
  const items = await listServerItems(session);
  const mutations = items.slice(0, itemCount - items.length).map((item, index) => ({
    id: randomUUID(),
    type: 'item.create',
    rowId: randomUUID(),
    args: {
      ...item,
      name: `Spare ${index + 1}`,
      createdAt: new Date(Date.now() + index).toISOString(),
    },
  }));
  await requestSync(session, mutations);
}

/** Buys the selected plan on the open Paywall, and closes it. */
export async function subscribe(app: AppDriver): Promise<void> {
  await pressButton(app.page, 'Subscribe');
  await app.answerDialog('Buy');
  await pressButton(app.page, 'Continue');
}

export function setStoreFault(page: Page, fault: StoreFault | ''): Promise<void> {
  return page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [PREVIEW_SETTINGS.storeFault, fault],
  );
}
