import { CALL_RING_MS, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

async function calledByCy() {
  const fixture = await createGroupFixture();
  const { ben, cy, south, server, time, advanceTime } = fixture;
  const expiresAt = new Date(time.now() + CALL_RING_MS).toISOString();
  const call = { id: server.newId(), conversationId: south, caller: { id: cy }, expiresAt };
  async function tell(state) {
    server.to(ben.id)('call', { ...call, state });
    await advanceTime(SECOND);
  }
  return { ...fixture, tell, incoming: () => ben.session.calls.state.getState().incoming };
}

test('a locked phone rings again and again, and stops by itself if the network goes', async () => {
  const { ben, south, tell, advanceTime, incoming } = await calledByCy();
  ben.lock();
  await tell('ringing');
  ben.link.cut();
  await advanceTime(10 * SECOND);
  expect(ben.tones).toEqual(Array(2).fill({ kind: 'call', conversationId: south }));
  await advanceTime(CALL_RING_MS);
  ben.tones.length = 0;
  await advanceTime(MINUTE);
  expect([incoming(), ben.tones]).toEqual([[], []]);
});

test('a call does not ring into a clip', async () => {
  const { ben, north, tell, advanceTime } = await calledByCy();
  ben.session.pushToTalk.press(north);
  await tell('ringing');
  await advanceTime(SECOND);
  ben.session.pushToTalk.release();
  while (ben.microphone.isOn) {
    expect(ben.tones).toEqual([]);
    await advanceTime(10);
  }
  await advanceTime(SECOND);
  expect(ben.tones).toHaveLength(1);
});

test('a call whose end overtook its start never rings', async () => {
  const { ben, tell, incoming } = await calledByCy();
  await tell('missed');
  await tell('ringing');
  expect([incoming(), ben.tones]).toEqual([[], []]);
});

test('a call answered on another phone stops ringing here, and retunes nothing', async () => {
  const { ben, north, tell, incoming } = await calledByCy();
  await tell('ringing');
  expect(incoming()).toHaveLength(1);
  await tell('answered');
  expect(incoming()).toEqual([]);
  expect(ben.session.settings.state.getState().tunedTo).toBe(north);
});
