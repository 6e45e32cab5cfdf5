import { DELETED_USER_NAME } from '@farhail/protocol';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { createConnectedGroup } from './groupHelpers';

const server = await startTestServer();
afterAll(() => server.close());

const getNotice = async ({ api }, id) => (await api.getConversation(id)).notice;

test('only the member who inherits a group gets a notice', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  await ana.api.deleteAccount();
  const { notice } = await ben.waitFor('conversation', ({ role }) => role === 'owner');
  expect(notice).toMatchObject({ kind: 'added', asOwner: true });
  expect(await getNotice(cy, id)).toBeNull();
});

test('the notice follows the ownership through transfers', async () => {
  const { id, ana, ben, cy } = await createConnectedGroup(server);
  await ana.api.patchMember(id, ben.id, { role: 'owner' });
  await ben.api.patchMember(id, cy.id, { role: 'owner' });
  expect(await getNotice(cy, id)).toMatchObject({ asOwner: true, byName: 'Ben' });
  expect(await getNotice(ben, id)).toBeNull();
});

test('the notice does not name a previous owner who deleted their account', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ana.api.patchMember(id, ben.id, { role: 'owner' });
  await ana.api.deleteAccount();
  expect(await getNotice(ben, id)).toMatchObject({ byName: DELETED_USER_NAME });
});
