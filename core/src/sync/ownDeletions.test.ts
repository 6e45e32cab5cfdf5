import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';
import { dropEvents, getConversation } from '../../../test/support/memory/syncHelpers';
import { NetworkError } from '../net/transport';

/** Ben has sent a text and then a message of `kind`. He receives no deletion event. */
async function createOwnMessageFixture(kind = 'text') {
  const fixture = await createGroupFixture();
  const { server, ben, north, advanceTime, awaitWithFakeTime } = fixture;
  server.storeMessage(north, ben.id, { body: 'kept' });
  const message = server.storeMessage(north, ben.id, { kind });
  await advanceTime();
  dropEvents(ben, 'message.deleted');
  const deleteMessage = () =>
    awaitWithFakeTime(ben.session.messageDeletions.deleteMessage(message));
  return { ...fixture, deleteMessage };
}

test('the reply removes the message from Chat', async () => {
  const { ben, north, deleteMessage } = await createOwnMessageFixture();
  await deleteMessage();
  const { messages } = ben.session.getTimeline(north).state.getState();
  expect(messages).toMatchObject([{ body: 'kept' }]);
});

test('the reply makes the previous message the last one', async () => {
  const { ben, north, deleteMessage } = await createOwnMessageFixture();
  await deleteMessage();
  expect(getConversation(ben, north).lastMessage).toMatchObject({ body: 'kept' });
});

test('a deletion fails while offline', async () => {
  const { ben, deleteMessage } = await createOwnMessageFixture();
  ben.link.cut();
  await expect(deleteMessage()).rejects.toThrow(NetworkError);
});

test.each([
  ['photo', true],
  ['video', true],
  ['text', false],
])('deleting a %s reports `hasImages` as %s', async (kind, hasImages) => {
  const { ben, deleteMessage } = await createOwnMessageFixture(kind);
  const events = [];
  ben.session.sessionEvents.on('messagesDeleted', (deleted) => events.push(deleted));
  await deleteMessage();
  expect(events).toMatchObject([{ hasImages }]);
});
