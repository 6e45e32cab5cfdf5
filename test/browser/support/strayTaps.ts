import type { Locator } from '@playwright/test';
import { restoreDefaultHitTests } from './hitTesting';

export const waitUntilTappable = (target: Locator) => target.click({ trial: true });

/**
 * A double tap at its worst timing: taps `target`, then taps the same point as soon as another
 * control is there. It runs in the page, so that a slow machine does not widen the gap.
 * Resolves with the label of what the second tap hit.
 */
export async function tapTwice(target: Locator) {
  await target.page().evaluate(restoreDefaultHitTests);
  await waitUntilTappable(target);
  return target.evaluate(async (element: HTMLElement) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const getElementAtPoint = () => document.elementFromPoint(x + width / 2, y + height / 2);
    const getLabelAtPoint = () => getElementAtPoint().closest('[aria-label]')?.ariaLabel;
    const firstLabel = getLabelAtPoint();
    element.click();
    while (getLabelAtPoint() === firstLabel) await new Promise((resolve) => setTimeout(resolve));
    const secondLabel = getLabelAtPoint();
    getElementAtPoint().dispatchEvent(new MouseEvent('click', { bubbles: true }));
    return secondLabel;
  });
}

/** Taps the header, once the sheet that contains `sheetButton` takes taps. */
export async function tapOutsideSheet(sheetButton: Locator) {
  await waitUntilTappable(sheetButton);
  await sheetButton.page().mouse.click(195, 30);
}
