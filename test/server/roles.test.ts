import { afterAll, expect, test } from 'vitest';
import { createAcceptedContact, createTestGroup, signIn } from '../support/people';
import { startTestServer } from '../support/server';
import { getErrorCode } from './groupHelpers';

const server = await startTestServer();
afterAll(() => server.close());

const [owner, admin, member, otherAdmin, otherMember, friend] = await Promise.all(
  ['Owner', 'Admin', 'Member', 'Other admin', 'Other member', 'Friend'].map((name) =>
    signIn(server, name),
  ),
);
const actors = [owner, admin, member];
for (const actor of actors) await createAcceptedContact(actor, friend);

async function createGroupWithRoles() {
  const { id } = await createTestGroup(owner, [admin, member, otherAdmin, otherMember]);
  for (const person of [admin, otherAdmin])
    await owner.api.patchMember(id, person.id, { role: 'admin' });
  return id;
}

const getGroupState = (id: string) =>
  server.database.query(
    `select name, owner_id, user_id, role, muted from conversations join memberships on conversation_id = id
     where id = $1 order by user_id`,
    [id],
  );

const createRemoveAction =
  (target) =>
  ({ api }, id) =>
    api.deleteMembership(id, target.id);
const createRoleAction =
  (target, role) =>
  ({ api }, id) =>
    api.patchMember(id, target.id, { role });
const [ACCEPTED, FORBIDDEN] = ['accepted', 'forbidden'];

// What the owner, an admin and a member get.
test.each([
  [
    'edit the group',
    [ACCEPTED, FORBIDDEN, FORBIDDEN],
    ({ api }, id) => api.patchGroup(id, { name: 'Mine' }),
  ],
  ['delete the group', [ACCEPTED, FORBIDDEN, FORBIDDEN], ({ api }, id) => api.deleteGroup(id)],
  [
    'invite a contact',
    [ACCEPTED, ACCEPTED, FORBIDDEN],
    ({ api }, id) => api.inviteMembers(id, [friend.id]),
  ],
  ['remove a member', [ACCEPTED, ACCEPTED, FORBIDDEN], createRemoveAction(otherMember)],
  ['remove an admin', [ACCEPTED, FORBIDDEN, FORBIDDEN], createRemoveAction(otherAdmin)],
  ['remove the owner', ['owner_must_transfer', FORBIDDEN, FORBIDDEN], createRemoveAction(owner)],
  [
    'leave',
    ['owner_must_transfer', ACCEPTED, ACCEPTED],
    (actor, id) => createRemoveAction(actor)(actor, id),
  ],
  ['promote a member', [ACCEPTED, ACCEPTED, FORBIDDEN], createRoleAction(otherMember, 'admin')],
  ['demote an admin', [ACCEPTED, FORBIDDEN, FORBIDDEN], createRoleAction(otherAdmin, 'member')],
  ['demote the owner', [FORBIDDEN, FORBIDDEN, FORBIDDEN], createRoleAction(owner, 'admin')],
  ['transfer ownership', [ACCEPTED, FORBIDDEN, FORBIDDEN], createRoleAction(otherMember, 'owner')],
  [
    'take ownership',
    [FORBIDDEN, FORBIDDEN, FORBIDDEN],
    (actor, id) => createRoleAction(actor, 'owner')(actor, id),
  ],
  [
    'mute it for themselves',
    [ACCEPTED, ACCEPTED, ACCEPTED],
    ({ api }, id) => api.patchMember(id, 'me', { muted: true }),
  ],
  [
    'mute it for another',
    [FORBIDDEN, FORBIDDEN, FORBIDDEN],
    ({ api }, id) => api.patchMember(id, otherMember.id, { muted: true }),
  ],
])('owner, admin and member try to %s: %j', async (_action, expected, runAction) => {
  let id = await createGroupWithRoles();
  // Lowest role first: a rejection changes nothing, so the group is reused.
  for (const [index, actor] of [...actors.entries()].reverse()) {
    const before = await getGroupState(id);
    expect(await getErrorCode(runAction(actor, id)), actor.user.displayName).toBe(expected[index]);
    const state = expect(await getGroupState(id));
    (expected[index] === ACCEPTED ? state.not : state).toEqual(before);
    if (expected[index] === ACCEPTED && index > 0) id = await createGroupWithRoles();
  }
});
