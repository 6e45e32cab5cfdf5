import { writeFile } from 'node:fs/promises';
import { expect, createTestGroup, sendTone, signIn, test } from './support';
import {
  pickFile,
  inspectImage,
  expectImageLoaded,
  readMediaFixture,
  padToMegabytes,
  createTwoColourImage,
} from './support/pictures';

const PORTRAIT_VIDEO = readMediaFixture('portrait-located-20s.mov', 'video/quicktime');

/** Ann has the group's Chat open. Bo needs no page to fetch what she sends. */
async function openGroupChat(server, createTestClient, options = {}) {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  const group = await createTestGroup(ann, [bo]);
  const annPhone = await createTestClient(ann, options);
  await annPhone.button('Open chat').click();
  const listMessages = async () => (await bo.api.getHistory(group.id, {})).items;

  /** Confirms the preview, and resolves with the message and its file as Bo gets them. */
  async function confirmPreview() {
    const { length } = await listMessages();
    await annPhone.button(/^Send (photo|video)$/).click();
    await expect.poll(listMessages).toHaveLength(length + 1);
    const message = (await listMessages()).at(-1);
    return { ...message, bytes: Buffer.from(await bo.api.downloadMedia(message.mediaUrl, 30_000)) };
  }

  async function attachFile(file) {
    await annPhone.button('Attach').click();
    await pickFile(annPhone, file);
  }

  return {
    annPhone,
    bo,
    group,
    listMessages,
    attachFile,
    confirmPreview,
    sendFile: (file) => attachFile(file).then(confirmPreview),
  };
}

