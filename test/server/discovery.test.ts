import { randomUUID } from 'node:crypto';
import { DAY, MAX_GROUP_MEMBERS, MAX_GROUP_RESULTS, intersectTags } from '@farhail/protocol';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { MAX_SORTED_MATCHES } from '../../server/src/domain/discovery/ranking';
import { createTestGroup, signIn } from '../support/people';
import { seedGroups } from '../support/search/seedGroups';
import { NO_LIMITS, startTestServer } from '../support/server';
import { getErrorCode } from './groupHelpers';
import { seedMembers, createConnectedUsers, getResponseOrError } from './userHelpers';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(() => server.close());
const { query } = server.database;
beforeEach(() => query('delete from conversations'));

const [owner] = await createConnectedUsers(server, 'Owner');
const INTERESTS = ['hiking', 'driving'];
const me = await signIn(server, 'Me', { interestTags: INTERESTS });

async function addGroup(name, tags = [], { members = 1, talked = '', isPublic = true } = {}) {
  const { id } = await owner.api.createGroupConversation({ name, tags, isPublic });
  if (members > 1) await seedMembers(server, id, members - 1);
  if (talked) {
    await owner.sendText(id, 'Hello');
    await query('update conversations set last_message_at = now() - $2::interval where id = $1', [
      id,
      talked,
    ]);
  }
  return id;
}

const getNames = ({ items }) => items.map(({ name }) => name);

test('suggestions put two shared tags above one, mark them, and hold no private group', async () => {
  await addGroup('One', ['hiking', 'camping'], { members: 50, talked: '1 minute' });
  await addGroup('Two', ['driving', 'taxi', 'hiking']);
  await addGroup('None', ['music'], { members: 90, talked: '1 minute' });
  await addGroup('Private', INTERESTS, { isPublic: false });
  expect(await me.api.findGroups({})).toMatchObject({
    basis: 'interests',
    next: null,
    items: [
      { name: 'Two', sharedTags: ['driving', 'hiking'], lastMessageAt: null },
      { name: 'One', sharedTags: ['hiking'], memberCount: 50 },
    ],
  });
});

test('8 members who talked today come before 300 silent for 90 days, and within a day size decides', async () => {
  await addGroup('Silent', INTERESTS, { members: 300, talked: '90 days' });
  await addGroup('Last week', INTERESTS, { members: 200, talked: '5 days' });
  await addGroup('Small', INTERESTS, { members: 8, talked: '9 hours' });
  await owner.sendText(await addGroup('Tiny', INTERESTS), 'Just now');
  const page = await me.api.findGroups({});
  expect(getNames(page)).toEqual(['Small', 'Tiny', 'Last week', 'Silent']);
  const daysAgo = page.items.map(({ lastMessageAt }) =>
    Math.abs(Math.round((Date.now() - Date.parse(lastMessageAt)) / DAY)),
  );
  expect(daysAgo).toEqual([0, 0, 5, 90]);
});

test('groups I am in, full ones and ones I was removed from are not suggested, and search says why', async () => {
  await me.api.joinGroup(await addGroup('Club mine', INTERESTS));
  await addGroup('Club full', INTERESTS, { members: MAX_GROUP_MEMBERS });
  await addGroup('Club open', INTERESTS, { members: 9 });
  const { id } = await createTestGroup(owner, [me], { name: 'Club former', tags: INTERESTS });
  await owner.api.deleteMembership(id, me.id);
  expect(getNames(await me.api.findGroups({}))).toEqual(['Club open']);
  const { items } = await me.api.findGroups({ q: 'club' });
  expect(items.map(({ standing }) => standing)).toEqual(['full', 'open', 'member', 'removed']);
});

test('with no interests or no match active groups are suggested, and new interests count at once', async () => {
  await addGroup('Quiet anglers', ['fishing'], { members: 40 });
  await addGroup('Busy band', ['music'], { talked: '1 hour' });
  const newcomer = await signIn(server, 'Newcomer');
  for (const person of [me, newcomer]) {
    const page = await person.api.findGroups({});
    expect([page.basis, ...getNames(page)]).toEqual(['lively', 'Busy band', 'Quiet anglers']);
  }
  await newcomer.api.patchAccount({ interestTags: ['fishing'] });
  expect(await newcomer.api.findGroups({})).toMatchObject({
    basis: 'interests',
    items: [{ name: 'Quiet anglers' }],
  });
});

test('a search and tag chips must all hold', async () => {
  await addGroup('Fleet North', ['taxi', 'driving']);
  await addGroup('Fleet South', ['driving']);
  await addGroup('City cabs', ['taxi', 'driving'], { members: 2 });
  expect(getNames(await me.api.findGroups({ tags: ['driving', 'taxi'] }))).toEqual([
    'City cabs',
    'Fleet North',
  ]);
  expect(getNames(await me.api.findGroups({ q: 'fleet', tags: ['taxi'] }))).toEqual([
    'Fleet North',
  ]);
});

