import { MINUTE } from '@farhail/protocol';
import { createPosition } from '../support/memory/locator';
import { expect, createTestGroup, signIn, test as base } from './support';
import { getCentre, startTouch } from './support/touchInput';

const createGeolocation = (metres) => ({
  latitude: createPosition(metres).lat,
  longitude: createPosition(0).lng,
});
const GEOLOCATION_OPTIONS = {
  permissions: ['microphone', 'geolocation'],
  geolocation: createGeolocation(0),
};

const test = base.extend({
  async fixture({ server }, provide) {
    const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
    const { id } = await createTestGroup(ann, [bo]);

    /** Adds a member who shares a location through the API. */
    async function addSharingMember(name, metresNorth, fixOverrides = {}) {
      const { api } = await signIn(server, name);
      await api.joinGroup(id);
      await api.startShare(id, { minutes: 60 });
      await api.updateSharedLocation(id, { ...createPosition(metresNorth), ...fixOverrides });
    }
    await provide({ ann, bo, id, addSharingMember });
  },
});

const getShareSwitch = ({ page }) => page.getByRole('switch', { name: 'Share my location' });
const getMap = ({ page }) => page.getByRole('region', { name: 'Map', exact: true });

test('acceptance check 10, map talk: B sees A’s pin and talks from the map, and the pin expires', async ({
  fixture: { ann, bo, id },
  server,
  createTestClient,
}) => {
  const [annPhone, boPhone] = await Promise.all([
    createTestClient(ann, GEOLOCATION_OPTIONS),
    createTestClient(bo),
  ]);
  await Promise.all([annPhone, boPhone].map((phone) => phone.button('Open map').click()));
  await expect(getMap(boPhone)).toContainText('Nobody is sharing');

  await getShareSwitch(annPhone).click();
  await expect(annPhone.page.getByRole('dialog')).toContainText('Anyone can join Fleet North');
  expect((await bo.api.listShares(id)).items).toEqual([]);
  await annPhone.button('Share for 15 min').click();
  await expect(boPhone.button('Ann')).toBeInViewport();
  await expect(getShareSwitch(annPhone)).toBeChecked();
  await expect(annPhone.page.getByRole('img', { name: 'You are here' })).toBeInViewport();

  await annPhone.expectPlayedTones(await boPhone.talk(2000));

  await server.database.query(`update shares set expires_at = expires_at - interval '15 minutes'`);
  await expect(boPhone.button('Ann')).toBeHidden();
  await expect(getMap(boPhone)).toContainText('Nobody is sharing');
  await expect(getShareSwitch(annPhone)).not.toBeChecked();
});

test('a share goes on after a restart, and Talk shows it until Stop', async ({
  fixture: { ann, id },
  createTestClient,
}) => {
  const listShares = async () => (await ann.api.listShares(id)).items;
  const annPhone = await createTestClient(ann, GEOLOCATION_OPTIONS);
  await annPhone.button('Open map').click();
  await annPhone.page.getByRole('radio', { name: '8 h' }).click();
  await getShareSwitch(annPhone).click();
  await annPhone.button('Share for 8 h').click();
  await expect.poll(listShares).toMatchObject([{ lat: createPosition(0).lat }]);
  expect(Date.parse((await listShares())[0].expiresAt)).toBeGreaterThan(Date.now() + 470 * MINUTE);

  await annPhone.context.setGeolocation(createGeolocation(500));
  await annPhone.page.reload();
  await expect.poll(listShares).toMatchObject([{ lat: createPosition(500).lat }]);
  await expect(annPhone.screen('Talk')).toContainText('Sharing your location');
  await annPhone.button('Stop sharing').click();
  await expect.poll(listShares).toEqual([]);
  await expect(annPhone.screen('Talk')).not.toContainText('Sharing your location');
});

