import { expect, type Locator } from '@playwright/test';

import type { TestServer } from '../../support/server';
import type { Phone } from './phone';

/** Adds members who never sign in, named "Member 1" and so on. */
export const seedMembersWithTags = (server: TestServer, groupId: string, size: number) =>
  server.database.query(
    `with new_users as (
       insert into users (email, user_code, display_name, interest_tags)
       select gen_random_uuid(), gen_random_uuid(), 'Member ' || n, '{taxi}' from generate_series(1, $2::int) n
       returning id
     ), counted as (update conversations set member_count = member_count + $2 where id = $1)
     insert into memberships (conversation_id, user_id) select $1, id from new_users`,
    [groupId, size],
  );

export const getButton = (scope: Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const getSheet = ({ page }: Phone, name: string) =>
  page.getByRole('dialog', { name, exact: true });

/** Lists recycle their rows, so the order on screen is not the order in the page. */
export const getLabelsInScreenOrder = (rows: Locator) =>
  rows.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.getAttribute('aria-label')),
  );

/** Clicks `target` twice with no render in between. */
export async function doubleTap(target: Locator) {
  await expect(target).toBeEnabled();
  await target.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

/** Navigates from Talk to the Members screen of its group, and returns that screen. */
export async function openMembers({ button, screen }: Phone) {
  await button('Open chat').click();
  await getButton(screen('Chat'), /, Members$/).click();
  return screen('Members');
}
