import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { Email, ProfileForm, SignInCode, USER_CODE, UserCode } from './people';
import { InterestTags } from './tags';

const getErrorMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test.each([
  [' Ana@Example.COM\n', 'ana@example.com'],
  ['ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'ana@example.com'],
  ['ana@example。com', 'ana@example.com'],
  ['\u202Aana@example.com\u202C\u200B', 'ana@example.com'],
  ['o’brien+fleet@mail.example.com', "o'brien+fleet@mail.example.com"],
  ['İnci@example.com', 'inci@example.com'],
  ['Jo\u0308rg@Bücher.example', 'jörg@bücher.example'],
  ['用户@例子.example', '用户@例子.example'],
])('the address %j signs in as %s', (input, address) => {
  expect(Email.parse(input)).toBe(address);
  expect(Email.parse(address)).toBe(address);
});

test.each([
  '',
  'ana',
  'ana@example',
  'ana@example..com',
  'ana maria@example.com',
  'ana@example.com,ben@example.com',
  'Ana <ana@example.com>',
  'ana@example.com\nben@example.com',
  `${'a'.repeat(250)}@example.com`,
  null,
])('%j is not one address, and the error shows one', (input) => {
  expect(getErrorMessage(Email, input)).toContain('name@example.com');
});

test('a sign-in code can be typed on the keypad of any script', () => {
  for (const numberingSystem of Intl.supportedValuesOf('numberingSystem')) {
    for (const code of [102938, 475665]) {
      const input = code.toLocaleString('en', { numberingSystem, useGrouping: false });
      if (/^\p{Nd}+$/u.test(input))
        expect(SignInCode.safeParse(input).data, numberingSystem).toBe(`${code}`);
    }
  }
});

test.each(['012 345', ' 012-345\n', '012\u2011345', '\u200E012345'])(
  'the code %j is 012345',
  (input) => {
    expect(SignInCode.parse(input)).toBe('012345');
  },
);

test.each(['12345', '1234567', '12345O', 123456])('the code %j is rejected', (input) => {
  expect(getErrorMessage(SignInCode, input)).toBe('The code has 6 digits.');
});

test('a user code is the same in any case and width, with any spaces and dashes', () => {
  const toFullWidth = (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0);
  const keystroke = fc.tuple(
    fc.constantFrom(...USER_CODE.alphabet),
    fc.constantFrom(String, toFullWidth, (letter) => letter.toLowerCase()),
    fc.constantFrom('', '', ' ', '-', '–', '\u00A0', '\u200B'),
  );
  const keystrokes = fc.array(keystroke, {
    minLength: USER_CODE.length,
    maxLength: USER_CODE.length,
  });
  fc.assert(
    fc.property(keystrokes, (keys) => {
      const input = keys.map(([letter, style, gap]) => style(letter) + gap).join('');
      expect(UserCode.parse(input)).toBe(keys.map(([letter]) => letter).join(''));
      expect(getErrorMessage(UserCode, `${input}A`)).toBe('A code has 8 letters and digits.');
    }),
    { seed: 1 },
  );
});

test('interests are counted without repeats, and come only from the list', () => {
  const fiveTags = ['hiking', 'driving', 'travel', 'taxi', 'family'];
  expect(InterestTags.parse([...fiveTags, ' Hiking '])).toEqual(fiveTags);
  expect(getErrorMessage(InterestTags, [...fiveTags, 'music'])).toBe('Pick up to 5 interests.');
  expect(getErrorMessage(InterestTags, ['knitting'])).toBe('Pick interests from the list.');
});

test.each([
  ['its exact form', 'Deleted user'],
  ['capitals', 'DELETED USER'],
  ['no space', 'deleteduser'],
  ['more spaces', ' D e l e t e d   user '],
  ['punctuation', '[Deleted_user.]'],
  ['accents', 'Délètêd üser'],
  ['invisible characters', 'Dele\u200Dted\u3164user\u2800'],
  ['full-width letters', 'Ｄｅｌｅｔｅｄ ｕｓｅｒ'],
  ['mathematical letters', '𝐃𝐞𝐥𝐞𝐭𝐞𝐝 𝐮𝐬𝐞𝐫'],
  ['small capitals', 'ᴅᴇʟᴇᴛᴇᴅ ᴜꜱᴇʀ'],
  ['Cyrillic letters', 'D\u0435l\u0435t\u0435\u0501 u\u0455\u0435r'],
  ['Greek capitals', 'D\u0395L\u0395\u03A4\u0395D USER'],
  ['a capital I', 'DeIeted user'],
  ['a digit', 'De1eted user'],
  ['a vertical bar', 'De|eted user'],
])('the name of deleted accounts is rejected with %s', (_, name) => {
  expect(getErrorMessage(ProfileForm.shape.displayName, name)).toBe(
    'That name is kept for deleted accounts. Choose another.',
  );
});

test.each(['Deleted', 'Undeleted user', 'Delete Duse', 'Дмитрий'])(
  'the name %j is accepted',
  (name) => {
    expect(ProfileForm.shape.displayName.parse(name)).toBe(name);
  },
);
