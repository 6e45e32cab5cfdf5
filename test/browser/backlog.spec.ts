import { expect, createTestGroup, sendTone, signIn, test } from './support';

/** Cy's phone is on Talk, and paused. */
async function openPausedListener(server, createTestClient) {
  const [ann, cy] = await Promise.all([signIn(server, 'Ann'), signIn(server, 'Cy')]);
  const group = await createTestGroup(ann, [cy]);
  const phone = await createTestClient(cy);
  await phone.button('Pause').click();
  const sendClip = (hertz, durationMs?) => sendTone(ann, group, hertz, durationMs);
  return { phone, sendClip };
}

test('a tapped waiting clip plays first, and only once', async ({ server, createTestClient }) => {
  const { phone, sendClip } = await openPausedListener(server, createTestClient);
  const first = await sendClip(700);
  const second = await sendClip(1100);
  const third = await sendClip(1700);
  await phone.button('3 waiting').click();
  await phone
    .button(/^Play now/)
    .nth(1)
    .click();
  await phone.expectPlayedTones(second);
  await phone.button('Resume').click();
  await phone.expectPlayedTones(second, first, third);
});

test('Skip to newest plays only the newest clip', async ({ server, createTestClient }) => {
  const { phone, sendClip } = await openPausedListener(server, createTestClient);
  await sendClip(700);
  const newest = await sendClip(1100);
  await phone.button('2 waiting').click();
  await phone.button('Skip to newest').click();
  await phone.expectPlayedTones(newest);
});

test('at 2x a waiting clip keeps its pitch and takes half the time', async ({
  server,
  createTestClient,
}) => {
  const { phone, sendClip } = await openPausedListener(server, createTestClient);
  await sendClip(700, 4000);
  await phone.button('1 waiting').click();
  await phone.page.getByRole('radio', { name: '2x' }).click();
  await phone.button(/^Play now/).click();
  await expect(phone.button('Replay last')).toBeEnabled();

  // A media element can underrun on a loaded machine, which splits the tone into several spans.
  const getPlayedSeconds = () =>
    phone
      .getPlayedTones()
      .filter(({ hertz }) => hertz === 700)
      .reduce((sum, { startMs, endMs }) => sum + (endMs - startMs) / 1000, 0);
  await expect.poll(getPlayedSeconds).toBeCloseTo(2, 0);
});

test('Chat plays on through the unheard clips', async ({ server, createTestClient }) => {
  const { phone, sendClip } = await openPausedListener(server, createTestClient);
  const first = await sendClip(700, 2000);
  const second = await sendClip(1100);
  await phone.button('Open chat').click();
  await phone.button(/^Play clip from Ann, 2 seconds/).click();
  await phone.expectPlayedTones(first, second);
});
