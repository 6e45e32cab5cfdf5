import { MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createCrew } from '../support/memory/world';

test('opening the app after a tunnel does not wait for the try that went into it', async () => {
  const { ben, north, pass, say } = await createCrew();
  ben.lock();
  ben.link.silence();
  say(north, 'X');
  await pass(5 * MINUTE);
  const tries = ben.link.dialledAt.length;
  while (ben.link.dialledAt.length === tries) await pass(SECOND);

  ben.link.restore();
  ben.unlock();
  await pass(2 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('an app opened just before the end of a long tunnel is back within seconds of it', async () => {
  const { ben, north, pass, say } = await createCrew();
  ben.lock();
  ben.link.cut();
  say(north, 'X');
  await pass(5 * MINUTE);
  ben.unlock();
  await pass(SECOND);
  ben.link.restore();
  await pass(3 * SECOND);
  expect(ben.speaker.heard()).toEqual(['X']);
});

test('a link that drops every few seconds doubles and reorders nothing, either way', async () => {
  const { ana, ben, north, south, pass } = await createCrew();
  const said = Array.from({ length: 12 }, (_, index) => `clip ${index}`);
  for (const { link } of [ana, ben]) link.latencyMs = () => 150;
  for (const [index, words] of said.entries()) {
    await ana.talk(index % 2 ? north : south, words, index % 3 ? 600 : 5 * SECOND);
    await pass(70 * index);
    for (const phone of [ana, ben]) phone.link.cut();
    for (const phone of [ana, ben]) await phone.reconnect();
  }
  await pass(MINUTE);
  expect(ben.speaker.heard()).toEqual(said);
});

test('a clip begun as the network returns does not overtake those made in the tunnel', async () => {
  const { ana, ben, north, pass } = await createCrew();
  ana.link.cut();
  await ana.talk(north, 'long', 20 * SECOND);
  await ana.talk(north, 'short');
  ana.link.bytesPerMs = 10;
  await ana.reconnect();
  await ana.talk(north, 'out');
  await pass(MINUTE);
  expect(ben.speaker.heard()).toEqual(['long', 'short', 'out']);
});

test('a clip that failed only because its ack was lost clears itself, unrepeated', async () => {
  const { ana, ben, north, pass } = await createCrew();
  ana.link.copiesOf = () => [];
  await ana.talk(north, 'over');
  ana.link.cut();
  await pass(11 * MINUTE);
  expect(ana.radio.outbox.state.getState().items[0].failure).not.toBeNull();

  ana.link.copiesOf = () => [0];
  await ana.reconnect();
  expect([ana.radio.outbox.state.getState().items, ben.speaker.heard()]).toEqual([[], ['over']]);
});

test('two phones of one person talk at once, and each clip is heard once, by the others only', async () => {
  const { ana, ben, north, pass, phoneOf } = await createCrew();
  const phones = { phone: ana, tablet: await phoneOf('Ana') };
  for (const [words, { microphone, radio }] of Object.entries(phones)) {
    microphone.words = words;
    radio.hold.press(north);
  }
  await pass(SECOND);
  ana.link.cut();
  Object.values(phones).forEach(({ radio }) => radio.hold.release());
  await pass();
  await ana.reconnect();
  await pass(5 * SECOND);

  expect(ben.speaker.heard()).toEqual(['tablet', 'phone']);
  expect(Object.values(phones).flatMap(({ speaker }) => speaker.stretches)).toEqual([]);
});

test('a group muted on the other phone during a tunnel stays silent after it', async () => {
  const { ben, finish, north, south, pass, phoneOf, say } = await createCrew();
  const tablet = await phoneOf('Ben');
  ben.link.cut();
  say(north, 'chatter');
  say(south, 'wanted');
  await finish(tablet.radio.memberships.setMuted(north, true));
  await ben.reconnect();
  await pass(5 * SECOND);
  expect(ben.speaker.stretches.map(({ words }) => words)).toEqual(['wanted']);
});

test.each([
  ['is removed', ({ server, north, ben }) => server.expel(north, ben.id)],
  ['blocks the talker', ({ server, ben, cy }) => server.setBlocked(ben.id, [cy])],
])('a replay ends when the listener %s', async (_, change) => {
  const crew = await createCrew();
  const { ben, north, pass, say } = crew;
  say(north, 'X', 3 * SECOND);
  await pass(4 * SECOND);
  ben.radio.playback.replayLast();
  await pass();
  expect(ben.speaker.sounding()).toEqual(['X']);
  change(crew);
  await pass();
  expect(ben.speaker.sounding()).toEqual([]);
});
