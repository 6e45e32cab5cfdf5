import { parseBuffer } from 'music-metadata';
import { expect, createTestGroup, signIn, test as base } from './support';
import { centreOf, fingerOn, waitUntilStable } from './support/touchInput';
import { expectToast } from './support/transientText';

const test = base.extend({
  async pair({ server, createTestClient }, provide) {
    const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
    const group = await createTestGroup(ann, [bo]);
    const [talker, listener] = await Promise.all([
      createTestClient(ann, { hasTouch: true }),
      createTestClient(bo),
    ]);
    const clips = async () =>
      (await bo.api.history(group.id, {})).items.filter(({ kind }) => kind === 'voice');
    await provide({ bo, group, talker, listener, clips });
  },
});

test('acceptance check 5, too-short press: 0.3 s sends nothing and shows the hint', async ({
  pair: { talker, listener, clips },
}) => {
  const { page } = talker;
  await talker.talkButton.hover();
  // The page's clock waits at 0.3 s for the release, which a busy machine may deliver late.
  await page.evaluate(() => {
    const { now } = Date;
    const once = { capture: true, once: true };
    const stopAt = (limit) => (Date.now = () => Math.min(now(), limit));
    addEventListener('pointerdown', () => stopAt(now() + 300), once);
    addEventListener('pointerup', () => setTimeout(() => (Date.now = now)), once);
  });
  await expectToast(page, 'Hold to talk', () => talker.talkButton.click({ delay: 300 }));

  await listener.expectPlayedTones(await talker.talk());
  expect(await clips()).toHaveLength(1);
});

test('a clip is stored as mono AAC at 48 kHz and about 64 kbit/s, with its waveform', async ({
  pair: { bo, talker, listener, clips },
}) => {
  await listener.expectPlayedTones(await talker.talk(3000));

  const [{ mediaUrl, levels }] = await clips();
  const { format } = await parseBuffer(await bo.api.download(mediaUrl, 30_000));
  expect(format).toMatchObject({ codec: 'MPEG-4/AAC', numberOfChannels: 1, sampleRate: 48_000 });
  // The silence around the tone takes next to no bits, however long a busy machine makes it.
  const bits = format.bitrate * format.duration;
  expect(bits / 3).toBeGreaterThan(56_000);
  expect(format.bitrate).toBeLessThan(72_000);
  // The tone is 13.5 dB under full scale, and the bars span 50 dB.
  expect(Math.max(...levels)).toBe(73);
});

test('a tone in the last 200 ms before release is heard whole, ahead of the next clip', async ({
  pair: { talker, listener },
}) => {
  const notes = [
    { hertz: 700, ms: 1000 },
    { hertz: 1900, ms: 200 },
  ];
  await talker.press();
  await talker.hum(...notes);
  await talker.release();
  await listener.expectPlayedTones(...notes, await talker.talk(600, 1300));
});

for (const screen of ['Talk', 'Chat']) {
  test(`a finger that drifts 60 px past the button's edge in ${screen} makes one whole clip`, async ({
    pair: { bo, group, talker, listener, clips },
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
    const notes = [
      { hertz: 700, ms: 600 },
      { hertz: 1300, ms: 1000 },
    ];

    const finger = await fingerOn(talker.talkButton);
    await talker.untilGoAhead();
    await talker.hum(notes[0]);
    await finger.slideTo({ x: button.x, y: button.y - 60 });
    await talker.hum(notes[1]);
    await finger.lift();

    await listener.expectPlayedTones(...notes);
    expect(await clips()).toHaveLength(1);
  });
}

test('a clip that is slid onto Cancel reaches nobody', async ({
  pair: { talker, listener, clips },
}) => {
  const finger = await fingerOn(talker.talkButton);
  await talker.untilGoAhead();
  await talker.hum({ hertz: 1300, ms: 1200 });
  await finger.slideTo(await centreOf(talker.page.getByText('Slide here to cancel')));
  await expect(talker.page.getByText('Release to cancel')).toBeVisible();
  await finger.lift();

  await listener.expectPlayedTones(await talker.talk());
  expect(await clips()).toHaveLength(1);
});

test('a touch that the system cancels sends what was said, and ends the hold for everyone', async ({
  pair: { talker, listener, clips },
}) => {
  const note = { hertz: 700, ms: 2000 };
  const indicator = listener.screen('Talk').getByText('Talking', { exact: true });
  const finger = await fingerOn(talker.talkButton);
  await expect(indicator).toBeVisible();
  expect(await talker.isMicrophoneOn()).toBe(true);
  // A hold that is cut has no run-on, so a breath of silence follows the tone.
  await talker.hum(note, { hertz: 0, ms: 100 });
  await finger.cancel();

  await listener.expectPlayedTones(note);
  expect(await talker.isMicrophoneOn()).toBe(false);
  await expect(indicator).toBeHidden();
  expect(await clips()).toHaveLength(1);
});

test('acceptance check 12, permission denied: the button is disabled, and its link opens the system settings', async ({
  server,
  createTestClient,
}) => {
  const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
  await createTestGroup(ann, [bo]);
  const [anns, bos] = await Promise.all([
    createTestClient(ann, { permissions: [] }),
    createTestClient(bo),
  ]);
  await expect(anns.talkButton).toBeDisabled();

  await anns.button('Open settings').click();
  await expect(anns.page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
  await anns.context.grantPermissions(['microphone']);
  await anns.button('Back to Farhail').click();

  await expect(anns.talkButton).toBeEnabled();
  await bos.expectPlayedTones(await anns.talk());
});