test('with location denied the map says why, and shows a 10-minute-old fix grey with its age', async ({
  fixture: { ann, addSharingMember },
  createTestClient,
}) => {
  const annPhone = await createTestClient(ann);
  await annPhone.button('Open map').click();
  await expect(annPhone.screen('Map talk')).toContainText('Location is blocked');
  await expect(getShareSwitch(annPhone)).not.toBeChecked();

  await addSharingMember('Cy', 0, { ageMs: 10.1 * MINUTE });
  const pin = annPhone.button('Cy, last seen 10 minutes ago');
  await expect(pin.locator('> div')).toHaveCSS('background-color', 'rgb(226, 232, 240)');
  await expect(getMap(annPhone)).toContainText('10 min ago');

  await annPhone.button('Open settings').click();
  await expect(annPhone.page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});

test('a pin with 3 km accuracy is shown as rough', async ({
  fixture: { ann, addSharingMember },
  createTestClient,
}) => {
  await addSharingMember('Cy', 0, { accuracyM: 3000 });
  const annPhone = await createTestClient(ann);
  await annPhone.button('Open map').click();
  await expect(getMap(annPhone)).toContainText('±3 km');
  await annPhone.button(/^Cy, Rough position/).click();
  await expect(annPhone.page.getByRole('dialog')).toContainText('Rough position, within 3 km');
});

test('the plain map opens clusters, lists people at one spot, pans, pinches and fits everyone', async ({
  fixture: { ann, addSharingMember },
  createTestClient,
}) => {
  await Promise.all([
    addSharingMember('Cy', 0),
    addSharingMember('Di', 0),
    addSharingMember('Ed', 300),
    addSharingMember('Flo', 90_000),
  ]);
  const annPhone = await createTestClient(ann, { hasTouch: true });
  const { page, button } = annPhone;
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
  const measurePinGap = async () =>
    (await getCentre(button('3 people'))).y - (await getCentre(button('Flo'))).y;
  const fittedGap = await measurePinGap();
  await button('Zoom out').click();
  await expect.poll(measurePinGap).toBeCloseTo(fittedGap / 2, 0);

  const { x, y } = await getCentre(button('Flo'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 120, y, { steps: 12 });
  await page.mouse.up();
  await expect.poll(async () => (await getCentre(button('Flo'))).x).toBeLessThan(x - 80);
  await expect(page.getByRole('dialog')).toBeHidden();

  const devtools = await annPhone.context.newCDPSession(page);
  const mapCentre = await getCentre(getMap(annPhone));
  for (let spread = 60; spread <= 130; spread += 10) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: spread === 60 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: mapCentre.x + side * spread,
        y: mapCentre.y,
      })),
    });
  }
  await expect.poll(measurePinGap).toBeGreaterThan(fittedGap * 0.65);
});

test('a hold that drifts over the map and back makes one whole clip and leaves the map where it was', async ({
  fixture: { ann, bo, addSharingMember },
  createTestClient,
}) => {
  await addSharingMember('Cy', 0);
  const [annPhone, boPhone] = await Promise.all([
    createTestClient(ann, { hasTouch: true }),
    createTestClient(bo),
  ]);
  await annPhone.button('Open map').click();
  // This notice resizes the map, which then animates to its only pin.
  await expect(annPhone.screen('Map talk')).toContainText('Location is blocked');
  const pin = await getCentre(getMap(annPhone));
  await expect.poll(() => getCentre(annPhone.button('Cy'))).toEqual(pin);
  const tones = [
    { hertz: 700, ms: 600 },
    { hertz: 1300, ms: 1000 },
  ];

  const buttonCentre = await getCentre(annPhone.talkButton);
  const touch = await startTouch(annPhone.talkButton);
  await annPhone.waitUntilRecording();
  await annPhone.playInputTones(tones[0]);
  await touch.moveTo(pin);
  await annPhone.playInputTones(tones[1]);
  expect(await getCentre(annPhone.button('Cy'))).toEqual(pin);
  // The pin is above Cancel, so lifting there would discard the clip.
  await touch.moveTo(buttonCentre);
  await touch.end();

  await boPhone.expectPlayedTones(...tones);
});

test('a location sent from Chat opens the map at that place, and starts no share', async ({
  fixture: { ann, bo, addSharingMember },
  createTestClient,
}) => {
  await addSharingMember('Cy', 90_000);
  const [annPhone, boPhone] = await Promise.all([
    createTestClient(ann, GEOLOCATION_OPTIONS),
    createTestClient(bo),
  ]);
  await Promise.all([annPhone, boPhone].map((phone) => phone.button('Open chat').click()));
  await annPhone.button('Attach').click();
  await annPhone.button(/^Send my location/).click();
  await annPhone.button('Send location').click();

  await expect(boPhone.button('Location from Ann')).toContainText('47.0000° N, 11.0000° E');
  await boPhone.button('Location from Ann').click();
  await expect(getMap(boPhone)).toContainText('1 person sharing');
  // This notice resizes the map.
  await expect(boPhone.screen('Map talk')).toContainText('Location is blocked');
  const marker = getMap(boPhone).getByRole('img', { name: 'Location from Ann' });
  await expect.poll(() => getCentre(marker)).toEqual(await getCentre(getMap(boPhone)));
});
