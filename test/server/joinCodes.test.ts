import { createJoinLink, DAY, MAX_GROUP_MEMBERS, MINUTE } from '@farhail/protocol';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { createAcceptedContact, createTestGroup, signIn } from '../support/people';
import { startTestServer } from '../support/server';
import { getErrorCode, connectUser } from './groupHelpers';
import { seedMembers, getResponseOrError } from './userHelpers';

const WRONG_CODE = 'AAAA-BBBB-CCCC';
const WRONG_CODE_LIMIT = 4;

const server = await startTestServer({ limits: { wrongJoinCodes: WRONG_CODE_LIMIT } });
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

/** Dana owns a group with a join code. Nia is neither a member nor Dana's contact. */
async function createFixture({ isPublic = false } = {}) {
  const dana = await connectUser(await signIn(server, 'Dana'));
  const nia = await signIn(server, 'Nia');
  const { id } = await createTestGroup(dana, [], { isPublic, tags: ['driving'] });
  const { joinCode } = await dana.api.createJoinCode(id);
  return { dana, nia, id, joinCode };
}

/** Like `createFixture`, but the code was made by an admin, Ben. */
async function createAdminFixture() {
  const { dana, nia, id, joinCode: firstCode } = await createFixture();
  const ben = await signIn(server, 'Ben');
  await ben.api.joinByCode(firstCode);
  await dana.api.patchMember(id, ben.id, { role: 'admin' });
  await ben.api.deleteJoinCode(id);
  const { joinCode } = await ben.api.createJoinCode(id);
  return { dana, ben, nia, id, joinCode };
}

test('the preview of a private group has its details, and no members or activity', async () => {
  const { nia, joinCode } = await createFixture();
  expect(await nia.api.previewJoinCode(joinCode)).toEqual({
    name: 'Fleet North',
    description: null,
    tags: ['driving'],
    isPublic: false,
    memberCount: 1,
    standing: 'open',
  });
});

test('a pasted invitation joins a private group without a contact', async () => {
  const { nia, id, joinCode } = await createFixture();
  const invitation = `Join us: ${createJoinLink(joinCode).toLowerCase()} See you!`;
  expect(await nia.api.joinByCode(invitation)).toMatchObject({
    id,
    role: 'member',
    memberCount: 2,
  });
});

test('the history of a private group starts at the join', async () => {
  const { dana, nia, id, joinCode } = await createFixture();
  await dana.sendText(id, 'Before');
  expect(await nia.api.joinByCode(joinCode)).toMatchObject({ lastMessage: null, unreadCount: 0 });
  await dana.sendText(id, 'After');
  expect((await nia.api.getHistory(id, { after: 0 })).items).toMatchObject([{ body: 'After' }]);
});

test('the public history of a public group stays visible', async () => {
  const { dana, nia, id, joinCode } = await createFixture({ isPublic: true });
  await dana.sendText(id, 'Before');
  await nia.api.joinByCode(joinCode);
  expect((await nia.api.getHistory(id, {})).items).toMatchObject([{ body: 'Before' }]);
});

test('a member who uses the code keeps their role and history', async () => {
  const { dana, id, joinCode } = await createFixture();
  await dana.sendText(id, 'Before');
  expect(await dana.api.joinByCode(joinCode)).toMatchObject({ role: 'owner', firstSeq: 1 });
});

test('a join is not unread and is not the last message', async () => {
  const { dana, nia, id, joinCode } = await createFixture();
  const { seq, createdAt } = await dana.sendText(id, 'Before');
  await nia.api.joinByCode(joinCode);
  expect(await dana.api.getConversation(id)).toMatchObject({
    unreadCount: 0,
    lastSeq: seq,
    lastMessage: { body: 'Before' },
    lastMessageAt: createdAt,
  });
});

test('a join does not count as activity in Find groups', async () => {
  const { nia, id, joinCode } = await createFixture({ isPublic: true });
  await nia.api.joinByCode(joinCode);
  expect((await nia.api.previewGroup(id)).lastMessageAt).toBeNull();
});

test('a private group with a code is not found by search', async () => {
  const { nia, id } = await createFixture();
  const { items } = await nia.api.findGroups({ q: 'Fleet North' });
  expect(items.map((group) => group.id)).not.toContain(id);
});

test('making a code again returns the active one', async () => {
  const { dana, id, joinCode } = await createFixture();
  expect(await dana.api.createJoinCode(id)).toMatchObject({ joinCode });
});

test('a direct chat cannot have a code', async () => {
  const { dana, nia } = await createFixture();
  const { conversationId } = await createAcceptedContact(dana, nia);
  expect(await getErrorCode(dana.api.createJoinCode(conversationId))).toBe('forbidden');
});

