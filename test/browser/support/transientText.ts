import { expect, type Page } from '@playwright/test';

/**
 * Runs `action`, and asserts that an element matching `selector` then shows `text`, however briefly.
 * The page records this itself, because polling from a slow test process can miss it.
 * Resolves with the result of `action`.
 */
export async function expectTransientText<Result>(
  page: Page,
  { selector, text }: { selector: string; text: string },
  action: () => Promise<Result>,
) {
  const record = await page.evaluateHandle(
    ({ selector, text }) => {
      const record = { wasShown: false };
      const observer = new MutationObserver(() => {
        const elements = [...document.querySelectorAll<HTMLElement>(selector)];
        record.wasShown = elements.some(
          (element) => element.checkVisibility() && element.innerText.includes(text),
        );
        if (record.wasShown) observer.disconnect();
      });
      const options = { subtree: true, childList: true, characterData: true, attributes: true };
      observer.observe(document.body, options);
      return record;
    },
    { selector, text },
  );
  const result = await action();
  await expect
    .poll(() => record.jsonValue(), { message: `"${text}" in ${selector}` })
    .toEqual({ wasShown: true });
  return result;
}

export const expectToast = (page: Page, text: string, action: () => Promise<unknown>) =>
  expectTransientText(page, { selector: '[role=status]', text }, action);
