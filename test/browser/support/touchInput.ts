import type { Locator } from '@playwright/test';

const MOVE_STEP_COUNT = 8;

interface Point {
  x: number;
  y: number;
}

export async function getCentre(target: Locator): Promise<Point> {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Resolves once `target` is visible and has the same box in two consecutive frames. */
export const waitUntilStable = (target: Locator) => target.scrollIntoViewIfNeeded();

/** Starts a touch on `target`. Unlike a mouse, a real touch can scroll a list or be cancelled. */
export async function startTouch(target: Locator) {
  const page = target.page();
  const devtools = await page.context().newCDPSession(page);
  const dispatchTouch = (type: string, ...touchPoints: Point[]) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await waitUntilStable(target);
  let position = await getCentre(target);
  await dispatchTouch('touchStart', position);

  return {
    async moveTo(destination: Point) {
      for (let remainingSteps = MOVE_STEP_COUNT; remainingSteps > 0; remainingSteps--) {
        position = {
          x: position.x + (destination.x - position.x) / remainingSteps,
          y: position.y + (destination.y - position.y) / remainingSteps,
        };
        await dispatchTouch('touchMove', position);
      }
    },
    end: () => dispatchTouch('touchEnd'),
    cancel: () => dispatchTouch('touchCancel'),
  };
}
