import { MINUTE } from '@farhail/protocol';
import { placeAt } from '../support/memory/locator';
import { expect, createTestGroup, signIn, test as base } from './support';
import { centreOf, fingerOn } from './support/touchInput';

const geolocationAt = (metres) => ({ latitude: placeAt(metres).lat, longitude: placeAt(0).lng });
const LOCATED = { permissions: ['microphone', 'geolocation'], geolocation: geolocationAt(0) };

const test = base.extend({
  async fixture({ server }, provide) {
    const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
    const { id } = await createTestGroup(ann, [bo]);

    /** One more member, who shares and needs no phone. */
    async function sharer(name, metresNorth, fixOverrides = {}) {
      const { api } = await signIn(server, name);
      await api.join(id);
      await api.startShare(id, { minutes: 60 });
      await api.updateSharedLocation(id, { ...placeAt(metresNorth), ...fixOverrides });
    }
    await provide({ ann, bo, id, sharer });
  },
});

const shareSwitch = ({ page }) => page.getByRole('switch', { name: 'Share my location' });
const getMap = ({ page }) => page.getByRole('region', { name: 'Map', exact: true });

test('acceptance check 10, map talk: B sees A’s pin and talks from the map, and the pin expires', async ({
  fixture: { ann, bo, id },
  server,
  createTestClient,
}) => {
  const [anns, bos] = await Promise.all([createTestClient(ann, LOCATED), createTestClient(bo)]);
  await Promise.all([anns, bos].map((phone) => phone.button('Open map').click()));
  await expect(getMap(bos)).toContainText('Nobody is sharing');

  await shareSwitch(anns).click();
  await expect(anns.page.getByRole('dialog')).toContainText('Anyone can join Fleet North');
  expect((await bo.api.shares(id)).items).toEqual([]);
  await anns.button('Share for 15 min').click();
  await expect(bos.button('Ann')).toBeInViewport();
  await expect(shareSwitch(anns)).toBeChecked();
  await expect(anns.page.getByRole('img', { name: 'You are here' })).toBeInViewport();

  await anns.expectPlayedTones(await bos.talk(2000));

  await server.database.query(`update shares set expires_at = expires_at - interval '15 minutes'`);
  await expect(bos.button('Ann')).toBeHidden();
  await expect(getMap(bos)).toContainText('Nobody is sharing');
  await expect(shareSwitch(anns)).not.toBeChecked();
});

test('a share goes on after a restart, and Talk shows it until Stop', async ({
  fixture: { ann, id },
  createTestClient,
}) => {
  const shared = async () => (await ann.api.shares(id)).items;
  const anns = await createTestClient(ann, LOCATED);
  await anns.button('Open map').click();
  await anns.page.getByRole('radio', { name: '8 h' }).click();
  await shareSwitch(anns).click();
  await anns.button('Share for 8 h').click();
  await expect.poll(shared).toMatchObject([{ lat: placeAt(0).lat }]);
  expect(Date.parse((await shared())[0].expiresAt)).toBeGreaterThan(Date.now() + 470 * MINUTE);

  await anns.context.setGeolocation(geolocationAt(500));
  await anns.page.reload();
  await expect.poll(shared).toMatchObject([{ lat: placeAt(500).lat }]);
  await expect(anns.screen('Talk')).toContainText('Sharing your location');
  await anns.button('Stop sharing').click();
  await expect.poll(shared).toEqual([]);
  await expect(anns.screen('Talk')).not.toContainText('Sharing your location');
});

