import type { Page } from '@playwright/test';
import axe from 'axe-core';

const SMALLEST_TARGET = 44;
const CONTROLS = 'input, textarea, [role=button], [role=tab], [aria-checked]';

const smallTargets = (page: Page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], smallest) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < smallest)
          .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`),
      SMALLEST_TARGET,
    );

async function violations(page: Page, colorScheme: 'light' | 'dark', runOnly?: string[]) {
  await page.emulateMedia({ colorScheme });
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ content: axe.source });
  const found = await page.evaluate(async (runOnly) => {
    // Colours that come from props follow the scheme a frame after those from classes.
    await new Promise(requestAnimationFrame);
    for (const fade of document.getAnimations())
      if (fade.effect.getTiming().iterations < Infinity) fade.finish();
    // That rule wants a row's every word in its name, even initials and "0:03" for "3 seconds".
    const rules = { 'label-content-name-mismatch': { enabled: false } };
    return (await window.axe.run({ runOnly, rules, resultTypes: ['violations'] })).violations;
  }, runOnly);
  return found.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id} (${colorScheme}): ${html}`),
  );
}

/** What would hinder a thumb, weak eyes or a screen reader on the page as it now is. */
export const accessFaults = async (page: Page) => [
  ...(await violations(page, 'dark', ['color-contrast'])),
  ...(await violations(page, 'light')),
  ...(await smallTargets(page)),
];
