import { CALL_RING_MS, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createCrew } from '../../../test/support/memory/world';

async function calledByCy() {
  const crew = await createCrew();
  const { ben, cy, south, server, time, pass } = crew;
  const expiresAt = new Date(time.now() + CALL_RING_MS).toISOString();
  const call = { id: server.newId(), conversationId: south, caller: { id: cy }, expiresAt };
  async function tell(state) {
    server.to(ben.id)('call', { ...call, state });
    await pass(SECOND);
  }
  return { ...crew, tell, incoming: () => ben.radio.calls.state.getState().incoming };
}

test('a locked phone rings again and again, and stops by itself if the network goes', async () => {
  const { ben, south, tell, pass, incoming } = await calledByCy();
  ben.lock();
  await tell('ringing');
  ben.link.cut();
  await pass(10 * SECOND);
  expect(ben.tones).toEqual(Array(2).fill({ kind: 'call', conversationId: south }));
  await pass(CALL_RING_MS);
  ben.tones.length = 0;
  await pass(MINUTE);
  expect([incoming(), ben.tones]).toEqual([[], []]);
});

test('a call does not ring into a clip', async () => {
  const { ben, north, tell, pass } = await calledByCy();
  ben.radio.hold.press(north);
  await tell('ringing');
  await pass(SECOND);
  ben.radio.hold.release();
  while (ben.microphone.isOn) {
    expect(ben.tones).toEqual([]);
    await pass(10);
  }
  await pass(SECOND);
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
  expect(ben.radio.settings.state.getState().tunedTo).toBe(north);
});
