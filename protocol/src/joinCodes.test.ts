import { expect, test } from 'vitest';
import { createJoinLink, JoinCode, parseJoinLink } from './joinCodes';

const CODE = 'ABCD2345JKMN';

test.each([
  ['lower case', 'abcd2345jkmn'],
  ['spaces', ' abcd 2345\u00a0jk mn\n'],
  ['dashes of any kind', 'ABCD–2345‑JKMN'],
  ['quotes and a full stop', '“ABCD2345JKMN”.'],
  ['full-width characters', 'ＡＢＣＤ－２３４５－ＪＫＭＮ'],
  ['Arabic digits and direction marks', '\u200fABCD-٢٣٤٥-JKMN\u200e'],
  ['a link', createJoinLink(CODE)],
  ['a link without dashes', `farhail://join/${CODE}`],
  [
    'a forwarded message',
    `[09:14] Dana: Join “Fleet” on Farhail: ${createJoinLink(CODE)}\nThanks!`,
  ],
  ['a group name that resembles a code', `Join “Taxi-Rank-West”: ${createJoinLink(CODE)}`],
  ['a phone number after the link', `${createJoinLink(CODE)} or call 0800-1234-5678`],
  ['words around a link without dashes', `Join us: farhail://join/${CODE}. Thanks!`],
])('a join code is parsed from input with %s', (_description, input) => {
  expect(JoinCode.parse(input)).toBe(CODE);
});

test.each(['', 'ABCD2345', 'ABCD-2345-JKMNP', 'Join my group on Farhail'])(
  '"%s" is rejected with the expected length',
  (input) => {
    expect(JoinCode.safeParse(input).error.issues).toMatchObject([
      { message: 'A join code has 12 letters and digits.' },
    ]);
  },
);

test('a URL with another path is not a join link', () => {
  expect(parseJoinLink('farhail://expo-development-client/?url=x')).toBeUndefined();
});
