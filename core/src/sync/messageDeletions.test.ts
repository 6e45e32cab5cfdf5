import { MAX_UNREAD_COUNT, MINUTE, SECOND } from '@farhail/protocol';
import { describe, expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import {
  countSyncRequests,
  delayEvents,
  dropEvents,
  getConversation,
  getCursorState,
} from '../../../test/support/memory/syncHelpers';
import { QUEUE_LIMIT } from '../listening/rules';

const SAVE_WAIT_MS = 6 * SECOND;
const getStoredText = ({ disk }) => [...disk.values.values()].join('');
const getChatMessages = ({ session }, id) => session.getTimeline(id).state.getState().messages;

async function deleteWhileOnline({ server, advanceTime }, ...messages) {
  server.deleteMessages(...messages);
  await advanceTime();
}

async function deleteWhileOffline({ server, ben }, ...messages) {
  ben.link.cut();
  server.deleteMessages(...messages);
  await ben.reconnect();
}

describe.each([
  ['by an event', deleteWhileOnline],
  ['by a sync', deleteWhileOffline],
])('a deletion that arrives %s', (_name, deleteMessages) => {
  /** Ben has heard one clip in North. */
  async function createHeardClipFixture() {
    const fixture = await createGroupFixture();
    const clip = fixture.sendClip(fixture.north, 'rude', 3 * SECOND);
    await fixture.advanceTime(SAVE_WAIT_MS);
    return { ...fixture, clip };
  }

  /** Ben has two unread texts in North, and the later one is deleted. */
  async function deleteLastText() {
    const fixture = await createGroupFixture();
    const { server, north, cy, advanceTime } = fixture;
    server.storeMessage(north, cy, { body: 'polite' });
    const text = server.storeMessage(north, cy, { body: 'rude' });
    await advanceTime(SAVE_WAIT_MS);
    await deleteMessages(fixture, text);
    return fixture;
  }

  test('stops the playing clip, and the next one plays', async () => {
    const fixture = await createGroupFixture();
    const { ben, north, sendClip, advanceTime } = fixture;
    const clip = sendClip(north, 'rude', 3 * SECOND);
    sendClip(north, 'polite');
    await advanceTime();
    await deleteMessages(fixture, clip);
    expect(ben.speaker.getPlayingClips()).toEqual(['polite']);
  });

  test('removes a waiting clip from the queue', async () => {
    const fixture = await createGroupFixture();
    const { ben, north, sendClip, advanceTime } = fixture;
    ben.session.playback.pause();
    const keptClip = sendClip(north, 'polite');
    const clip = sendClip(north, 'rude');
    await advanceTime();
    await deleteMessages(fixture, clip);
    expect(ben.session.queue.listClips()).toMatchObject([{ id: keptClip.id }]);
  });

  test('stops a replay', async () => {
    const fixture = await createHeardClipFixture();
    fixture.ben.session.playback.replayLast();
    await fixture.advanceTime();
    await deleteMessages(fixture, fixture.clip);
    expect(fixture.ben.speaker.getPlayingClips()).toEqual([]);
  });

  test('clears Replay last', async () => {
    const fixture = await createHeardClipFixture();
    await deleteMessages(fixture, fixture.clip);
    expect(fixture.ben.session.playback.state.getState().last).toBeNull();
  });

  test('evicts only that clip from a cache that was filled before a restart', async () => {
    const fixture = await createHeardClipFixture();
    const { ben, south, sendClip, advanceTime } = fixture;
    const clipWithSameSeq = sendClip(south, 'polite');
    await advanceTime(SAVE_WAIT_MS);
    await ben.restart();
    await deleteMessages(fixture, fixture.clip);
    expect(ben.disk.listFiles('clips')).toEqual([expect.stringContaining(clipWithSameSeq.id)]);
  });

  test('leaves a saved voice playable', async () => {
    const fixture = await createHeardClipFixture();
    const { ben, clip, advanceTime, awaitWithFakeTime } = fixture;
    const { savedVoices } = ben.session;
    await awaitWithFakeTime(savedVoices.save(clip));
    await deleteMessages(fixture, clip);
    savedVoices.play(savedVoices.state.getState().voices[0]);
    await advanceTime();
    expect(ben.speaker.getPlayingClips()).toEqual(['rude']);
  });

  test('lowers the unread count', async () => {
    const { ben, north } = await deleteLastText();
    expect(getConversation(ben, north).unreadCount).toBe(1);
  });

  test('makes the previous message the last one', async () => {
    const { ben, north } = await deleteLastText();
    expect(getConversation(ben, north).lastMessage.body).toBe('polite');
  });

  test('removes the message from Chat', async () => {
    const { ben, north } = await deleteLastText();
    expect(getChatMessages(ben, north)).toMatchObject([{ body: 'polite' }]);
  });

  test('removes the text from storage at once', async () => {
    const { ben } = await deleteLastText();
    expect(getStoredText(ben)).not.toContain('rude');
  });

  test('counts the unread messages that were past the limit', async () => {
    const fixture = await createGroupFixture();
    const { server, ben, north, cy, advanceTime } = fixture;
    const spam = Array.from({ length: MAX_UNREAD_COUNT }, () => server.storeMessage(north, cy, {}));
    server.storeMessage(north, cy, { body: 'polite' });
    await advanceTime();
    await deleteMessages(fixture, ...spam);
    expect(getConversation(ben, north).unreadCount).toBe(1);
  });

  test('clears the count of skipped clips', async () => {
    const fixture = await createGroupFixture();
    const { ben, north, sendClip, advanceTime } = fixture;
    ben.session.playback.pause();
    const [skippedClip] = Array.from({ length: QUEUE_LIMIT + 1 }, () => sendClip(north, 'spam'));
    await advanceTime();
    await deleteMessages(fixture, skippedClip);
    expect(getCursorState(ben, north).overflowed).toBe(0);
  });

  test('is not returned by a later sync', async () => {
    const { ben, advanceTime } = await deleteLastText();
    await advanceTime(SAVE_WAIT_MS);
    ben.link.cut();
    await ben.restart();
    const repeats = [];
    ben.session.sessionEvents.on('messagesDeleted', (deleted) => repeats.push(deleted));
    await ben.reconnect();
    expect(repeats).toEqual([]);
  });
});

test('a clip that arrives after its deletion never plays, and causes no sync', async () => {
  const { server, ben, north, sendClip, advanceTime } = await createGroupFixture();
  delayEvents(ben, SECOND, 'message');
  server.deleteMessages(sendClip(north, 'rude'));
  await advanceTime(SAVE_WAIT_MS);
  expect(ben.speaker.playbackSegments).toEqual([]);
  expect(ben.notices).toEqual([]);
  expect(ben.disk.listFiles('clips')).toEqual([]);
  expect(countSyncRequests(ben)).toBe(0);
});

test('a new last message that the phone already has costs no request', async () => {
  const fixture = await createGroupFixture();
  const { server, ben, north, cy, advanceTime } = fixture;
  const [, lastText] = ['polite', 'rude'].map((body) => server.storeMessage(north, cy, { body }));
  await advanceTime();
  await deleteWhileOnline(fixture, lastText);
  expect(ben.link.requests).not.toContain(`GET /conversations/${north}`);
});

test('a new last message that the phone lacks is fetched', async () => {
  const { server, north, cy, advanceTime, createTestClient } = await createGroupFixture();
  const [, lastText] = ['polite', 'rude'].map((body) => server.storeMessage(north, cy, { body }));
  const newPhone = await createTestClient('Ben');
  server.deleteMessages(lastText);
  await advanceTime(SECOND);
  expect(getConversation(newPhone, north).lastMessage.body).toBe('polite');
});

/** A new phone of Ben's, which has only the last of North's three texts. */
async function createPhoneWithoutHistory() {
  const fixture = await createGroupFixture();
  const { server, north, cy, createTestClient } = fixture;
  const [, second, third] = ['first', 'second', 'third'].map((body) =>
    server.storeMessage(north, cy, { body }),
  );
  return { ...fixture, second, third, newPhone: await createTestClient('Ben') };
}

test('simultaneous deletions share one request for the new last message', async () => {
  const { server, north, newPhone, second, third, advanceTime } = await createPhoneWithoutHistory();
  server.deleteMessages(third);
  server.deleteMessages(second);
  await advanceTime(SECOND);
  const refreshes = newPhone.link.requests.filter(
    (route) => route === `GET /conversations/${north}`,
  );
  expect(refreshes).toHaveLength(1);
});

test('a later deletion fetches the last message again', async () => {
  const { server, north, newPhone, second, third, advanceTime } = await createPhoneWithoutHistory();
  for (const text of [third, second]) {
    server.deleteMessages(text);
    await advanceTime(SECOND);
  }
  expect(getConversation(newPhone, north).lastMessage.body).toBe('first');
});

test('a lost deletion arrives with the next sync, even after a later one', async () => {
  const fixture = await createGroupFixture();
  const { server, ben, north, cy } = fixture;
  const [first, second] = ['first', 'second'].map((body) =>
    server.storeMessage(north, cy, { body }),
  );
  dropEvents(ben, 'message.deleted');
  await deleteWhileOnline(fixture, first);
  dropEvents(ben);
  await deleteWhileOnline(fixture, second);
  await ben.reconnect();
  expect(getChatMessages(ben, north)).toEqual([]);
});

test('a late deletion event does not lower the deletion revision', async () => {
  const { server, north, newPhone, second, third, advanceTime } = await createPhoneWithoutHistory();
  delayEvents(newPhone, SECOND, 'message.deleted');
  server.deleteMessages(second);
  dropEvents(newPhone);
  server.deleteMessages(third);
  server.createEmitter(newPhone.id)('resync');
  await advanceTime(2 * SECOND);
  const { deletionRevision } = server.getConversationView(north, newPhone.id);
  expect(getConversation(newPhone, north).deletionRevision).toBe(deletionRevision);
});

test('an unexpected error in the request for the last message is logged', async () => {
  const { server, newPhone, third, advanceTime } = await createPhoneWithoutHistory();
  newPhone.link.transport.request = async () => ({ status: 200, data: null });
  server.deleteMessages(third);
  await advanceTime(SECOND);
  expect(newPhone.logEntries).toMatchObject([{ message: 'Conversation could not be refreshed' }]);
});

test('a deleted own clip no longer has receipts on Talk', async () => {
  const fixture = await createGroupFixture();
  const { server, ben, north } = fixture;
  await ben.talk(north, 'oops');
  await deleteWhileOnline(fixture, ...server.listMessages(north));
  expect(ben.session.lastOwnClips.state.getState().clips).toEqual([]);
});

test('an unacknowledged message that was deleted leaves the outbox', async () => {
  const { server, ben, north, advanceTime, awaitWithFakeTime } = await createGroupFixture();
  dropEvents(ben, 'ack', 'message');
  await awaitWithFakeTime(ben.session.outbox.addText(north, 'rude'));
  server.deleteMessages(...server.listMessages(north));
  dropEvents(ben);
  await advanceTime(MINUTE);
  expect(ben.session.outbox.state.getState().items).toEqual([]);
});

test.each([1, 2])(
  'a deletion is applied again if the app is killed after %i of its writes',
  async (writeCount) => {
    const { server, ben, north, cy, advanceTime } = await createGroupFixture();
    const text = server.storeMessage(north, cy, { body: 'rude' });
    await advanceTime(SAVE_WAIT_MS);
    // The delay passes twice per write.
    ben.disk.delayMs = () => SECOND / 2;
    server.deleteMessages(text);
    await advanceTime(writeCount * SECOND);
    ben.disk.delayMs = () => 0;
    await ben.restart();
    expect(getChatMessages(ben, north)).toEqual([]);
  },
);

test('a deletion that arrives before its conversation still applies', async () => {
  const { server, ben, cy, sendClip, advanceTime } = await createGroupFixture();
  delayEvents(ben, SECOND, 'conversation', 'message');
  server.deleteMessages(sendClip(server.insertGroup('East', [cy, ben.id]), 'rude'));
  await advanceTime(SAVE_WAIT_MS);
  expect(ben.speaker.playbackSegments).toEqual([]);
});

test('a deleted clip is not left in the cache if its conversation was still unknown', async () => {
  const fixture = await createGroupFixture();
  const { server, ben, cy, sendClip, advanceTime } = fixture;
  dropEvents(ben, 'conversation');
  const clip = sendClip(server.insertGroup('East', [cy, ben.id]), 'rude');
  await advanceTime(200);
  await deleteWhileOffline(fixture, clip);
  expect([...ben.disk.files.keys()].join()).not.toContain(clip.id);
});
