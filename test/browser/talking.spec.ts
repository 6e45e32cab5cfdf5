import { parseBuffer } from 'music-metadata';
import { expect, createTestGroup, signIn, test as base } from './support';
import { getCentre, startTouch, waitUntilStable } from './support/touchInput';
import { expectToast } from './support/transientText';

const test = base.extend({
  async pair({ server, createTestClient }, provide) {
    const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
    const group = await createTestGroup(ann, [bo]);
    const [talker, listener] = await Promise.all([
      createTestClient(ann, { hasTouch: true }),
      createTestClient(bo),
    ]);
    const listClips = async () =>
      (await bo.api.getHistory(group.id, {})).items.filter(({ kind }) => kind === 'voice');
    await provide({ bo, group, talker, listener, listClips });
  },
});

test('acceptance check 5, too-short press: 0.3 s sends nothing and shows the hint', async ({
  pair: { talker, listener, listClips },
}) => {
  const { page } = talker;
  await talker.talkButton.hover();
  // The page's clock stops at 0.3 s until the release, which a busy machine may deliver late.
  await page.evaluate(() => {
    const { now } = Date;
    const once = { capture: true, once: true };
    const limitClock = (limit) => (Date.now = () => Math.min(now(), limit));
    addEventListener('pointerdown', () => limitClock(now() + 300), once);
    addEventListener('pointerup', () => setTimeout(() => (Date.now = now)), once);
  });
  await expectToast(page, 'Hold to talk', () => talker.talkButton.click({ delay: 300 }));

  await listener.expectPlayedTones(await talker.talk());
  expect(await listClips()).toHaveLength(1);
});

test('a clip is stored as mono AAC at 48 kHz and about 64 kbit/s, with its waveform', async ({
  pair: { bo, talker, listener, listClips },
}) => {
  await listener.expectPlayedTones(await talker.talk(3000));

  const [{ mediaUrl, levels }] = await listClips();
  const { format } = await parseBuffer(await bo.api.downloadMedia(mediaUrl, 30_000));
  expect(format).toMatchObject({ codec: 'MPEG-4/AAC', numberOfChannels: 1, sampleRate: 48_000 });
  // The silence around the tone takes almost no bits, however long a busy machine makes it.
  const bits = format.bitrate * format.duration;
  expect(bits / 3).toBeGreaterThan(56_000);
  expect(format.bitrate).toBeLessThan(72_000);
  // The tone is 13.5 dB under full scale, and the bars span 50 dB.
  expect(Math.max(...levels)).toBe(73);
});

test('a tone in the last 200 ms before release is heard whole, ahead of the next clip', async ({
  pair: { talker, listener },
}) => {
  const tones = [
    { hertz: 700, ms: 1000 },
    { hertz: 1900, ms: 200 },
  ];
  await talker.press();
  await talker.playInputTones(...tones);
  await talker.release();
  await listener.expectPlayedTones(...tones, await talker.talk(600, 1300));
});

for (const screen of ['Talk', 'Chat']) {
  test(`a finger that drifts 60 px past the button's edge in ${screen} makes one whole clip`, async ({
    pair: { bo, group, talker, listener, listClips },
  }) => {
    if (screen === 'Chat') {
      const socket = await bo.connect();
      for (let line = 1; line <= 30; line++) await socket.sendText(group.id, `Line ${line}`);
      socket.close();
      await talker.button('Open chat').click();
      await expect(talker.screen('Chat').getByText('Line 30')).toBeInViewport();
    }
    await waitUntilStable(talker.talkButton);
    const button = await talker.talkButton.boundingBox();
    const tones = [
      { hertz: 700, ms: 600 },
      { hertz: 1300, ms: 1000 },
    ];

    const touch = await startTouch(talker.talkButton);
    await talker.waitUntilRecording();
    await talker.playInputTones(tones[0]);
    await touch.moveTo({ x: button.x, y: button.y - 60 });
    await talker.playInputTones(tones[1]);
    await touch.end();

    await listener.expectPlayedTones(...tones);
    expect(await listClips()).toHaveLength(1);
  });
}

test('a clip that is slid onto Cancel reaches nobody', async ({
  pair: { talker, listener, listClips },
}) => {
  const touch = await startTouch(talker.talkButton);
  await talker.waitUntilRecording();
  await talker.playInputTones({ hertz: 1300, ms: 1200 });
  await touch.moveTo(await getCentre(talker.page.getByText('Slide here to cancel')));
  await expect(talker.page.getByText('Release to cancel')).toBeVisible();
  await touch.end();

  await listener.expectPlayedTones(await talker.talk());
  expect(await listClips()).toHaveLength(1);
});

test('a touch that the system cancels sends what was said, and ends the hold for everyone', async ({
  pair: { talker, listener, listClips },
}) => {
  const tone = { hertz: 700, ms: 2000 };
  const indicator = listener.screen('Talk').getByText('Talking', { exact: true });
  const touch = await startTouch(talker.talkButton);
  await expect(indicator).toBeVisible();
  expect(await talker.isMicrophoneOn()).toBe(true);
  // An interrupted recording has no post-roll, so 100 ms of silence follows the tone.
  await talker.playInputTones(tone, { hertz: 0, ms: 100 });
  await touch.cancel();

  await listener.expectPlayedTones(tone);
  expect(await talker.isMicrophoneOn()).toBe(false);
  await expect(indicator).toBeHidden();
  expect(await listClips()).toHaveLength(1);
});

test('acceptance check 12, permission denied: the button is disabled, and its link opens the system settings', async ({
  server,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  await createTestGroup(ann, [bo]);
  const [annPhone, boPhone] = await Promise.all([
    createTestClient(ann, { permissions: [] }),
    createTestClient(bo),
  ]);
  await expect(annPhone.talkButton).toBeDisabled();

  await annPhone.button('Open settings').click();
  await expect(annPhone.page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
  await annPhone.context.grantPermissions(['microphone']);
  await annPhone.button('Back to Farhail').click();

  await expect(annPhone.talkButton).toBeEnabled();
  await boPhone.expectPlayedTones(await annPhone.talk());
});
