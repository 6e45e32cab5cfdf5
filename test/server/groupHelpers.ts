import { readdirSync, readFileSync } from 'node:fs';
import { CLIP } from '@farhail/protocol';
import { toServedClip } from '../support/m4a';
import { createTestGroup, signIn } from '../support/people';

export const readFixture = (path: string) =>
  readFileSync(new URL(`../fixtures/${path}`, import.meta.url));

export const SHORT_CLIP = await toServedClip(readFixture('audio/tone-700hz-1s.m4a'));
/** About 26 KB, so two fit a new listener's window. */
export const SPEECH = await toServedClip(readFixture('audio/speech-3s.m4a'));

/** Pads `mp4` to `size` with a `free` box. */
export function padMp4(mp4: Buffer, size: number) {
  const file = Buffer.concat([mp4], size);
  file.writeUInt32BE(size - mp4.length, mp4.length);
  file.write('free', mp4.length + 4);
  return file;
}

/** Connects `person`, and returns their API and socket helpers in one object. */
export async function connectUser(person) {
  const phone = await person.connect();
  const createUploadSlot = async () =>
    (await person.api.createUploadSlot({ kind: 'voice', contentType: CLIP.contentType })).mediaKey;
  return {
    ...person,
    ...phone,
    createUploadSlot,
    seqs: () =>
      phone
        .getReceivedEvents('message')
        .map(({ seq }) => seq)
        .sort((a, b) => a - b),
    receive: ({ conversationId, seq }) =>
      phone.waitFor(
        'message',
        (entry) => entry.conversationId === conversationId && entry.seq === seq,
      ),
    /** Sends a clip as the app does: its chunks, then `send` without waiting. */
    talk: async (conversationId: string, clip = SHORT_CLIP, extra = {}) =>
      phone.send({ conversationId, ...phone.emitChunks(await createUploadSlot(), clip), ...extra }),
  };
}

/** A new public group that Ana owns, with Ben and Cy in it and all three connected. */
export async function createConnectedGroup(server) {
  const people = await Promise.all(['Ana', 'Ben', 'Cy'].map((name) => signIn(server, name)));
  const { id } = await createTestGroup(people[0], people.slice(1));
  const [ana, ben, cy] = await Promise.all(people.map(connectUser));
  return { id, ana, ben, cy };
}

export const createRange = (last: number) => Array.from({ length: last }, (_, index) => index + 1);

export const listStoredKeys = ({ serverStorage }) =>
  readdirSync(serverStorage.mediaDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);

export async function downloadMedia({ url }, link: string, headers = {}) {
  const response = await fetch(url + link, { headers });
  return {
    status: response.status,
    headers: response.headers,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

export async function getFullHistory({ api }, conversationId: string) {
  const entries = [];
  for (let after = 0; after !== null;) {
    const { items, next } = await api.getHistory(conversationId, { after, limit: 200 });
    entries.push(...items);
    after = next;
  }
  return entries;
}

/** Resolves with the error code of `attempt`, or `accepted`. */
export const getErrorCode = (attempt: Promise<unknown>) =>
  attempt.then(
    () => 'accepted',
    (error) => error.code ?? error,
  );
