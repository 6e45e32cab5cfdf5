import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { MAX_SORTED_MATCHES } from '../../server/src/domain/discovery/ranking';
import { createTestGroup, signIn } from '../support/people';
import { seedGroups } from '../support/search/seedGroups';
import { NO_LIMITS, startTestServer } from '../support/server';

const server = await startTestServer({ limits: NO_LIMITS });
afterAll(() => server.close());
beforeEach(() => server.database.query('delete from conversations'));
const owner = await signIn(server, 'Owner');
const { api } = await signIn(server, 'Nia', { interestTags: ['hiking', 'camping'] });

const IN_LEEDS = { language: 'en', area: 'Leeds' };
const findNames = async (query) => (await api.findGroups(query)).items.map(({ name }) => name);

describe.each([1, MAX_SORTED_MATCHES])('among %i larger distant groups', (distantCount) => {
  test.each([{}, { q: 'hike' }, { tags: ['hiking'] }])(
    '%j ranks area and language, area, language, and then the rest',
    async (query) => {
      const tags = ['hiking'];
      const distantGroup = { name: 'Distant', tags: ['hiking', 'camping'], memberCount: 90 };
      await seedGroups(server.database, [
        ...Array(distantCount).fill(distantGroup),
        { name: 'Language', tags, language: 'en', area: 'Denver', memberCount: 30 },
        { name: 'Area', tags, language: 'pl', area: 'Leeds', memberCount: 20 },
        { name: 'Both', tags, ...IN_LEEDS },
        { name: 'No shared interest', tags: ['music'], ...IN_LEEDS },
      ]);
      const names = await findNames({ ...query, ...IN_LEEDS });
      expect(names.slice(0, 4)).toEqual(['Both', 'Area', 'Language', 'Distant']);
    },
  );
});

test('local suggestions with more shared interests rank first', async () => {
  await seedGroups(server.database, [
    { name: 'One', tags: ['hiking'], ...IN_LEEDS, memberCount: 50 },
    { name: 'Two', tags: ['hiking', 'camping'], ...IN_LEEDS },
  ]);
  expect(await findNames(IN_LEEDS)).toEqual(['Two', 'One']);
});

test('a local group with the searched interest ranks above a distant one named after it', async () => {
  await seedGroups(server.database, [
    { name: 'Mumbai Hikers', tags: ['hiking'], memberCount: 50 },
    { name: 'Dales Crew', tags: ['hiking'], ...IN_LEEDS },
  ]);
  expect(await findNames({ q: 'hike', ...IN_LEEDS })).toEqual(['Dales Crew', 'Mumbai Hikers']);
});

test.each([
  [' LEEDS ', 'Leeds, West Yorkshire', true],
  ['Headingley, Leeds', 'Leeds', true],
  ['North Leeds', 'Leeds', true],
  ['Leeds UK', 'Headingley, Leeds', true],
  ['Leeds LS6', 'North Leeds', true],
  ['北京市朝阳区', '北京', true],
  ['Koeln', 'Köln', true],
  ['北京', '北京市朝阳区', true],
  ['New York', 'New Delhi', false],
  ['New York', 'York', false],
  ['York', 'West Yorkshire', false],
  ['???', 'Leeds', false],
])('for a user in %j, a group in %j has isInArea %s', async (userArea, area, isInArea) => {
  await createTestGroup(owner, [], { area });
  expect((await api.findGroups({ area: userArea })).items).toMatchObject([{ isInArea }]);
});

test('a language and an area are normalized when stored', async () => {
  const group = await createTestGroup(owner, [], { language: ' EN ', area: '  North   Leeds ' });
  expect(group).toMatchObject({ language: 'en', area: 'North Leeds' });
});

test('a renamed group is still found by its area', async () => {
  const { id } = await createTestGroup(owner, [], IN_LEEDS);
  await owner.api.patchGroup(id, { name: 'Renamed' });
  expect(await findNames({ q: 'leeds' })).toEqual(['Renamed']);
});

test('a language and an area can be removed', async () => {
  const { id } = await createTestGroup(owner, [], IN_LEEDS);
  const group = await owner.api.patchGroup(id, { language: null, area: '' });
  expect(group).toMatchObject({ language: null, area: null });
  expect(await findNames({ q: 'leeds' })).toEqual([]);
});

test.each([
  ['language', 'xx', 'Pick a language from the list.'],
  ['language', 'constructor', 'Pick a language from the list.'],
  ['area', 'x'.repeat(41), 'The area can have up to 40 characters.'],
])('the %s %j is rejected with the cause', async (field, value, message) => {
  const expectedError = { code: 'invalid', message };
  await expect(createTestGroup(owner, [], { [field]: value })).rejects.toMatchObject(expectedError);
  await expect(api.findGroups({ [field]: value })).rejects.toMatchObject(expectedError);
});

test.each([
  IN_LEEDS,
  ...['leeds', 'leds', 'summit', 'secret plans', 'slow easy hike'].map((q) => ({ q })),
])('%j does not find a private group by its area or description', async (query) => {
  const details = { description: 'Secret summit', tags: ['hiking'], ...IN_LEEDS };
  await createTestGroup(owner, [], { ...details, isPublic: false });
  expect(await findNames(query)).toEqual([]);
});
