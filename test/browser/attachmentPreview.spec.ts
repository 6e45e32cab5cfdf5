import { createAcceptedContact } from '../support/people';
import { createTestGroup, expect, signIn, test as base } from './support';
import { pickFile, readMediaFixture, createTwoColourImage } from './support/pictures';
import { getButton, getSheet } from './support/social';
import { tapOutsideSheet } from './support/strayTaps';
import { expectToast } from './support/transientText';

const test = base.extend({
  ann: async ({ server }, provide) => provide(await signIn(server, 'Ann')),

  /** Ann's phone, with the Attach menu of a group's Chat open. */
  async phone({ ann, createTestClient }, provide) {
    await createTestGroup(ann);
    const phone = await createTestClient(ann, { permissions: ['microphone', 'camera'] });
    await phone.button('Open chat').click();
    await phone.button('Attach').click();
    await provide(phone);
  },
});

async function startRecording({ page, button }) {
  await button('Use the camera').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await page.getByRole('radio', { name: 'Video' }).click();
  await button('Start filming').click();
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[01]/);
}

async function recordVideo(phone) {
  await startRecording(phone);
  await phone.button('Stop filming').click();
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

  await getButton(getSheet(phone, 'Send this video?'), 'Cancel').click();
  await getButton(getSheet(phone, 'Discard this video?'), 'Cancel').click();

  await expectVideoCanBeSent(phone);
});

test('Discard drops a recording', async ({ phone }) => {
  await recordVideo(phone);

  await getButton(getSheet(phone, 'Send this video?'), 'Cancel').click();
  await phone.button('Discard').click();

  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

for (const [control, closeCamera] of [
  ['Close', ({ button }) => button('Close the camera').click()],
  ['Escape', ({ page }) => page.keyboard.press('Escape')],
]) {
  test(`a running recording survives ${control} unless Discard is confirmed`, async ({ phone }) => {
    await startRecording(phone);

    await closeCamera(phone);
    await getButton(getSheet(phone, 'Discard this video?'), 'Cancel').click();

    await phone.button('Stop filming').click();
    await expectVideoCanBeSent(phone);
  });
}

for (const [state, startCapture] of [
  ['running', startRecording],
  ['previewed', (phone) => recordVideo(phone).then(() => phone.button('Send video').waitFor())],
]) {
  test(`Back returns from an answered call to a ${state} recording`, async ({
    server,
    ann,
    phone,
  }) => {
    const bo = await signIn(server, 'Bo');
    const { conversationId } = await createAcceptedContact(ann, bo);
    await startCapture(phone);

    await bo.api.startQuickCall(conversationId);
    await phone.button('Answer').click();
    await getButton(phone.screen('Talk'), 'Back').click();

    await expectVideoCanBeSent(phone);
  });
}

test('the preview opens fully when the photo is picked while the menu is closing', async ({
  phone,
}) => {
  await phone.page.evaluate(
    (bytes) => {
      const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }));
      window.farhailPhone.services.media.library.pick = async () => {
        await new Promise((resolve) => setTimeout(resolve, 50));
        return { kind: 'photo', uri, source: 'library' };
      };
    },
    [...(await createTwoColourImage(200, 100).jpeg().toBuffer())],
  );

  await phone.button(/^Choose a photo/).click();

  await expect(phone.button('Send photo')).toBeEnabled();
  await expect(phone.button('Cancel')).toBeInViewport({ ratio: 1 });
});

const createImageFile = async (format) => ({
  name: `wave.${format}`,
  mimeType: `image/${format}`,
  buffer: await createTwoColourImage(200, 100).toFormat(format).toBuffer(),
});

for (const [format, notice] of [
  ['gif', 'A GIF becomes a still picture.'],
  ['webp', 'If this picture is animated, it becomes a still.'],
]) {
  test(`the preview of a .${format} file says that it becomes a still`, async ({ phone }) => {
    await pickFile(phone, await createImageFile(format));

    await expect(getSheet(phone, 'Send this photo?')).toContainText(notice);
  });
}

test('picking a GIF as a profile photo says that it becomes a still', async ({
  server,
  createTestClient,
}) => {
  const phone = await createTestClient(await signIn(server));
  await phone.button('Add profile photo').click();
  const gif = await createImageFile('gif');

  await expectToast(phone.page, 'A GIF becomes a still picture.', () => pickFile(phone, gif));
});

for (const { name, fixtureName, kind } of [
  { name: 'IMG_1.HEIC', fixtureName: 'photo.heic', kind: 'photo' },
  { name: 'IMG_2.MOV', fixtureName: 'silent-2s.mov', kind: 'video' },
]) {
  test(`${name} opens as a ${kind} when the browser does not know its type`, async ({ phone }) => {
    await pickFile(phone, { ...readMediaFixture(fixtureName, 'application/octet-stream'), name });

    await expect(phone.button(`Send ${kind}`)).toBeVisible();
  });
}
