import { createTestGroup, expect, signIn, test as base } from './support';
import { getCentre, startTouch, waitUntilStable } from './support/touchInput';

const FIRST_TONE = { hertz: 700, ms: 1000 };
const LAST_TONE = { hertz: 1300, ms: 1000 };

const test = base.extend({
  async pair({ server, createTestClient }, provide) {
    const [ann, bo] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Bo')]);
    await createTestGroup(ann, [bo]);
    const [talker, listener] = await Promise.all([
      createTestClient(ann, { hasTouch: true }),
      createTestClient(bo),
    ]);
    await provide({ talker, listener });
  },
});

test('a second finger that taps the button does not end the hold', async ({
  pair: { talker, listener },
}) => {
  const devtools = await talker.context.newCDPSession(talker.page);
  const dispatchTouch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await waitUntilStable(talker.talkButton);
  const first = { id: 1, ...(await getCentre(talker.talkButton)) };
  const second = { ...first, id: 2, x: first.x + 40 };

  await dispatchTouch('touchStart', [first]);
  await talker.waitUntilRecording();
  await talker.playInputTones(FIRST_TONE);
  await dispatchTouch('touchStart', [first, second]);
  await dispatchTouch('touchEnd', [second]);
  await talker.playInputTones(LAST_TONE);
  await dispatchTouch('touchEnd', []);

  await listener.expectPlayedTones(FIRST_TONE, LAST_TONE);
});

for (const [screen, buttonName] of [['Talk'], ['Chat', 'Open chat'], ['Map talk', 'Open map']]) {
  test(`a finger that slides through Cancel in ${screen} and lifts 20 px above it sends nothing`, async ({
    pair: { talker, listener },
  }) => {
    if (buttonName) await talker.button(buttonName).click();
    const touch = await startTouch(talker.talkButton);
    await talker.waitUntilRecording();
    await talker.playInputTones(FIRST_TONE);
    const target = await talker.page.getByText('Slide here to cancel').locator('..').boundingBox();
    await touch.moveTo({ x: target.x + target.width / 2, y: target.y - 20 });
    await touch.end();

    await listener.expectPlayedTones(await talker.talk(LAST_TONE.ms, LAST_TONE.hertz));
  });
}

for (const key of ['Space', 'Enter']) {
  test(`holding ${key} records one clip, and its click starts no other`, async ({
    pair: { talker, listener },
  }) => {
    await talker.talkButton.focus();
    await talker.page.keyboard.down(key);
    await talker.waitUntilRecording();
    await talker.playInputTones(FIRST_TONE);
    await talker.page.keyboard.up(key);

    await listener.expectPlayedTones(FIRST_TONE);
    expect(await talker.isMicrophoneOn()).toBe(false);
  });
}

test('a screen reader starts a clip with one click, and sends it with another', async ({
  pair: { talker, listener },
}) => {
  await talker.talkButton.dispatchEvent('click');
  await talker.waitUntilRecording();
  await talker.playInputTones(FIRST_TONE);
  await talker.talkButton.dispatchEvent('click');

  await listener.expectPlayedTones(FIRST_TONE);
});
