import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;
/** The longest that `useRowTapGuard` disables a row. */
const MAX_TAP_GUARD_MS = 1000;
/** Allows several attempts, each of which takes seconds on a slow machine. */
const CHECK_TIMEOUT_MS = 90_000;
const CONTROL_SELECTOR = 'input, textarea, [role=button], [role=tab], [aria-checked]';

const findSmallTargets = (page: Page) =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`),
      MIN_TARGET_SIZE,
    );

async function runAxe(page: Page, colorScheme: 'light' | 'dark', runOnly?: string[]) {
  await page.emulateMedia({ colorScheme });
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ content: axe.source });
  const results = await page.evaluate(async (runOnly) => {
    // Colours that come from props follow the scheme a frame after those from classes.
    await new Promise(requestAnimationFrame);
    for (const animation of document.getAnimations())
      if (animation.effect.getTiming().iterations < Infinity) animation.finish();
    // That rule requires a row's every word in its name, even initials and "0:03" for "3 seconds".
    const rules = { 'label-content-name-mismatch': { enabled: false } };
    return (await window.axe.run({ runOnly, rules, resultTypes: ['violations'] })).violations;
  }, runOnly);
  return results.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id} (${colorScheme}): ${html}`),
  );
}

/**
 * axe skips the contrast of a disabled control, and reports a list with only disabled rows. Resolves
 * once no control is disabled, or the same number has been for longer than a tap guard lasts.
 */
const waitForTapGuards = (page: Page) =>
  // The page's timers fire in order, so the guard's fires first also on a slow machine.
  page.evaluate(async (guardMs) => {
    const pollIntervalMs = 50;
    const countDisabled = () => document.querySelectorAll('[aria-disabled=true]').length;
    let stableMs = 0;
    while (countDisabled() > 0 && stableMs < guardMs) {
      const previousCount = countDisabled();
      await new Promise((resolve) => setTimeout(resolve, pollIntervalMs));
      stableMs = countDisabled() === previousCount ? stableMs + pollIntervalMs : 0;
    }
  }, MAX_TAP_GUARD_MS);

/** Returns the page's axe violations in both color schemes, and its undersized touch targets. */
async function findAccessibilityViolations(page: Page) {
  await waitForTapGuards(page);
  return [
    ...(await runAxe(page, 'dark', ['color-contrast'])),
    ...(await runAxe(page, 'light')),
    ...(await findSmallTargets(page)),
  ];
}

/**
 * Asserts that the page has no violations once it is at rest. The check repeats because axe
 * misjudges the background of an element that moves, and Reanimated's animations are not observable.
 */
export const expectAccessible = (page: Page, message?: string) =>
  expect
    .poll(() => findAccessibilityViolations(page), { message, timeout: CHECK_TIMEOUT_MS })
    .toEqual([]);
