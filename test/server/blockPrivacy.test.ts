import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { createConnectedGroup, getErrorCode } from './groupHelpers';
import { captureEvents } from './userHelpers';

const server = await startTestServer();
afterAll(() => server.close());

/** Ana has blocked Ben, and not Cy. */
async function createFixture() {
  const group = await createConnectedGroup(server);
  await group.ana.api.blockUser(group.ben.id);
  return group;
}

const requestContact = (from, to) => from.api.createContactRequest({ userId: to.id });
const listContacts = async ({ api }) => (await api.listContacts()).items;
const stripIdsAndDates = (value) =>
  JSON.stringify(value).replace(/[\da-f-]{36}|\d{4}-[\d-]+T[\d:.]+Z/g, '');

test.each(['userId', 'userCode'])(
  'a blocked user’s request by %s looks like any unanswered request',
  async (field) => {
    const { ana, ben, cy } = await createFixture();
    const body = field === 'userId' ? { userId: ana.id } : { userCode: ana.user.userCode };
    async function observeRequest(requester) {
      const responses = [];
      const events = await captureEvents(requester, async () => {
        responses.push(await requester.api.createContactRequest(body));
        responses.push(await requester.api.createContactRequest(body));
      });
      return stripIdsAndDates({ responses, events, contacts: await listContacts(requester) });
    }
    expect(await observeRequest(ben)).toBe(await observeRequest(cy));
  },
);

test('the blocker neither hears of the request nor lists it', async () => {
  const { ana, ben } = await createFixture();
  expect(await captureEvents(ana, () => requestContact(ben, ana))).toEqual([]);
  expect(await listContacts(ana)).toEqual([]);
});

test('the blocker cannot accept the hidden request', async () => {
  const { ana, ben } = await createFixture();
  const { id } = await requestContact(ben, ana);
  const response = ana.api.respondToContactRequest(id, { status: 'accepted' });
  expect(await getErrorCode(response)).toBe('not_found');
});

test('the blocked user can cancel the request', async () => {
  const { ana, ben } = await createFixture();
  await ben.api.deleteContact((await requestContact(ben, ana)).id);
  expect(await listContacts(ben)).toEqual([]);
});

test('the blocker’s new name reaches the blocked requester like any other', async () => {
  const { ana, ben } = await createFixture();
  await requestContact(ben, ana);
  const events = await captureEvents(ben, () => ana.api.patchAccount({ displayName: 'Anna' }));
  expect(events.map(({ name }) => name)).toContain('contacts.changed');
});

test('the request is listed once the block ends', async () => {
  const { ana, ben } = await createFixture();
  const { id } = await requestContact(ben, ana);
  await ana.api.unblockUser(ben.id);
  expect(await listContacts(ana)).toMatchObject([{ id, status: 'pending' }]);
});

test('ending the block makes the blocker’s phones reload their contacts', async () => {
  const { ana, ben } = await createFixture();
  await requestContact(ben, ana);
  const events = await captureEvents(ana, () => ana.api.unblockUser(ben.id));
  expect(events.map(({ name }) => name)).toContain('contacts.changed');
});

test('ending the block sends the blocked user no event', async () => {
  const { ana, ben } = await createFixture();
  await requestContact(ben, ana);
  expect(await captureEvents(ben, () => ana.api.unblockUser(ben.id))).toEqual([]);
});
