import { afterAll, beforeEach, expect, test } from 'vitest';
import { signIn } from '../support/people';
import { seedGroups } from '../support/search/seedGroups';
import { NO_LIMITS, startTestServer } from '../support/server';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(() => server.close());
beforeEach(() => server.database.query('delete from conversations'));
const { api } = await signIn(server, 'Nia');

const addGroups = (...groups) => seedGroups(server.database, groups);
const findResults = async (q) => (await api.findGroups({ q })).items;
const findNames = async (q) => (await findResults(q)).map(({ name }) => name);

test.each([
  ['hike', 'hiking'],
  ['Hikers', 'hiking'],
  ['walking', 'hiking'],
  ['drivers', 'driving'],
  ['bike', 'cycling'],
  ['lorries', 'trucking'],
  ['deliveries', 'delivery'],
  ['real estate', 'property'],
  ['fotball', 'sports'],
  ['foootball', 'sports'],
  ['footbell', 'sports'],
  ['fotoball', 'sports'],
])('“%s” finds a group tagged %s', async (query, tag) => {
  await addGroups({ name: 'Tagged', tags: [tag] }, { name: 'Other', tags: ['music'] });
  expect(await findNames(query)).toEqual(['Tagged']);
});

test('“cycle” ranks a cycling group above a larger one named after motorcycles', async () => {
  await addGroups(
    { name: 'Motorcycle Club', tags: ['motorcycles'], memberCount: 90 },
    { name: 'Sunday Spinners', tags: ['cycling'] },
  );
  expect(await findNames('cycle')).toEqual(['Sunday Spinners', 'Motorcycle Club']);
});

test('descriptions and areas rank below names and tags', async () => {
  await addGroups(
    { name: 'Description', description: 'We camped by the lake.', memberCount: 40 },
    { name: 'Area', area: 'Camp Hill', memberCount: 30 },
    { name: 'Tag', tags: ['camping'], memberCount: 20 },
    { name: 'Camp Crew' },
  );
  expect(await findResults('camp')).toMatchObject([
    { name: 'Camp Crew', match: 'name' },
    { name: 'Tag', match: 'interest' },
    { name: 'Description', match: 'details' },
    { name: 'Area', match: 'details' },
  ]);
});

test.each([
  ['koeln', { name: 'Köln' }],
  ['Köln', { name: 'Taxi Koeln' }],
  ['duesseldorf', { area: 'Düsseldorf' }],
  ['fish and chips', { name: 'Fish&Chips' }],
  ['رحله', { description: 'رحلة كل جمعة' }],
  ['はいきんぐ', { name: '東京ハイキング' }],
  ['长城', { description: '每周末一起去长城徒步。' }],
  ['ПРОБКИ', { description: 'Заказы, пробки и аэропорты' }],
  ['bakeries', { name: 'Corner Bakery' }],
  ['rambling', { name: 'Ridge Ramblers' }],
  ['manch', { area: 'Greater Manchester' }],
])('“%s” finds %j without counting as a typo', async (query, details) => {
  await addGroups({ name: 'Target', ...details });
  expect(await findResults(query)).toMatchObject([
    { match: expect.stringMatching(/name|details/) },
  ]);
});

test('“hiking group” also finds hiking groups that are not named so', async () => {
  await addGroups({ name: 'Mumbai Hiking Group' }, { name: 'Dales Crew', tags: ['hiking'] });
  expect(await findNames('hiking group')).toEqual(['Mumbai Hiking Group', 'Dales Crew']);
});

test('a word that no group matches is left out', async () => {
  await addGroups({ name: 'Dales Crew', tags: ['hiking'] }, { name: 'Other' });
  expect(await findResults('relaxed hiking')).toMatchObject([
    { name: 'Dales Crew', match: 'someWords' },
  ]);
});

test.each([
  ['a typo in an area', 'manchster', { area: 'Greater Manchester' }],
  ['swapped letters in an area', 'oxfrod', { area: 'Oxford' }],
  ['a typo in both words', 'hikking leds', { tags: ['hiking'], area: 'Leeds' }],
  ['another suffix', 'москвы', { area: 'Москва' }],
  ['an American spelling', 'watercolor', { description: 'Pens and watercolour' }],
  ['two words typed as one', 'foodbank', { description: 'Shifts at the food bank' }],
  ['two interests typed as one', 'dogwalking', { tags: ['pets', 'walking'] }],
  ['two words without spaces', '北京徒步', { area: '北京', description: '去长城徒步' }],
  ['a sentence', 'anyone want to go hiking', { tags: ['hiking'] }],
  ['an interest among unknown words', 'wild swimming cornwall', { tags: ['swimming'] }],
])('%s, as in “%s”, finds the group', async (_kind, query, details) => {
  await addGroups({ name: 'Target', ...details }, { name: 'Other', tags: ['pets'] });
  expect(await findNames(query)).toEqual(['Target']);
});

test('a word that starts with a stop word is not split', async () => {
  await addGroups({ name: 'Target', description: 'We rest on Sundays' });
  expect(await findNames('forrest')).toEqual([]);
});

test('an area is kept when a word has to be left out', async () => {
  await addGroups(
    { name: 'Local', tags: ['cycling'], area: 'Bristol' },
    { name: 'Gravel Cycling', tags: ['cycling'], area: 'Denver', memberCount: 90 },
  );
  expect(await findNames('gravel cycling bristol')).toEqual(['Local']);
});

test('no word is left out if a group matches them all', async () => {
  await addGroups({ name: 'Fleet North' }, { name: 'Fleet South' });
  expect(await findNames('north fleet')).toEqual(['Fleet North']);
});

test('a typo in one of two words finds names with those words in either order', async () => {
  await addGroups({ name: 'Fleet North' }, { name: 'North Fleet' }, { name: 'North Shore' });
  expect((await findNames('north flet')).sort()).toEqual(['Fleet North', 'North Fleet']);
});

test('approximate results continue on the next page', async () => {
  await addGroups(...Array.from({ length: 25 }, () => ({ name: 'Fleet North' })));
  const { next: cursor } = await api.findGroups({ q: 'north flet' });
  expect((await api.findGroups({ q: 'north flet', cursor })).items).toHaveLength(5);
});

test.each(['qq:* & !zz | (xx', "zzzz':*", 'q '.repeat(39) + 'z', 'ﷺ'.repeat(80), '🦓🦓🦓'])(
  'the query %j is treated as text',
  async (query) => {
    await addGroups({ name: 'Fleet North', description: 'Dispatch' });
    expect(await findNames(query)).toEqual([]);
  },
);
