import { afterAll, expect, test } from 'vitest';
import { createAcceptedContact, createTestGroup, signIn } from '../support/people';
import { startTestServer } from '../support/server';
import { getErrorCode } from './crew';

const server = await startTestServer();
afterAll(() => server.close());

const [owner, admin, member, otherAdmin, otherMember, friend] = await Promise.all(
  ['Owner', 'Admin', 'Member', 'Other admin', 'Other member', 'Friend'].map((name) =>
    signIn(server, name),
  ),
);
const actors = [owner, admin, member];
for (const actor of actors) await createAcceptedContact(actor, friend);

async function freshGroup() {
  const { id } = await createTestGroup(owner, [admin, member, otherAdmin, otherMember]);
  for (const person of [admin, otherAdmin])
    await owner.api.patchMember(id, person.id, { role: 'admin' });
  return id;
}

const stateOf = (id: string) =>
  server.database.query(
    `select name, owner_id, user_id, role, muted from conversations join memberships on conversation_id = id
     where id = $1 order by user_id`,
    [id],
  );

const remove =
  (target) =>
  ({ api }, id) =>
    api.deleteMembership(id, target.id);
const make =
  (target, role) =>
  ({ api }, id) =>
    api.patchMember(id, target.id, { role });
const [ok, no] = ['accepted', 'forbidden'];

// What the owner, an admin and a member get.
test.each([
  ['edit the group', [ok, no, no], ({ api }, id) => api.patchGroup(id, { name: 'Mine' })],
  ['delete the group', [ok, no, no], ({ api }, id) => api.deleteGroup(id)],
  ['invite a contact', [ok, ok, no], ({ api }, id) => api.invite(id, [friend.id])],
  ['remove a member', [ok, ok, no], remove(otherMember)],
  ['remove an admin', [ok, no, no], remove(otherAdmin)],
  ['remove the owner', ['owner_must_transfer', no, no], remove(owner)],
  ['leave', ['owner_must_transfer', ok, ok], (actor, id) => remove(actor)(actor, id)],
  ['promote a member', [ok, ok, no], make(otherMember, 'admin')],
  ['demote an admin', [ok, no, no], make(otherAdmin, 'member')],
  ['demote the owner', [no, no, no], make(owner, 'admin')],
  ['hand the group over', [ok, no, no], make(otherMember, 'owner')],
  ['take the group over', [no, no, no], (actor, id) => make(actor, 'owner')(actor, id)],
  [
    'mute it for themselves',
    [ok, ok, ok],
    ({ api }, id) => api.patchMember(id, 'me', { muted: true }),
  ],
  [
    'mute it for another',
    [no, no, no],
    ({ api }, id) => api.patchMember(id, otherMember.id, { muted: true }),
  ],
])('owner, admin and member try to %s: %j', async (_action, expected, act) => {
  let id = await freshGroup();
  // Lowest role first: a refusal changes nothing, so the group serves again.
  for (const [at, actor] of [...actors.entries()].reverse()) {
    const before = await stateOf(id);
    expect(await getErrorCode(act(actor, id)), actor.user.displayName).toBe(expected[at]);
    const state = expect(await stateOf(id));
    (expected[at] === ok ? state.not : state).toEqual(before);
    if (expected[at] === ok && at > 0) id = await freshGroup();
  }
});
