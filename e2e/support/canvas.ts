import { expect, type Locator, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { getPoint, moveFingers, type Point } from './touch';

export const getCanvas = (page: Page): Locator => page.getByTestId('outfit-canvas');

export function getPiece(page: Page, itemName: string): Locator {
  return page.getByRole('button', { name: `${itemName} on canvas` });
}

export async function openNewOutfit(app: AppDriver): Promise<void> {
  await app.openTab('Outfits');
  await app.page.getByRole('button', { name: 'New outfit' }).click();
  await expect(getCanvas(app.page)).toBeVisible();
}

/** Searches the tray for the item and returns its tile. */
async function findTrayTile(page: Page, itemName: string): Promise<Locator> {
  const searchField = page.getByRole('searchbox', { name: 'Search your closet' });
  if (!(await searchField.isVisible()))
    await page.getByRole('button', { name: 'Search your closet' }).click();
  await searchField.fill(itemName);
  const tiles = page.getByTestId('item-tray').getByRole('checkbox');
  await expect(tiles).toHaveCount(1);
  await expect(tiles).toHaveAccessibleName(itemName);
  return tiles;
}

/** Drags the item from the tray to `fraction` of the canvas. */
export async function dragFromTray(page: Page, itemName: string, fraction: Point): Promise<void> {
  const from = await getPoint(await findTrayTile(page, itemName));
  await moveFingers(page, [{ from, to: await getPoint(getCanvas(page), fraction) }]);
  await expect(getPiece(page, itemName)).toBeVisible();
}

/** Returns the center and the width of a piece as fractions of the canvas. */
export async function measurePiece(page: Page, itemName: string) {
  const canvas = await getCanvas(page).boundingBox();
  const piece = await getPiece(page, itemName).boundingBox();
  if (!canvas || !piece) throw new Error(`${itemName} is not on the canvas`);
  return {
    x: (piece.x + piece.width / 2 - canvas.x) / canvas.width,
    y: (piece.y + piece.height / 2 - canvas.y) / canvas.height,
    width: piece.width / canvas.width,
  };
}

/** Waits until each field of `expected` is within 0.005 of the piece's measurement. */
export async function expectPiece(
  page: Page,
  itemName: string,
  expected: { x?: number; y?: number; width?: number },
): Promise<void> {
  const matchers = Object.entries(expected).map(([name, value]) => [
    name,
    expect.closeTo(value, 2),
  ]);
  await expect.poll(() => measurePiece(page, itemName)).toMatchObject(Object.fromEntries(matchers));
}

/** The database runs statements in order, so a search that returns proves that earlier edits are stored. */
export async function waitForStoredDraft(page: Page): Promise<void> {
  await findTrayTile(page, 'Straw hat');
}
