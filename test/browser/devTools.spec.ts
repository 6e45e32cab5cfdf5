import { startDevServer } from '../../dev/server/devServer';
import { test as base } from './support';
import { createPhoneControls } from './support/phone';
import { getWebUrl } from './support/webApp';

const WIDE = { viewport: { width: 1280, height: 720 } };

const test = base.extend({
  async server({ serverStorage }, provide) {
    const server = await startDevServer({
      databaseUrl: serverStorage.database.url,
      mediaDir: serverStorage.mediaDir,
      host: '127.0.0.1',
      port: 0,
      allowedOrigins: [getWebUrl()],
      print() {},
    });
    await provide(server);
    await server.close();
  },
});

test('a test login opens on Echo, who plays a clip back', async ({ createTestClient }) => {
  const phone = await createTestClient();
  await phone.button('Test login Marta').click();
  await phone.expectPlayedTones(await phone.talk());
});

test('a new account finds its code beside the phone, and Echo one click away', async ({
  createTestClient,
}) => {
  const phone = await createTestClient(null, WIDE);
  const { page, button } = phone;
  await page.getByLabel('Email address').fill('new@example.com');
  await button('Send code').click();
  await page.getByLabel('Code', { exact: true }).fill(await page.getByText(/^\d{6}$/).innerText());
  await button('Sign in').click();
  await page.getByLabel('Display name').fill('Nia');
  await button('Save').click();

  await button('Tune to Echo').click();
  await phone.expectPlayedTones(await phone.talk());
});

test('a second tab is a second person, also after a reload, whose clips wait for sound to be turned on', async ({
  createTestClient,
}) => {
  const marta = await createTestClient(null, WIDE);
  await marta.button('Test login Marta').click();
  await marta.openTab('Conversations');
  await marta.button(/^Ridge Ramblers/).click();
  const link = marta.page.getByRole('link', { name: 'Open Ravi in a new tab' });

  const ravi = await createPhoneControls(await marta.context.newPage());
  await ravi.page.goto(await link.evaluate(({ href }) => href));
  await ravi.waitUntilSynced();
  // A locator or `evaluate` would count as a user gesture, so the page reports via the console.
  await ravi.page.addInitScript(() =>
    setInterval(() => {
      if (document.body?.innerText.includes('Tap to turn on sound')) console.debug('offered');
    }, 100),
  );
  await ravi.page.reload();

  const tone = await marta.talk();
  await ravi.page.waitForEvent('console', (line) => line.text() === 'offered');
  await ravi.expectPlayedTones();
  await ravi.page.mouse.click(1, 1);
  await ravi.expectPlayedTones(tone);
});
