import { NO_LIMITS, startTestServer } from '../support/server';
import { createTestGroup, expect, sendTone, signIn, test } from './support';
import { getWebUrl } from './support/webApp';

test.use({
  async server({ serverStorage }, provide) {
    const server = await startTestServer({
      serverStorage,
      allowedOrigins: [getWebUrl()],
      limits: NO_LIMITS,
    });
    await provide(server);
    await server.close();
  },
});

async function seedGroup(server) {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const group = await createTestGroup(ann, [bo]);
  const sender = await ann.connect();
  async function sendTexts(...bodies: string[]) {
    for (const body of bodies) await sender.sendText(group.id, body);
  }
  return { ann, bo, group, sendTexts };
}

/** Waits until the conversation list and the stored page both contain `text`. */
const waitUntilStored = ({ page }, text: string) =>
  page.waitForFunction(
    (text) => Object.values(localStorage).filter((value) => value.includes(text)).length === 2,
    text,
  );

test('after an offline restart, Chat shows the received messages and marks the gap', async ({
  server,
  link,
  createTestClient,
}) => {
  const { bo, sendTexts } = await seedGroup(server);
  const phone = await createTestClient(bo, { via: link });
  await sendTexts('Text 1', 'Text 2');
  await waitUntilStored(phone, 'Text 2');
  link.cut();
  await sendTexts('Text 3', 'Text 4');
  link.restore();
  await phone.dispatchOnlineEvent();
  await waitUntilStored(phone, 'Text 4');

  link.cut();
  await phone.page.reload();
  await phone.button(/^Open chat/).click();
  const chat = phone.screen('Chat');
  for (const text of ['Text 1', 'Text 2', 'Messages in between load when', 'Text 4'])
    await expect(chat.getByText(text)).toBeVisible();
});

test('the skipped-clips alert opens Chat at the first skipped clip, 240 messages back', async ({
  server,
  link,
  createTestClient,
}) => {
  test.slow();
  const { ann, bo, group, sendTexts } = await seedGroup(server);
  const phone = await createTestClient(bo, { via: link });
  await phone.button('Pause').click();
  link.cut();
  await sendTexts(...Array(30).fill('Earlier'));
  for (let index = 1; index <= 60; index++) {
    await sendTone(ann, group, 500);
    await sendTexts(`After clip ${index}`, 'Second', 'Third');
  }
  link.restore();
  await phone.dispatchOnlineEvent();

  await phone.button(/10 older clips skipped/).click();
  await expect(phone.screen('Chat').getByText('After clip 1', { exact: true })).toBeInViewport();
});
