import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { createServerTransport, systemClock, NetworkError, type Transport } from '@farhail/core';
import { CLIP } from '@farhail/protocol';
import { startLinkProxy, type LinkShape } from '../support/linkProxy';
import { toServedClip } from '../support/m4a';
import { createFakePhone, type PhoneOptions } from '../support/memory/phone';
import type { signIn, TestPerson } from '../support/people';

const TONE = await toServedClip(
  readFileSync(new URL('../fixtures/audio/tone-700hz-1s.m4a', import.meta.url)),
);
const LABEL_BYTES = 64;
// Playback is short, since no test here decodes the audio.
const PLAYBACK_DURATION_MS = 20;

/** An M4A file whose last audio bytes are replaced by `words`, which the server's remux preserves. */
export function createLabelledClip(words: string) {
  const label = Buffer.from(words.padEnd(LABEL_BYTES));
  return new Uint8Array(Buffer.concat([TONE.subarray(0, -LABEL_BYTES), label], TONE.length));
}

export function decode(bytes: Uint8Array) {
  const words = Buffer.from(bytes.subarray(-LABEL_BYTES)).toString().trimEnd();
  return Buffer.compare(bytes, createLabelledClip(words))
    ? null
    : { words, durationMs: PLAYBACK_DURATION_MS };
}

export async function waitUntil(isDone: () => unknown) {
  while (!isDone()) await sleep(2);
}

/** Returns the real client on a fake device, signed in to `server` through its own link proxy. */
export async function createLiveClient(
  server: Parameters<typeof signIn>[0],
  { email }: TestPerson,
  {
    shape,
    deviceOverrides,
  }: { shape?: LinkShape; deviceOverrides?: PhoneOptions['deviceOverrides'] } = {},
) {
  const link = await startLinkProxy(server.url, shape);
  const serverTransport = createServerTransport(link.url);
  const traffic = {
    connectAttemptCount: 0,
    requests: [] as string[],
    /** Server events by name, and requests by path, to drop. */
    lost: new Set<string>(),
    corruptsNextChunk: false,
  };
  const transport: Transport = {
    ...serverTransport,
    request(call) {
      traffic.requests.push(call.path);
      return traffic.lost.has(call.path)
        ? Promise.reject(new NetworkError())
        : serverTransport.request(call);
    },
    openSocket(token, handlers) {
      traffic.connectAttemptCount++;
      const socket = serverTransport.openSocket(token, {
        ...handlers,
        onEvent: (name, ...args) => traffic.lost.has(name) || handlers.onEvent(name, ...args),
      });
      return {
        ...socket,
        emit(name, ...args) {
          if (name === 'piece' && traffic.corruptsNextChunk) {
            traffic.corruptsNextChunk = false;
            args[0].bytes.reverse();
          }
          socket.emit(name, ...args);
        },
      };
    },
  };
  const phone = createFakePhone({
    clock: systemClock,
    transport,
    encode: createLabelledClip,
    decode,
    deviceOverrides,
  });
  await phone.launch();
  await phone.client.requestCode(email);
  await phone.client.signIn(email, server.getSignInCode(email)!);
  await waitUntil(() => phone.session.queue.state.getState().hasSynced);

  return Object.assign(phone, {
    link,
    traffic,
    getOutboxItems: () => phone.session.outbox.state.getState().items,

    /** Resolves once the clip is stored. */
    async talk(conversationId: string, words: string, duringRecording = async () => {}) {
      const { pushToTalk } = phone.session;
      phone.microphone.words = words;
      pushToTalk.press(conversationId);
      // The minimum length counts from the start of the recording.
      await waitUntil(() => pushToTalk.state.getState().phase !== 'opening');
      await sleep(CLIP.minMs + 50);
      await duringRecording();
      pushToTalk.release();
      await pushToTalk.interruptRecording();
    },

    shutDown() {
      phone.kill();
      return link.close();
    },
  });
}
