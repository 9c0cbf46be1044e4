import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

interface FingerPath {
  from: Point;
  to: Point;
}

const STEP_COUNT = 12;

/** Returns a point of `locator`, given as fractions of its box. The default is its center. */
export async function getPoint(
  locator: Locator,
  fraction: Point = { x: 0.5, y: 0.5 },
): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width * fraction.x, y: box.y + box.height * fraction.y };
}

/** One path is a drag, two are a pinch or a rotation. `holdMs` makes it start with a long press. */
export async function moveFingers(
  page: Page,
  paths: FingerPath[],
  { holdMs = 0 } = {},
): Promise<void> {
  // Playwright's own touch screen can only tap.
  const devTools = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await devTools.detach();
}
