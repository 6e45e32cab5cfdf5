import { randomUUID } from 'node:crypto';
import { DAY, MAX_GROUP_MEMBERS, intersectTags } from '@farhail/protocol';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { MANY_MATCHES } from '../../server/src/domain/discovery/ranking';
import { createTestGroup, signIn } from '../support/people';
import { NO_LIMITS, startTestServer } from '../support/server';
import { getErrorCode } from './crew';
import { addExtras, meet, replyTo } from './social';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(() => server.close());
const { query } = server.database;
beforeEach(() => query('delete from conversations'));

const [owner] = await meet(server, 'Owner');
const INTERESTS = ['hiking', 'driving'];
const me = await signIn(server, 'Me', { interestTags: INTERESTS });

async function group(name, tags = [], { members = 1, talked = '', isPublic = true } = {}) {
  const { id } = await owner.api.createGroupConversation({ name, tags, isPublic });
  if (members > 1) await addExtras(server, id, members - 1);
  if (talked) {
    await owner.say(id, 'Hello');
    await query('update conversations set last_message_at = now() - $2::interval where id = $1', [
      id,
      talked,
    ]);
  }
  return id;
}

const namesIn = ({ items }) => items.map(({ name }) => name);

test('suggestions put two shared tags above one, mark them, and hold no private group', async () => {
  await group('One', ['hiking', 'camping'], { members: 50, talked: '1 minute' });
  await group('Two', ['driving', 'taxi', 'hiking']);
  await group('None', ['music'], { members: 90, talked: '1 minute' });
  await group('Private', INTERESTS, { isPublic: false });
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
  await group('Silent', INTERESTS, { members: 300, talked: '90 days' });
  await group('Last week', INTERESTS, { members: 200, talked: '5 days' });
  await group('Small', INTERESTS, { members: 8, talked: '9 hours' });
  await owner.say(await group('Tiny', INTERESTS), 'Just now');
  const page = await me.api.findGroups({});
  expect(namesIn(page)).toEqual(['Small', 'Tiny', 'Last week', 'Silent']);
  const daysAgo = page.items.map(({ lastMessageAt }) =>
    Math.abs(Math.round((Date.now() - Date.parse(lastMessageAt)) / DAY)),
  );
  expect(daysAgo).toEqual([0, 0, 5, 90]);
});

test('groups I am in, full ones and ones I was removed from are not suggested, and search says why', async () => {
  await me.api.join(await group('Club mine', INTERESTS));
  await group('Club full', INTERESTS, { members: MAX_GROUP_MEMBERS });
  await group('Club open', INTERESTS, { members: 9 });
  const { id } = await createTestGroup(owner, [me], { name: 'Club former', tags: INTERESTS });
  await owner.api.deleteMembership(id, me.id);
  expect(namesIn(await me.api.findGroups({}))).toEqual(['Club open']);
  const { items } = await me.api.findGroups({ q: 'club' });
  expect(items.map(({ standing }) => standing)).toEqual(['full', 'open', 'member', 'removed']);
});

test('with no interests or no match lively groups stand in, and new interests count at once', async () => {
  await group('Quiet anglers', ['fishing'], { members: 40 });
  await group('Busy band', ['music'], { talked: '1 hour' });
  const newcomer = await signIn(server, 'Newcomer');
  for (const person of [me, newcomer]) {
    const page = await person.api.findGroups({});
    expect([page.basis, ...namesIn(page)]).toEqual(['lively', 'Busy band', 'Quiet anglers']);
  }
  await newcomer.api.patchAccount({ interestTags: ['fishing'] });
  expect(await newcomer.api.findGroups({})).toMatchObject({
    basis: 'interests',
    items: [{ name: 'Quiet anglers' }],
  });
});

test('a search and tag chips must all hold', async () => {
  await group('Fleet North', ['taxi', 'driving']);
  await group('Fleet South', ['driving']);
  await group('City cabs', ['taxi', 'driving'], { members: 2 });
  expect(namesIn(await me.api.findGroups({ tags: ['driving', 'taxi'] }))).toEqual([
    'City cabs',
    'Fleet North',
  ]);
  expect(namesIn(await me.api.findGroups({ q: 'fleet', tags: ['taxi'] }))).toEqual(['Fleet North']);
});