test('a code still works just before 7 days', async () => {
  const { nia, joinCode } = await createFixture();
  vi.setSystemTime(Date.now() + 7 * DAY - 5 * MINUTE);
  expect(await getErrorCode(nia.api.joinByCode(joinCode))).toBe('accepted');
});

test('an expired code is replaced by a new one', async () => {
  const { dana, id, joinCode } = await createFixture();
  vi.setSystemTime(Date.now() + 7 * DAY);
  expect(await dana.api.getJoinCode(id)).toEqual({ joinCode: null });
  expect((await dana.api.createJoinCode(id)).joinCode).not.toBe(joinCode);
});

test.each(['previewJoinCode', 'joinByCode'])(
  '%s gives one answer for a wrong, an ended and an expired code',
  async (method) => {
    const { dana, nia, id, joinCode: endedCode } = await createFixture();
    const wrongCodeError = await getResponseOrError(nia.api[method](WRONG_CODE));
    expect(wrongCodeError.code).toBe('unknown_code');

    await dana.api.deleteJoinCode(id);
    expect(await getResponseOrError(nia.api[method](endedCode))).toEqual(wrongCodeError);

    const { joinCode: expiredCode } = await dana.api.createJoinCode(id);
    vi.setSystemTime(Date.now() + 7 * DAY);
    expect(await getResponseOrError(nia.api[method](expiredCode))).toEqual(wrongCodeError);
  },
);

test('after too many wrong codes, even the right one is rejected', async () => {
  const { nia, joinCode } = await createFixture();
  for (let count = 0; count < WRONG_CODE_LIMIT; count++)
    expect(await getErrorCode(nia.api.previewJoinCode(WRONG_CODE))).toBe('unknown_code');
  expect(await getErrorCode(nia.api.joinByCode(joinCode))).toBe('rate_limited');
});

test('right codes do not count against the rate limit', async () => {
  const { nia, joinCode } = await createFixture();
  for (let count = 0; count < WRONG_CODE_LIMIT; count++) await nia.api.previewJoinCode(joinCode);
  expect(await getErrorCode(nia.api.joinByCode(joinCode))).toBe('accepted');
});

test('removing a member ends the code', async () => {
  const { dana, nia, id, joinCode } = await createFixture();
  await nia.api.joinByCode(joinCode);
  await dana.api.deleteMembership(id, nia.id);
  expect(await dana.api.getJoinCode(id)).toEqual({ joinCode: null });
});

test('the code survives when another member leaves', async () => {
  const { dana, nia, id, joinCode } = await createFixture();
  await nia.api.joinByCode(joinCode);
  await nia.api.deleteMembership(id, nia.id);
  expect(await dana.api.getJoinCode(id)).toMatchObject({ joinCode });
});

test('a removed member cannot use a later code, with the reason', async () => {
  const { dana, nia, id, joinCode: firstCode } = await createFixture();
  await nia.api.joinByCode(firstCode);
  await dana.api.deleteMembership(id, nia.id);
  const { joinCode } = await dana.api.createJoinCode(id);
  expect((await nia.api.previewJoinCode(joinCode)).standing).toBe('removed');
  expect(await getErrorCode(nia.api.joinByCode(joinCode))).toBe('removed');
});

test('a full group is rejected, with the reason', async () => {
  const { nia, id, joinCode } = await createFixture();
  await seedMembers(server, id, MAX_GROUP_MEMBERS - 1);
  expect((await nia.api.previewJoinCode(joinCode)).standing).toBe('full');
  expect(await getErrorCode(nia.api.joinByCode(joinCode))).toBe('group_full');
});

test.each([
  ['is dismissed', ({ dana, ben, id }) => dana.api.patchMember(id, ben.id, { role: 'member' })],
  ['leaves', ({ ben, id }) => ben.api.deleteMembership(id, ben.id)],
  ['deletes their account', ({ ben }) => ben.api.deleteAccount()],
])('a code ends when the admin who made it %s', async (_description, endAdminRole) => {
  const fixture = await createAdminFixture();
  await endAdminRole(fixture);
  expect(await getErrorCode(fixture.nia.api.joinByCode(fixture.joinCode))).toBe('unknown_code');
});

test('a code survives when its creator transfers ownership and stays an admin', async () => {
  const { dana, nia, id, joinCode } = await createFixture();
  await nia.api.joinByCode(joinCode);
  await dana.api.patchMember(id, nia.id, { role: 'owner' });
  expect(await nia.api.getJoinCode(id)).toMatchObject({ joinCode });
});

test('the log has no join code', async () => {
  const { nia, joinCode } = await createFixture();
  await nia.api.previewJoinCode(joinCode);
  await nia.api.joinByCode(joinCode);
  await expect.poll(() => server.logLines.join('')).toContain('/join-codes/join');
  expect(server.logLines.join('')).not.toContain(joinCode);
});
