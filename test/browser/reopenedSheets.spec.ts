import { createTestGroup, expect, signIn, test } from './support';
import { getButton, getSheet } from './support/social';

async function closeAfterError(sheet) {
  await expect(sheet.getByRole('alert')).toBeVisible();
  await getButton(sheet, 'Close').click({ position: { x: 10, y: 10 } });
  await expect(sheet).toBeHidden();
}

for (const { errorKind, code } of [
  { errorKind: 'validation', code: 'ABC' },
  { errorKind: 'network', code: '22222222' },
]) {
  test(`Add a contact reopens with its code and without its ${errorKind} error`, async ({
    server,
    createTestClient,
  }) => {
    const phone = await createTestClient(await signIn(server, 'Ann'));
    const sheet = getSheet(phone, 'Add a contact');
    await phone.openTab('Contacts');
    await phone.button('Add contact').click();
    await phone.page.route('**/contacts', (route) => route.abort());
    await sheet.getByLabel('Their code').fill(code);
    await phone.button('Send request').click();
    await closeAfterError(sheet);

    await phone.button('Add contact').click();

    await expect(sheet.getByLabel('Their code')).toHaveValue(code);
    await expect(sheet.getByRole('alert')).toBeHidden();
  });
}

test('a group’s preview reopens without its last error', async ({ server, createTestClient }) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const group = await createTestGroup(bo, [], { isPublic: true });
  const phone = await createTestClient(ann);
  const sheet = getSheet(phone, 'Fleet North');
  await phone.button('Find groups').click();
  await phone.button(/^Fleet North, /).click();
  await phone.page.route(`**/${group.id}/*`, (route) => route.abort());
  await getButton(sheet, 'Join').click();
  await closeAfterError(sheet);

  await phone.button(/^Fleet North, /).click();

  await expect(getButton(sheet, 'Join')).toBeVisible();
  await expect(sheet.getByRole('alert')).toBeHidden();
});
