import { createTestGroup, expect, signIn, test as base } from './support';
import { choose, fixture, twoHalves } from './support/pictures';
import { buttonIn, sheetOf } from './support/social';
import { tapOutsideSheet } from './support/strayTaps';

const test = base.extend({
  /** A phone with the Attach menu of a group's Chat open. */
  async phone({ server, createTestClient }, provide) {
    const ann = await signIn(server, 'Ann');
    await createTestGroup(ann);
    const phone = await createTestClient(ann, { permissions: ['microphone', 'camera'] });
    await phone.button('Open chat').click();
    await phone.button('Attach').click();
    await provide(phone);
  },
});

async function recordVideo({ page, button }) {
  await button('Use the camera').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await page.getByRole('radio', { name: 'Video' }).click();
  await button('Start filming').click();
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[01]/);
  await button('Stop filming').click();
}

async function expectVideoCanBeSent({ button }) {
  await button('Send video').click();
  await expect(button(/^Play your video/)).toBeVisible();
}

test('a recording survives a tap outside its preview', async ({ phone }) => {
  await recordVideo(phone);

  await tapOutsideSheet(phone.button('Send video'));

  await expectVideoCanBeSent(phone);
});

test('a recording survives Cancel unless Discard is confirmed', async ({ phone }) => {
  await recordVideo(phone);

  await buttonIn(sheetOf(phone, 'Send this video?'), 'Cancel').click();
  await buttonIn(sheetOf(phone, 'Discard this video?'), 'Cancel').click();

  await expectVideoCanBeSent(phone);
});

test('Discard drops a recording', async ({ phone }) => {
  await recordVideo(phone);

  await buttonIn(sheetOf(phone, 'Send this video?'), 'Cancel').click();
  await phone.button('Discard').click();

  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

test('the preview of a GIF says that it is sent as a still', async ({ phone }) => {
  const buffer = await twoHalves(200, 100).gif().toBuffer();

  await choose(phone, { name: 'wave.gif', mimeType: 'image/gif', buffer });

  await expect(sheetOf(phone, 'Send this photo?')).toContainText(
    'A GIF is sent as a still picture.',
  );
});

for (const { name, fixtureName, kind } of [
  { name: 'IMG_1.HEIC', fixtureName: 'photo.heic', kind: 'photo' },
  { name: 'IMG_2.MOV', fixtureName: 'silent-2s.mov', kind: 'video' },
]) {
  test(`${name} opens as a ${kind} when the browser does not know its type`, async ({ phone }) => {
    await choose(phone, { ...fixture(fixtureName, 'application/octet-stream'), name });

    await expect(phone.button(`Send ${kind}`)).toBeVisible();
  });
}
