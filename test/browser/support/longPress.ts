import { expect } from '@playwright/test';

/** Holds `target` until its sheet opens. */
export async function longPress({ page }, target) {
  await expect(target).toBeVisible();
  // A text bubble has no role, so `toBeEnabled` would not wait for its tap guard.
  await expect(target.locator('xpath=ancestor-or-self::*[@aria-disabled="true"]')).toHaveCount(0);
  await target.hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}