test('acceptance check 11, media: a 70 MB video is rejected with its limit, and a 5 MB photo is shown', async ({
  server,
  createTestClient,
}) => {
  const { annPhone, listMessages, attachFile, confirmPreview } = await openGroupChat(
    server,
    createTestClient,
  );
  const hugeVideo = test.info().outputPath('holiday.mp4');
  await writeFile(hugeVideo, padToMegabytes(70, readMediaFixture('video-2s.mp4').buffer));
  const rotatedJpeg = await createTwoColourImage(2400, 1200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 4/1 0/1' } })
    .jpeg()
    .toBuffer();
  const createPhotoFile = (megabytes) => ({
    name: '100% Ötztal #2 山 🏔.JPG',
    mimeType: 'image/jpeg',
    buffer: padToMegabytes(megabytes, rotatedJpeg),
  });
  const alert = annPhone.page.getByRole('alert');

  await attachFile(hugeVideo);
  await expect(alert).toHaveText('This video is 70 MB. Videos can be up to 60 seconds and 50 MB.');
  for (const [file, reason] of [
    [
      readMediaFixture('silent-61s.mp4', 'video/mp4'),
      'is 1:01 long. Videos can be up to 60 seconds',
    ],
    [createPhotoFile(11), 'This photo is 11 MB. Photos can be up to 10 MB.'],
    [
      { ...createPhotoFile(1), buffer: Buffer.from('half a download') },
      'This photo can’t be read.',
    ],
    [readMediaFixture('silence-62s.m4a', 'video/mp4'), 'This video can’t be read.'],
    [readMediaFixture('silence-62s.m4a', 'audio/mp4'), 'couldn’t be opened as a photo or video'],
  ]) {
    await pickFile(annPhone, file);
    await expect(alert).toContainText(reason);
  }
  expect(await server.database.query('select key from slots')).toEqual([]);

  await pickFile(annPhone, createPhotoFile(5));
  expect(await inspectImage((await confirmPreview()).bytes)).toEqual({
    format: 'jpeg',
    width: 1024,
    height: 2048,
    corners: ['f00f', '00ff'],
    hasMetadata: false,
  });
  await expect(annPhone.page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expectImageLoaded(annPhone.button('Open your photo'), 1024);
  await annPhone.button('Open your photo').click();
  await expectImageLoaded(annPhone.screen('Photo'), 1024);
  expect(await listMessages()).toHaveLength(1);
});

test('a transparent PNG, a WebP and a HEIC arrive as they looked, and no larger', async ({
  server,
  createTestClient,
}) => {
  const { sendFile } = await openGroupChat(server, createTestClient);
  const sendAndInspect = async (file) => inspectImage((await sendFile(file)).bytes);
  const png = await createTwoColourImage(200, 100, '#0000').png().toBuffer();
  const webp = await createTwoColourImage(200, 100).webp().toBuffer();

  expect(
    await sendAndInspect({ name: 'logo.png', mimeType: 'image/png', buffer: png }),
  ).toMatchObject({
    width: 200,
    corners: ['f00f', expect.stringMatching(/0$/)],
  });
  expect(
    await sendAndInspect({ name: 'a.webp', mimeType: 'image/webp', buffer: webp }),
  ).toMatchObject({
    width: 200,
    corners: ['f00f', '00ff'],
  });
  expect(await sendAndInspect(readMediaFixture('photo.heic', 'image/heic'))).toMatchObject({
    format: 'jpeg',
    width: 96,
  });
});

test('a portrait MOV arrives upright with no location, and clips wait while it plays', async ({
  server,
  createTestClient,
}) => {
  const { annPhone, bo, group, sendFile } = await openGroupChat(server, createTestClient);
  const video = await sendFile(PORTRAIT_VIDEO);
  expect(video).toMatchObject({ width: 90, height: 160 });
  expect([PORTRAIT_VIDEO.buffer, video.bytes].map((bytes) => bytes.includes('+47.07'))).toEqual([
    true,
    false,
  ]);

  const bubble = annPhone.button('Play your video, 20 seconds');
  await expect(annPhone.page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expectImageLoaded(bubble, 90);
  await bubble.click();
  const player = annPhone.screen('Video').locator('video');
  await expect(player).toHaveJSProperty('paused', false);
  await expect(player).toHaveJSProperty('videoHeight', 160);
  await player.evaluate((element) => (element.loop = true));

  const tone = await sendTone(bo, group, 1100);
  await player.evaluate((element) => (element.currentTime = 10));
  await expect.poll(() => player.evaluate((element) => element.currentTime)).toBeGreaterThan(11);
  expect(annPhone.getPlayedTones()).toEqual([]);
  await annPhone.button('Back').click();
  await annPhone.expectPlayedTones(tone);
});

test('an interrupted upload stays in sending, survives a restart and arrives once', async ({
  server,
  link,
  createTestClient,
}) => {
  const { annPhone, listMessages, attachFile } = await openGroupChat(server, createTestClient, {
    via: link,
  });
  const network = await annPhone.context.newCDPSession(annPhone.page);
  const limitUploadTo = (uploadThroughput) =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await attachFile(PORTRAIT_VIDEO);
  await limitUploadTo(3000);
  await annPhone.button('Send video').click();
  await expect(annPhone.page.getByText(/^Uploading [1-9]\d?%$/)).toBeVisible();

  link.cut();
  await expect(annPhone.page.getByText('Waiting to upload')).toBeVisible();
  await limitUploadTo(-1);
  await annPhone.page.reload();
  await annPhone.button('Open chat').click();
  await expect(annPhone.page.getByRole('img', { name: 'Sending' })).toBeVisible();
  expect(await listMessages()).toEqual([]);

  link.restore();
  await annPhone.dispatchOnlineEvent();
  await expect(annPhone.page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(annPhone.button(/^Play your video/)).toHaveCount(1);
  expect(await listMessages()).toMatchObject([{ kind: 'video' }]);
});

test('expired signed URLs are renewed, for a poster and for its video', async ({
  server,
  createTestClient,
}) => {
  const { annPhone, sendFile } = await openGroupChat(server, createTestClient);
  await sendFile(PORTRAIT_VIDEO);
  // Expires the signed URLs of the newest page. A renewal has a query, so it does not match.
  await annPhone.page.route('**/messages', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/expires=\d+/g, 'expires=1');
    await route.fulfill({ response, body });
  });
  const expiredUrls = new Set();
  annPhone.page.on(
    'request',
    (request) => request.url().includes('expires=1&') && expiredUrls.add(request.url()),
  );
  await annPhone.button('Back').click();
  await annPhone.button('Open chat').click();

  await expect.poll(() => expiredUrls.size).toBe(1);
  await expectImageLoaded(annPhone.button(/^Play your video/), 90);
  await annPhone.button(/^Play your video/).click();
  await expect(annPhone.screen('Video').locator('video')).toHaveJSProperty('paused', false);
  expect(expiredUrls.size).toBe(2);
});

test('the camera takes a photo and films a video', async ({ server, createTestClient }) => {
  const { annPhone, confirmPreview } = await openGroupChat(server, createTestClient, {
    permissions: ['microphone', 'camera'],
  });
  async function openCamera() {
    await annPhone.button('Attach').click();
    await annPhone.button('Use the camera').click();
    await expect(annPhone.page.locator('video')).toHaveJSProperty('readyState', 4);
  }

  await openCamera();
  await annPhone.button('Take photo').click();
  expect(await confirmPreview()).toMatchObject({ kind: 'photo', width: 640, height: 480 });

  await openCamera();
  await annPhone.page.getByRole('radio', { name: 'Video' }).click();
  await annPhone.button('Start filming').click();
  await expect(annPhone.page.getByRole('timer')).not.toHaveText(/^0:0[01]/);
  await annPhone.button('Stop filming').click();
  expect(await confirmPreview()).toMatchObject({ kind: 'video', width: 640, height: 480 });
});

test('a profile photo is added at setup, then changed, then removed', async ({
  server,
  createTestClient,
}) => {
  const ann = await signIn(server);
  const annPhone = await createTestClient(ann);
  const profileRow = annPhone.button('Edit profile, Ann');
  const createSquareImage = async (edge) => ({
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await createTwoColourImage(edge, edge).jpeg().toBuffer(),
  });

  await annPhone.page.getByRole('textbox', { name: 'Display name' }).fill('Ann');
  for (const edge of [100, 200]) {
    await annPhone.button(/profile photo$/).click();
    await pickFile(annPhone, await createSquareImage(edge));
    await expectImageLoaded(annPhone.button('Change profile photo'), edge);
    await annPhone.button('Save').click();
    await annPhone.openTab('Settings');
    await expectImageLoaded(profileRow, edge);
    await profileRow.click();
  }

  await annPhone.button('Change profile photo').click();
  await annPhone.button('Remove photo').click();
  await annPhone.button('Save').click();
  await expect(profileRow).toBeVisible();
  await expect(profileRow.locator('img')).toHaveCount(0);
  expect((await ann.request('GET', '/me')).body.avatarUrl).toBeNull();
});