test('in a group of 200 the preview counts the three who share my tags, and joining shows who they are', async () => {
  const id = await group('Big', ['travel'], { members: 197 });
  for (const interestTags of [['hiking'], ['driving', 'music'], INTERESTS])
    await (await signIn(server, 'Like me', { interestTags })).api.join(id);
  expect(await me.api.previewGroup(id)).toEqual({
    id,
    name: 'Big',
    description: null,
    tags: ['travel'],
    sharedTags: [],
    memberCount: 200,
    lastMessageAt: null,
    standing: 'open',
    likeMindedCount: 3,
  });

  await me.api.join(id);
  expect(await me.api.previewGroup(id)).toMatchObject({ standing: 'member', likeMindedCount: 3 });
  const alike = (await me.api.members(id)).items.filter(
    ({ userId, interestTags }) => userId !== me.id && intersectTags(interestTags, INTERESTS).length,
  );
  expect(alike).toHaveLength(3);
  expect(await me.api.createContactRequest({ userId: alike[0].userId })).toMatchObject({
    status: 'pending',
  });
});

test('a private group looks as if it did not exist, to its owner’s search too', async () => {
  const id = await group('Secret summit', INTERESTS);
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
  expect(await replyTo(me.api.previewGroup(id))).toEqual(
    await replyTo(me.api.previewGroup(randomUUID())),
  );
});

test('an edited group is found by its new name and tags only', async () => {
  const id = await group('Fleet North', ['taxi']);
  await owner.api.patchGroup(id, { name: 'Harbour crew', tags: ['boating'] });
  const found = await Promise.all(
    ['fleet', 'taxi', 'harbour', 'boating'].map((q) => me.api.findGroups({ q })),
  );
  expect(found.map(({ items }) => items.length)).toEqual([0, 0, 1, 1]);
});

/** Copies of one group, of assorted sizes, each last heard 0, 3, 20 or 90 days ago. */
async function manyGroups(count: number) {
  await query(
    `insert into conversations (type, is_public, name, search_name, search_key, tags, tag_sets, last_seq, member_count, last_message_at)
     select type, true, name, search_name, search_key, tags, tag_sets, 1, 1 + n * 7 % 45,
       now() - (array[0, 3, 20, 90])[least(1 + n % 50, 4)] * interval '1 day'
     from conversations, generate_series(2, $2) n where id = $1`,
    [await group('Hill walkers', ['hiking'], { talked: '90 days' }), count],
  );
}

async function allPages(search, between = async () => {}) {
  const listings = [];
  for (let cursor; cursor !== null; await between()) {
    const { items, next } = await me.api.findGroups({ ...search, cursor });
    listings.push(...items);
    cursor = next;
  }
  return listings;
}

test('the order is the same among very many matches as among few', async () => {
  await manyGroups(MANY_MATCHES + 100);
  const listings = await allPages({ q: 'hill' });
  const day = ({ lastMessageAt }) => Math.round((Date.now() - Date.parse(lastMessageAt)) / DAY);
  expect(new Set(listings.map(({ id }) => id)).size).toBe(MANY_MATCHES + 100);
  expect(listings).toEqual(
    listings.toSorted((a, b) => day(a) - day(b) || b.memberCount - a.memberCount),
  );
});

test.each([[{}], [{ q: 'walk' }], [{ tags: ['hiking'] }]])(
  'pages of %j have no repeats or holes while groups talk, grow and shrink between them',
  async (search) => {
    await manyGroups(90);
    const reshuffle = () =>
      query(
        `update conversations set member_count = 1 + member_count * 31 % 97, last_message_at = now() - member_count % 40 * interval '1 day'`,
      );
    const ids = (await allPages(search, reshuffle)).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([90, 90]);
  },
);

test('a page can be asked for again, and a search left for over a day says so', async () => {
  await manyGroups(50);
  const { next: cursor } = await me.api.findGroups({});
  const second = await me.api.findGroups({ cursor });
  await me.api.findGroups({ cursor: second.next });
  expect(await me.api.findGroups({ cursor })).toEqual(second);

  await query(`update shown_pages set expires_at = expires_at - interval '25 hours'`);
  await server.runCleanup();
  await expect(me.api.findGroups({ cursor: second.next })).rejects.toThrow(/Search again/);
  expect(await getErrorCode(me.api.findGroups({ cursor: 'interests.1.' }))).toBe('invalid');
});
