import { createTestGroup, expect, signIn, test } from './support';

test('Share opens the share sheet with the contact code', async ({ server, createTestClient }) => {
  const ann = await signIn(server, 'Ann');
  const { userCode } = await ann.api.getAccount();
  const { page, openTab, button } = await createTestClient(ann);

  await openTab('Contacts');
  await button('Share your code').click();
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(userCode);
});

for (const [tab, firstRowName] of [
  ['Conversations', /^Group 12/],
  ['Settings', /^Edit profile/],
]) {
  test(`a second tap on the ${tab} tab scrolls to the top`, async ({
    server,
    createTestClient,
  }) => {
    const ann = await signIn(server, 'Ann');
    for (let index = 1; index <= 12; index++)
      await createTestGroup(ann, [], { name: `Group ${index}` });
    const { page, openTab, screen } = await createTestClient(ann, {
      viewport: { width: 320, height: 568 },
    });
    const firstRow = screen(tab).getByRole('button', { name: firstRowName });

    await openTab(tab);
    await firstRow.hover();
    await page.mouse.wheel(0, 300);
    await expect(firstRow).not.toBeInViewport();

    await openTab(tab);
    await expect(firstRow).toBeInViewport();
  });
}
