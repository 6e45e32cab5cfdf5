import { expect, test } from 'vitest';
import { createGroupFixture } from '../../../test/support/memory/environment';

function failReads({ disk: { values } }, listName) {
  const getValue = values.get.bind(values);
  values.get = (key) => {
    if (key.endsWith(`.${listName}`)) throw new Error('Row too big to fit into CursorWindow');
    return getValue(key);
  };
}

test.each(['conversations', 'account'])(
  'opens and refetches when the %s cache cannot be read',
  async (listName) => {
    const { ben, north } = await createGroupFixture();
    failReads(ben, listName);
    await ben.restart();
    expect(ben.session.conversationStore.find(north).name).toBe('North');
  },
);

test('does not open when the outbox cannot be read', async () => {
  const { ben } = await createGroupFixture();
  failReads(ben, 'outbox');
  await ben.restart();
  expect(ben.client.state.getState().phase).toBe('unreadable');
});
