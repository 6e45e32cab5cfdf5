import { foldForSearch } from '@farhail/protocol';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { signIn } from '../support/people';
import { NO_LIMITS, startTestServer } from '../support/server';
import { seedMembers } from './userHelpers';

// Test databases have locale C, in which PostgreSQL knows no letters beyond ASCII.
const server = await startTestServer({ limits: NO_LIMITS });
afterAll(() => server.close());
const me = await signIn(server, 'Me');

/** Each name, with ways of typing it. */
const SPELLINGS = {
  'Ötztal Café': [
    'otztal',
    'CAFE',
    'Ötztal Café'.normalize('NFD'),
    'ＣＡＦＥ',
    'tzt',
    'talca',
    'cafe otztal',
    'z',
    'zt',
  ],
  'Große Straße': ['STRASSE', 'grossestr'],
  'O’Brien & Sons': ["o'brien", 'o brien', 'obrien sons'],
  'A-1 Taxi Co.': ['a1', 'a 1 taxi', 'A1TAXI'],
  NightRiders: ['night riders', 'night-rid'],
  'Такси МОСКВА': ['москва', 'ОСК', 'м', 'кв', 'моксва'],
  Οδηγοί: ['ΟΔΗΓΟΙ'],
  北京登山俱乐部: ['登山', '山', '登山俱乐部', '登山具乐部'],
  '서울 등산': ['등산', '서울등산'],
  'سائقو دُبي': ['دبي'],
  'Đà Lạt': ['da lat', 'dalat'],
  '🚚 Convoy': ['🚚', 'convoy'],
  '100% Diesel': ['100%', '%'],
  '???': ['???', '?'],
  BMW: ['bwm', 'bnw', 'bw', 'bmww'],
  K9: ['k9', '9k', 'k8', 'k99'],
};
const NAMES = Object.keys(SPELLINGS);
const addGroup = (name, tags = []) =>
  me.api.createGroupConversation({ name, tags, isPublic: true });
for (const name of NAMES) await addGroup(name);

const findNames = async (q: string) =>
  (await me.api.findGroups({ q })).items.map(({ name }) => name);

test.each(Object.entries(SPELLINGS))(
  '“%s” is found however it is typed',
  async (name, spellings) => {
    for (const typed of spellings) expect(await findNames(typed), typed).toContain(name);
    expect((await findNames(name))[0]).toBe(name);
  },
);

test('wildcards, quotes and unrelated words find nothing', async () => {
  for (const typed of ['_', '%%', '\\', '.*', "' or 1=1 --", 'zebra', 'qq', '海'])
    expect(await findNames(typed), typed).toEqual([]);
});

test('a tag’s name finds its groups while it is being typed, with a # and with a typo', async () => {
  await addGroup('Mud club', ['offroad']);
  for (const typed of ['of', 'offr', 'Off-road', '#', '#off', '#OFFROAD', 'road', 'ofroad'])
    expect(await findNames(typed), typed).toContain('Mud club');
});

test('an exact name comes first, then a word’s start, any part, a tag and a typo, whatever their size', async () => {
  const names = ['Camping', 'Lake camping', 'Wildcamping', 'Tents', 'Champing bits'];
  for (const [index, name] of names.entries()) {
    const { id } = await addGroup(name, name === 'Tents' ? ['camping'] : []);
    await seedMembers(server, id, index);
  }
  expect(await findNames('camping')).toEqual(names);
  expect((await findNames('#camp'))[0]).toBe('Tents');
});

const nameArbitrary = fc
  .constantFrom(...NAMES.filter(foldForSearch))
  .map((name) => ({ name, letters: [...foldForSearch(name).replaceAll(' ', '')] }));
const SEEDED = { seed: 4, numRuns: 80 };

test('any part of a name finds it', () =>
  fc.assert(
    fc.asyncProperty(
      nameArbitrary,
      fc.nat(),
      fc.nat(8),
      async ({ name, letters }, offset, extra) => {
        const start = offset % letters.length;
        expect(await findNames(letters.slice(start, start + 1 + extra).join(''))).toContain(name);
      },
    ),
    SEEDED,
  ));

const TYPOS = {
  wrong: (letters, index) => letters.with(index, 'x'),
  extra: (letters, index) => letters.toSpliced(index, 0, 'я'),
  missing: (letters, index) => letters.toSpliced(index, 1),
  swapped: (letters, index) =>
    letters.toSpliced(index, 2, ...letters.slice(index, index + 2).reverse()),
};

test.each(Object.entries(TYPOS))(
  'a name is found with one letter %s, anywhere in it',
  (_kind, addTypo) =>
    fc.assert(
      fc.asyncProperty(nameArbitrary, fc.nat(), async ({ name, letters }, offset) => {
        expect(await findNames(addTypo(letters, offset % letters.length).join(''))).toContain(name);
      }),
      { ...SEEDED, numRuns: 40 },
    ),
);