test('in a group of 200 the preview counts the three who share my tags, and joining shows who they are', async () => {
  const id = await addGroup('Big', ['travel'], { members: 197 });
  for (const interestTags of [['hiking'], ['driving', 'music'], INTERESTS])
    await (await signIn(server, 'Like me', { interestTags })).api.joinGroup(id);
  expect(await me.api.previewGroup(id)).toEqual({
    id,
    name: 'Big',
    description: null,
    language: null,
    area: null,
    tags: ['travel'],
    sharedTags: [],
    memberCount: 200,
    lastMessageAt: null,
    standing: 'open',
    likeMindedCount: 3,
  });

  await me.api.joinGroup(id);
  expect(await me.api.previewGroup(id)).toMatchObject({ standing: 'member', likeMindedCount: 3 });
  const matchingMembers = (await me.api.listMembers(id)).items.filter(
    ({ userId, interestTags }) => userId !== me.id && intersectTags(interestTags, INTERESTS).length,
  );
  expect(matchingMembers).toHaveLength(3);
  expect(await me.api.createContactRequest({ userId: matchingMembers[0].userId })).toMatchObject({
    status: 'pending',
  });
});

test('a private group looks as if it did not exist, to its owner’s search too', async () => {
  const id = await addGroup('Secret summit', INTERESTS);
  await owner.api.patchGroup(id, { isPublic: false });
  for (const person of [me, owner])
    for (const search of [
      {},
      { q: 'Secret summit' },
      { q: 's' },
      { q: 'secert' },
      { tags: INTERESTS },
    ])
      expect(await person.api.findGroups(search)).toMatchObject({ items: [], next: null });
  expect(await getResponseOrError(me.api.previewGroup(id))).toEqual(
    await getResponseOrError(me.api.previewGroup(randomUUID())),
  );
});

test('an edited group is found by its new name and tags only', async () => {
  const id = await addGroup('Fleet North', ['taxi']);
  await owner.api.patchGroup(id, { name: 'Harbour crew', tags: ['boating'] });
  const found = await Promise.all(
    ['fleet', 'taxi', 'harbour', 'boating'].map((q) => me.api.findGroups({ q })),
  );
  expect(found.map(({ items }) => items.length)).toEqual([0, 0, 1, 1]);
});

/** Adds groups of assorted sizes that last talked 0, 3, 20 or 90 days ago. */
const seedHikingGroups = (count: number) =>
  seedGroups(
    server.database,
    Array.from({ length: count }, (_, index) => ({
      name: 'Hill walkers',
      tags: ['hiking'],
      memberCount: 1 + ((index * 7) % 45),
      talkedAt: new Date(Date.now() - ([0, 3, 20][index % 50] ?? 90) * DAY),
    })),
  );

async function fetchAllPages(search, afterEachPage = async () => {}) {
  const listings = [];
  for (let cursor; cursor !== null; await afterEachPage()) {
    const { items, next } = await me.api.findGroups({ ...search, cursor });
    listings.push(...items);
    cursor = next;
  }
  return listings;
}

test('the order is the same among very many matches as among few', async () => {
  await seedHikingGroups(MAX_SORTED_MATCHES + 100);
  const listings = await fetchAllPages({ q: 'hill' });
  const getIdleDays = ({ lastMessageAt }) =>
    Math.round((Date.now() - Date.parse(lastMessageAt)) / DAY);
  expect(new Set(listings.map(({ id }) => id)).size).toBe(MAX_SORTED_MATCHES + 100);
  expect(listings).toEqual(
    listings.toSorted((a, b) => getIdleDays(a) - getIdleDays(b) || b.memberCount - a.memberCount),
  );
});

test.each([[{}], [{ q: 'walk' }], [{ tags: ['hiking'] }]])(
  'pages of %j have no repeats or holes while groups talk, grow and shrink between them',
  async (search) => {
    await seedHikingGroups(90);
    const changeRanking = () =>
      query(
        `update conversations set member_count = 1 + member_count * 31 % 97, last_message_at = now() - member_count % 40 * interval '1 day'`,
      );
    const ids = (await fetchAllPages(search, changeRanking)).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([90, 90]);
  },
);

test('a repeated cursor returns the same page', async () => {
  await seedHikingGroups(50);
  const { next: cursor } = await me.api.findGroups({});
  const secondPage = await me.api.findGroups({ cursor });
  await me.api.findGroups({ cursor: secondPage.next });
  expect(await me.api.findGroups({ cursor })).toEqual(secondPage);
});

test('a search ends after MAX_GROUP_RESULTS groups', async () => {
  await seedHikingGroups(MAX_GROUP_RESULTS + 5);
  expect(await fetchAllPages({})).toHaveLength(MAX_GROUP_RESULTS);
});

test.each(['interests.1.AAAA', '0.', '0.A'])('the cursor %j is invalid', async (cursor) => {
  expect(await getErrorCode(me.api.findGroups({ cursor }))).toBe('invalid');
});
