import { QueryObserver } from '@tanstack/react-query';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  createMembersQuery,
  createQueryClient,
  subscribeToInvalidations,
} from '../../mobile/utils/queries';
import { createConnectedGroup } from '../server/groupHelpers';
import { createAcceptedContact, signIn } from '../support/people';
import { startTestServer } from '../support/server';
import { createLiveClient } from './liveClient';

const server = await startTestServer();
afterAll(() => server.close());

const waitForEvent = ({ connection }, name) =>
  new Promise((resolve) => connection.on(name, resolve));
const getNames = (members) => members?.map(({ displayName }) => displayName);

/** Ana's group with Ben and Cy. Ben runs the app's session and query cache. */
async function createFixture() {
  const group = await createConnectedGroup(server);
  const { session, traffic, shutDown } = await createLiveClient(server, group.ben);
  const queryClient = createQueryClient();
  subscribeToInvalidations(queryClient, session.connection);
  onTestFinished(shutDown);
  const query = createMembersQuery(session, group.id);
  const getMembers = () => queryClient.getQueryData(query.queryKey);
  return {
    ...group,
    session,
    queryClient,
    getMembers,
    fetchMembers: () => queryClient.fetchQuery(query),
    countRequests: () => traffic.requests.filter((path) => path.endsWith('/members')).length,
    async openList() {
      onTestFinished(new QueryObserver(queryClient, query).subscribe(() => {}));
      await expect.poll(getMembers).toHaveLength(3);
    },
  };
}

test.each([
  ['a join', async ({ id }) => (await signIn(server, 'Dee')).api.joinGroup(id)],
  ['a leave', ({ id, cy }) => cy.api.deleteMembership(id, cy.id)],
  ['a removal', ({ id, ana, cy }) => ana.api.deleteMembership(id, cy.id)],
  ['a promotion', ({ id, ana, cy }) => ana.api.patchMember(id, cy.id, { role: 'admin' })],
  ['a new owner', ({ id, ana, cy }) => ana.api.patchMember(id, cy.id, { role: 'owner' })],
  ['a rename', ({ cy }) => cy.api.patchAccount({ displayName: 'Cyrus' })],
])('%s patches an open member list without a request', async (_title, makeChange) => {
  const fixture = await createFixture();
  await fixture.openList();

  await makeChange(fixture);

  const { items: expected } = await fixture.ana.api.listMembers(fixture.id);
  await expect.poll(fixture.getMembers).toEqual(expected);
  expect(fixture.countRequests()).toBe(1);
});

test('an invitation too large for a patch reloads the list', async () => {
  const { id, ana, openList, getMembers, countRequests } = await createFixture();
  const invitees = await Promise.all(Array.from({ length: 11 }, () => signIn(server, 'Guest')));
  for (const invitee of invitees) await createAcceptedContact(ana, invitee);
  await openList();

  const userIds = invitees.map((invitee) => invitee.id);
  await ana.request('POST', `/conversations/${id}/members`, { userIds });

  await expect.poll(getMembers).toHaveLength(14);
  expect(countRequests()).toBe(2);
});

test('the list shows the new owner after the owner deletes the account', async () => {
  const { ana, openList, getMembers } = await createFixture();
  await openList();
  await ana.request('DELETE', '/me');
  await expect
    .poll(getMembers)
    .toMatchObject([{ displayName: 'Ben', role: 'owner' }, { displayName: 'Cy' }]);
});

test('a patch that arrives before an older reply is applied to that reply', async () => {
  const { id, cy, session, queryClient } = await createFixture();
  async function fetchOutdatedMembers() {
    const reply = await session.api.listMembers(id);
    await Promise.all([
      waitForEvent(session, 'members.changed'),
      cy.api.deleteMembership(id, cy.id),
    ]);
    return reply;
  }

  const query = createMembersQuery({ ...session, api: { listMembers: fetchOutdatedMembers } }, id);

  expect(getNames(await queryClient.fetchQuery(query))).toEqual(['Ana', 'Ben']);
});

test('after rejoining, the list has the changes made in between', async () => {
  const { id, ben, cy, session, fetchMembers } = await createFixture();
  await fetchMembers();
  await ben.api.deleteMembership(id, ben.id);
  await cy.api.deleteMembership(id, cy.id);
  await Promise.all([waitForEvent(session, 'members.changed'), ben.api.joinGroup(id)]);

  expect(getNames(await fetchMembers())).toEqual(['Ana', 'Ben']);
});

test('a socket whose session has not fetched the list gets no patch', async () => {
  const { id, ben, cy } = await createConnectedGroup(server);
  await cy.api.deleteMembership(id, cy.id);
  await ben.flushPendingEvents();
  expect(ben.getReceivedEvents('members.changed')).toEqual([]);
});

test('a removed member who had fetched the list gets no patch', async () => {
  const { id, ana, ben } = await createConnectedGroup(server);
  await ben.api.listMembers(id);
  await ana.api.deleteMembership(id, ben.id);
  await (await signIn(server, 'Dee')).api.joinGroup(id);
  await ben.flushPendingEvents();
  expect(ben.getReceivedEvents('members.changed')).toEqual([]);
});

test('user.changed carries only the public profile', async () => {
  const { ben, cy } = await createConnectedGroup(server);
  await cy.api.patchAccount({ displayName: 'Cyrus' });
  expect(await ben.waitFor('user.changed')).toEqual({
    id: cy.id,
    displayName: 'Cyrus',
    avatarUrl: null,
    interestTags: [],
  });
});

test('user.changed is not sent to a user who shares no conversation', async () => {
  const { cy } = await createConnectedGroup(server);
  const { ana: stranger } = await createConnectedGroup(server);
  await cy.api.patchAccount({ displayName: 'Cyrus' });
  await stranger.flushPendingEvents();
  expect(stranger.getReceivedEvents('user.changed')).toEqual([]);
});
