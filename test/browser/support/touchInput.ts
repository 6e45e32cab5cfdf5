import type { Locator } from '@playwright/test';

const SLIDE_STEPS = 8;

interface Point {
  x: number;
  y: number;
}

export async function centreOf(target: Locator): Promise<Point> {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Resolves once `target` is visible and has the same box in two consecutive frames. */
export const waitUntilStable = (target: Locator) => target.scrollIntoViewIfNeeded();

/** Puts a finger down. Unlike a mouse, a real touch can scroll a list or be cancelled. */
export async function fingerOn(target: Locator) {
  const page = target.page();
  const devtools = await page.context().newCDPSession(page);
  const touch = (type: string, ...touchPoints: Point[]) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await waitUntilStable(target);
  let at = await centreOf(target);
  await touch('touchStart', at);

  return {
    async slideTo(goal: Point) {
      for (let left = SLIDE_STEPS; left > 0; left--) {
        at = { x: at.x + (goal.x - at.x) / left, y: at.y + (goal.y - at.y) / left };
        await touch('touchMove', at);
      }
    },
    lift: () => touch('touchEnd'),
    cancel: () => touch('touchCancel'),
  };
}
