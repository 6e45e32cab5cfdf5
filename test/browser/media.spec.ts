import { writeFile } from 'node:fs/promises';
import { expect, createTestGroup, sendTone, signIn, test } from './support';
import {
  choose,
  describePicture,
  expectDrawn,
  fixture,
  paddedTo,
  twoHalves,
} from './support/pictures';

const PORTRAIT_VIDEO = fixture('portrait-located-20s.mov', 'video/quicktime');

/** Ann has the group's Chat open. Bo needs no page to fetch what she sends. */
async function inChat(server, createTestClient, options = {}) {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const group = await createTestGroup(ann, [bo]);
  const anns = await createTestClient(ann, options);
  await anns.button('Open chat').click();
  const history = async () => (await bo.api.history(group.id, {})).items;

  /** Confirms the preview, and resolves with the message and its file as Bo gets them. */
  async function confirm() {
    const { length } = await history();
    await anns.button(/^Send (photo|video)$/).click();
    await expect.poll(history).toHaveLength(length + 1);
    const message = (await history()).at(-1);
    return { ...message, bytes: Buffer.from(await bo.api.download(message.mediaUrl, 30_000)) };
  }

  async function attach(file) {
    await anns.button('Attach').click();
    await choose(anns, file);
  }

  return { anns, bo, group, history, attach, confirm, send: (file) => attach(file).then(confirm) };
}