test('with location denied the map says why, and shows a 10-minute-old fix grey with its age', async ({
  fixture: { ann, sharer },
  createTestClient,
}) => {
  const anns = await createTestClient(ann);
  await anns.button('Open map').click();
  await expect(anns.screen('Map talk')).toContainText('Location is blocked');
  await expect(shareSwitch(anns)).not.toBeChecked();

  await sharer('Cy', 0, { ageMs: 10.1 * MINUTE });
  const pin = anns.button('Cy, last seen 10 minutes ago');
  await expect(pin.locator('> div')).toHaveCSS('background-color', 'rgb(226, 232, 240)');
  await expect(getMap(anns)).toContainText('10 min ago');

  await anns.button('Open settings').click();
  await expect(anns.page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});

test('a pin with 3 km accuracy is shown as rough', async ({
  fixture: { ann, sharer },
  createTestClient,
}) => {
  await sharer('Cy', 0, { accuracyM: 3000 });
  const anns = await createTestClient(ann);
  await anns.button('Open map').click();
  await expect(getMap(anns)).toContainText('±3 km');
  await anns.button(/^Cy, Rough position/).click();
  await expect(anns.page.getByRole('dialog')).toContainText('Rough position, within 3 km');
});

test('the plain map opens clusters, lists people at one spot, pans, pinches and fits everyone', async ({
  fixture: { ann, sharer },
  createTestClient,
}) => {
  await Promise.all([sharer('Cy', 0), sharer('Di', 0), sharer('Ed', 300), sharer('Flo', 90_000)]);
  const anns = await createTestClient(ann, { hasTouch: true });
  const { page, button } = anns;
  await button('Open map').click();
  await button('3 people').tap();
  await expect(button('Ed')).toBeInViewport();
  await button('2 people').tap();
  for (const name of ['Cy', 'Di']) await expect(page.getByRole('dialog')).toContainText(name);
  await page.keyboard.press('Escape');

  await button('Show everyone').click();
  // Flo enters the viewport during the animation, and `hover` then waits for its end.
  await expect(button('Flo')).toBeInViewport();
  await button('3 people').hover();
  const gap = async () =>
    (await centreOf(button('3 people'))).y - (await centreOf(button('Flo'))).y;
  const fitted = await gap();
  await button('Zoom out').click();
  await expect.poll(gap).toBeCloseTo(fitted / 2, 0);

  const { x, y } = await centreOf(button('Flo'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 120, y, { steps: 12 });
  await page.mouse.up();
  await expect.poll(async () => (await centreOf(button('Flo'))).x).toBeLessThan(x - 80);
  await expect(page.getByRole('dialog')).toBeHidden();

  const devtools = await anns.context.newCDPSession(page);
  const middle = await centreOf(getMap(anns));
  for (let spread = 60; spread <= 130; spread += 10) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: spread === 60 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({ id, x: middle.x + side * spread, y: middle.y })),
    });
  }
  await expect.poll(gap).toBeGreaterThan(fitted * 0.65);
});

test('a hold that drifts over the map and back makes one whole clip and leaves the map where it was', async ({
  fixture: { ann, bo, sharer },
  createTestClient,
}) => {
  await sharer('Cy', 0);
  const [anns, bos] = await Promise.all([
    createTestClient(ann, { hasTouch: true }),
    createTestClient(bo),
  ]);
  await anns.button('Open map').click();
  // This notice resizes the map, which then animates to its only pin.
  await expect(anns.screen('Map talk')).toContainText('Location is blocked');
  const pin = await centreOf(getMap(anns));
  await expect.poll(() => centreOf(anns.button('Cy'))).toEqual(pin);
  const notes = [
    { hertz: 700, ms: 600 },
    { hertz: 1300, ms: 1000 },
  ];

  const buttonCentre = await centreOf(anns.talkButton);
  const finger = await fingerOn(anns.talkButton);
  await anns.untilGoAhead();
  await anns.hum(notes[0]);
  await finger.slideTo(pin);
  await anns.hum(notes[1]);
  expect(await centreOf(anns.button('Cy'))).toEqual(pin);
  // The pin is above Cancel, so lifting there would discard the clip.
  await finger.slideTo(buttonCentre);
  await finger.lift();

  await bos.expectPlayedTones(...notes);
});

test('a location sent from Chat opens the map at that place, and starts no share', async ({
  fixture: { ann, bo, sharer },
  createTestClient,
}) => {
  await sharer('Cy', 90_000);
  const [anns, bos] = await Promise.all([createTestClient(ann, LOCATED), createTestClient(bo)]);
  await Promise.all([anns, bos].map((phone) => phone.button('Open chat').click()));
  await anns.button('Attach').click();
  await anns.button(/^Send my location/).click();
  await anns.button('Send location').click();

  await expect(bos.button('Location from Ann')).toContainText('47.0000° N, 11.0000° E');
  await bos.button('Location from Ann').click();
  await expect(getMap(bos)).toContainText('1 person sharing');
  // This notice resizes the map.
  await expect(bos.screen('Map talk')).toContainText('Location is blocked');
  const marker = getMap(bos).getByRole('img', { name: 'Location from Ann' });
  await expect.poll(() => centreOf(marker)).toEqual(await centreOf(getMap(bos)));
});
