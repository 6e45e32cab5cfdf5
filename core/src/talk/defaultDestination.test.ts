import { SECOND } from '@farhail/protocol';
import { expect, test } from 'vitest';
import { createMemoryKeyValueStore } from '../../../dev/headless/memoryStores';
import { createCueFixture } from '../../../test/support/memory/cueFixture';

/** Ben has selected nothing. `addToGroup` is a dispatcher's invitation. */
async function createNewMember() {
  const fixture = await createCueFixture();
  const { server, ben, cy, patchConversation, advanceTime } = fixture;
  async function addToGroup(name: string, isPublic = false) {
    const id = server.insertGroup(name, [ben.id, cy]);
    const notice = { kind: 'added', byName: 'Cy', at: server.getTimestamp() };
    patchConversation(id, { isPublic, notice });
    await advanceTime();
    return id;
  }
  return { ...fixture, addToGroup };
}

test('only the first private group becomes active', async () => {
  const { addToGroup, getActiveId } = await createNewMember();
  await addToGroup('Public', true);
  const fleet = await addToGroup('Fleet');
  await addToGroup('Depot');
  expect(getActiveId()).toBe(fleet);
});

test('the change is announced', async () => {
  const { ben, addToGroup } = await createNewMember();
  await addToGroup('Fleet');
  expect(ben.notices).toMatchObject([{ kind: 'groupActivated', conversation: { name: 'Fleet' } }]);
});

test('the change waits for the end of a hold', async () => {
  const { ben, north, addToGroup, advanceTime, getActiveId } = await createNewMember();
  ben.session.pushToTalk.press(north);
  const fleet = await addToGroup('Fleet');
  await advanceTime(SECOND);
  expect(getActiveId()).toBe(north);
  ben.session.pushToTalk.release();
  await advanceTime();
  expect(getActiveId()).toBe(fleet);
});

test.each([
  ['selected a conversation', (ben, id) => ben.session.settings.selectConversation(id)],
  ['sent a clip', (ben, id) => ben.talk(id, 'hello')],
])('nothing changes once the user has %s', async (_name, act) => {
  const { ben, north, addToGroup, getActiveId } = await createNewMember();
  await act(ben, north);
  await addToGroup('Fleet');
  expect(getActiveId()).toBe(north);
});

test('the active conversation stored by an earlier release counts as selected', async () => {
  const { ben, south, addToGroup, createTestClient } = await createNewMember();
  const stored = {
    receiveAll: false,
    autoPlayLocked: false,
    tunedTo: south,
    dismissedWelcomes: [],
  };
  const storage = createMemoryKeyValueStore();
  await storage.set(`farhail.${ben.id}.settings`, `{"format":1}\n${JSON.stringify(stored)}`);
  const upgradedPhone = await createTestClient('Ben', { storage });
  await addToGroup('Fleet');
  expect(upgradedPhone.session.settings.state.getState()).toMatchObject(stored);
});
