import { CALL_RING_MS, MINUTE, SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

async function createCallFixture() {
  const fixture = await createGroupFixture();
  const { ben, cy, south, server, time, advanceTime } = fixture;
  const expiresAt = new Date(time.now() + CALL_RING_MS).toISOString();
  const call = { id: server.createId(), conversationId: south, caller: { id: cy }, expiresAt };
  async function emitCallState(state) {
    server.createEmitter(ben.id)('call', { ...call, state });
    await advanceTime(SECOND);
  }
  return {
    ...fixture,
    emitCallState,
    getIncomingCalls: () => ben.session.calls.state.getState().incoming,
  };
}

test('a locked phone rings repeatedly, and stops at the call’s expiry even offline', async () => {
  const { ben, south, emitCallState, advanceTime, getIncomingCalls } = await createCallFixture();
  ben.lock();
  await emitCallState('ringing');
  ben.link.cut();
  await advanceTime(10 * SECOND);
  expect(ben.tones).toEqual(Array(2).fill({ kind: 'call', conversationId: south }));
  await advanceTime(CALL_RING_MS);
  ben.tones.length = 0;
  await advanceTime(MINUTE);
  expect([getIncomingCalls(), ben.tones]).toEqual([[], []]);
});

test('a call does not ring during a recording', async () => {
  const { ben, north, emitCallState, advanceTime } = await createCallFixture();
  ben.session.pushToTalk.press(north);
  await emitCallState('ringing');
  await advanceTime(SECOND);
  ben.session.pushToTalk.release();
  while (ben.microphone.isOn) {
    expect(ben.tones).toEqual([]);
    await advanceTime(10);
  }
  await advanceTime(SECOND);
  expect(ben.tones).toHaveLength(1);
});

test('a call whose end event precedes its start event never rings', async () => {
  const { ben, emitCallState, getIncomingCalls } = await createCallFixture();
  await emitCallState('missed');
  await emitCallState('ringing');
  expect([getIncomingCalls(), ben.tones]).toEqual([[], []]);
});

test('a call answered on another phone stops ringing here, and keeps the selected conversation', async () => {
  const { ben, north, emitCallState, getIncomingCalls } = await createCallFixture();
  await emitCallState('ringing');
  expect(getIncomingCalls()).toHaveLength(1);
  await emitCallState('answered');
  expect(getIncomingCalls()).toEqual([]);
  expect(ben.session.settings.state.getState().tunedTo).toBe(north);
});