test('acceptance check 11, media: a 70 MB video is refused with its limit, and a 5 MB photo is shown', async ({
  server,
  createTestClient,
}) => {
  const { anns, history, attach, confirm } = await inChat(server, createTestClient);
  const hugeVideo = test.info().outputPath('holiday.mp4');
  await writeFile(hugeVideo, paddedTo(70, fixture('video-2s.mp4').buffer));
  const sideways = await twoHalves(2400, 1200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 4/1 0/1' } })
    .jpeg()
    .toBuffer();
  const photoOf = (megabytes) => ({
    name: '100% Ötztal #2 山 🏔.JPG',
    mimeType: 'image/jpeg',
    buffer: paddedTo(megabytes, sideways),
  });
  const refusal = anns.page.getByRole('alert');

  await attach(hugeVideo);
  await expect(refusal).toHaveText(
    'This video is 70 MB. Videos can be up to 60 seconds and 50 MB.',
  );
  for (const [file, reason] of [
    [fixture('silent-61s.mp4', 'video/mp4'), 'is 1:01 long. Videos can be up to 60 seconds'],
    [photoOf(11), 'This photo is 11 MB. Photos can be up to 10 MB.'],
    [{ ...photoOf(1), buffer: Buffer.from('half a download') }, 'This photo can’t be read.'],
    [fixture('silence-62s.m4a', 'video/mp4'), 'This video can’t be read.'],
    [fixture('silence-62s.m4a', 'audio/mp4'), 'couldn’t be opened as a photo or video'],
  ]) {
    await choose(anns, file);
    await expect(refusal).toContainText(reason);
  }
  expect(await server.database.query('select key from slots')).toEqual([]);

  await choose(anns, photoOf(5));
  expect(await describePicture((await confirm()).bytes)).toEqual({
    format: 'jpeg',
    width: 1024,
    height: 2048,
    corners: ['f00f', '00ff'],
    hasMetadata: false,
  });
  await expect(anns.page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expectDrawn(anns.button('Open your photo'), 1024);
  await anns.button('Open your photo').click();
  await expectDrawn(anns.screen('Photo'), 1024);
  expect(await history()).toHaveLength(1);
});

test('a see-through PNG, a WebP and a HEIC arrive as they looked, and no larger', async ({
  server,
  createTestClient,
}) => {
  const { send } = await inChat(server, createTestClient);
  const arrived = async (file) => describePicture((await send(file)).bytes);
  const png = await twoHalves(200, 100, '#0000').png().toBuffer();
  const webp = await twoHalves(200, 100).webp().toBuffer();

  expect(await arrived({ name: 'logo.png', mimeType: 'image/png', buffer: png })).toMatchObject({
    width: 200,
    corners: ['f00f', expect.stringMatching(/0$/)],
  });
  expect(await arrived({ name: 'a.webp', mimeType: 'image/webp', buffer: webp })).toMatchObject({
    width: 200,
    corners: ['f00f', '00ff'],
  });
  expect(await arrived(fixture('photo.heic', 'image/heic'))).toMatchObject({
    format: 'jpeg',
    width: 96,
  });
});

test('a portrait MOV arrives upright with no location, and clips wait while it plays', async ({
  server,
  createTestClient,
}) => {
  const { anns, bo, group, send } = await inChat(server, createTestClient);
  const video = await send(PORTRAIT_VIDEO);
  expect(video).toMatchObject({ width: 90, height: 160 });
  expect([PORTRAIT_VIDEO.buffer, video.bytes].map((bytes) => bytes.includes('+47.07'))).toEqual([
    true,
    false,
  ]);

  const bubble = anns.button('Play your video, 20 seconds');
  await expect(anns.page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expectDrawn(bubble, 90);
  await bubble.click();
  const player = anns.screen('Video').locator('video');
  await expect(player).toHaveJSProperty('paused', false);
  await expect(player).toHaveJSProperty('videoHeight', 160);
  await player.evaluate((element) => (element.loop = true));

  const note = await sendTone(bo, group, 1100);
  await player.evaluate((element) => (element.currentTime = 10));
  await expect.poll(() => player.evaluate((element) => element.currentTime)).toBeGreaterThan(11);
  expect(anns.getPlayedTones()).toEqual([]);
  await anns.button('Back').click();
  await anns.expectPlayedTones(note);
});

test('an interrupted upload stays in sending, outlasts a restart and arrives once', async ({
  server,
  link,
  createTestClient,
}) => {
  const { anns, history, attach } = await inChat(server, createTestClient, { via: link });
  const network = await anns.context.newCDPSession(anns.page);
  const limitUploadTo = (uploadThroughput) =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await attach(PORTRAIT_VIDEO);
  await limitUploadTo(3000);
  await anns.button('Send video').click();
  await expect(anns.page.getByText(/^Uploading [1-9]\d?%$/)).toBeVisible();

  link.cut();
  await expect(anns.page.getByText('Waiting to upload')).toBeVisible();
  await limitUploadTo(-1);
  await anns.page.reload();
  await anns.button('Open chat').click();
  await expect(anns.page.getByRole('img', { name: 'Sending' })).toBeVisible();
  expect(await history()).toEqual([]);

  link.restore();
  await anns.noticeNetwork();
  await expect(anns.page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(anns.button(/^Play your video/)).toHaveCount(1);
  expect(await history()).toMatchObject([{ kind: 'video' }]);
});

test('links that have expired are renewed, for a poster and for its video', async ({
  server,
  createTestClient,
}) => {
  const { anns, send } = await inChat(server, createTestClient);
  await send(PORTRAIT_VIDEO);
  // The newest page now comes as if it had been read long ago. A renewal asks with a query.
  await anns.page.route('**/messages', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/expires=\d+/g, 'expires=1');
    await route.fulfill({ response, body });
  });
  const refused = new Set();
  anns.page.on(
    'request',
    (asked) => asked.url().includes('expires=1&') && refused.add(asked.url()),
  );
  await anns.button('Back').click();
  await anns.button('Open chat').click();

  await expect.poll(() => refused.size).toBe(1);
  await expectDrawn(anns.button(/^Play your video/), 90);
  await anns.button(/^Play your video/).click();
  await expect(anns.screen('Video').locator('video')).toHaveJSProperty('paused', false);
  expect(refused.size).toBe(2);
});

test('the camera takes a photo and films a video', async ({ server, createTestClient }) => {
  const { anns, confirm } = await inChat(server, createTestClient, {
    permissions: ['microphone', 'camera'],
  });
  async function openCamera() {
    await anns.button('Attach').click();
    await anns.button('Use the camera').click();
    await expect(anns.page.locator('video')).toHaveJSProperty('readyState', 4);
  }

  await openCamera();
  await anns.button('Take photo').click();
  expect(await confirm()).toMatchObject({ kind: 'photo', width: 640, height: 480 });

  await openCamera();
  await anns.page.getByRole('radio', { name: 'Video' }).click();
  await anns.button('Start filming').click();
  await expect(anns.page.getByRole('timer')).not.toHaveText(/^0:0[01]/);
  await anns.button('Stop filming').click();
  expect(await confirm()).toMatchObject({ kind: 'video', width: 640, height: 480 });
});

test('a profile photo is added at setup, then changed, then removed', async ({
  server,
  createTestClient,
}) => {
  const ann = await signIn(server);
  const anns = await createTestClient(ann);
  const profileRow = anns.button('Edit profile, Ann');
  const squareOf = async (edge) => ({
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await twoHalves(edge, edge).jpeg().toBuffer(),
  });

  await anns.page.getByRole('textbox', { name: 'Display name' }).fill('Ann');
  for (const edge of [100, 200]) {
    await anns.button(/profile photo$/).click();
    await choose(anns, await squareOf(edge));
    await expectDrawn(anns.button('Change profile photo'), edge);
    await anns.button('Save').click();
    await anns.openTab('Settings');
    await expectDrawn(profileRow, edge);
    await profileRow.click();
  }

  await anns.button('Change profile photo').click();
  await anns.button('Remove photo').click();
  await anns.button('Save').click();
  await expect(profileRow).toBeVisible();
  await expect(profileRow.locator('img')).toHaveCount(0);
  expect((await ann.request('GET', '/me')).body.avatarUrl).toBeNull();
});
