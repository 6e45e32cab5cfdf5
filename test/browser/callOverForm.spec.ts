import { createAcceptedContact } from '../support/people';
import { expect, signIn, test } from './support';

test('answering from a changed form opens Talk, and Back returns to the typed text', async ({
  server,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const { conversationId } = await createAcceptedContact(ann, bo);
  const { page, button, openTab } = await createTestClient(bo);
  await openTab('Settings');
  await button(/^Edit profile/).click();
  await page.getByLabel('Display name').fill('Bo Unsaved');

  await ann.api.startQuickCall(conversationId);
  await button('Answer').click();
  await expect(button(/^Hold to talk/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button('Back').click();
  await expect(page.getByLabel('Display name')).toHaveValue('Bo Unsaved');
});
