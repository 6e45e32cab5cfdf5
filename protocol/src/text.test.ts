import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { MessageText } from './messages';
import { ProfileForm } from './people';
import {
  countCharacters,
  foldForSearch,
  listSearchSpellings,
  normalizeLine,
  normalizeMultilineText,
} from './text';

const Name = ProfileForm.shape.displayName;
const getErrorMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;
const assertProperty = (arbitrary, check) =>
  fc.assert(fc.property(arbitrary, check), { seed: 1, numRuns: 2000 });

const FAMILY = '👨‍👩‍👧‍👦';
const SCOTLAND = '🏴󠁧󠁢󠁳󠁣󠁴󠁿';
const KISS = '👩🏽‍❤️‍💋‍👨🏿';
const typedTextArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 1 }),
    fc.constantFrom(
      ...' \u00A0\t\r\n\u200B\u200D\u200E\u202E\uFEFF\u0301\u0308-’.aeİıßẞΣςᾳやがｶﾞ한йकिी',
      FAMILY,
    ),
  ),
});

test.each([
  'Zoë O’Brien-Núñez',
  'Nguyễn Thị Hương',
  'Александр',
  'محمد علي',
  'علی\u200Cرضا',
  'שרה כהן',
  'प्रिया शर्मा',
  'สมชาย ใจดี',
  '李娜',
  '𠮷田',
  '김민준',
  `Mo ${FAMILY}${SCOTLAND}`,
])('the name %s is kept as it was typed', (name) => {
  expect(Name.parse(name)).toBe(name);
});

test.each([
  ['spaces of every width', ' Ana \u00A0\u3000María\t'],
  ['a line break', 'Ana\r\nMaría\n'],
  ['a vertical tab, which is a line break in word processors', 'Ana\vMaría'],
  ['a separate accent', 'Ana Mari\u0301a'],
  ['invisible marks from a paste', '\uFEFF\u202AAna Ma\u200Bría\u202C'],
  ['direction marks around it', '\u200E Ana María \u200F'],
  ['a soft hyphen and a word joiner', 'Ana\u2060 Ma\u00ADría'],
])('a name with %s is the same as the clean one', (_, name) => {
  expect(Name.parse(name)).toBe('Ana María');
});

test.each([
  '',
  ' ',
  'A',
  ' e\u0301 ',
  'A\u200D',
  '\u3164\u3164',
  '\u2800\u2800',
  '\u200D \u200D',
  'A\u200E',
])('the name %j is too short', (name) =>
  expect(getErrorMessage(Name, name)).toBe('Your name needs at least 2 characters.'),
);

test.each([
  'x',
  'ệ'.normalize('NFD'),
  '山',
  '한'.normalize('NFD'),
  'ที่',
  '🇦🇹',
  FAMILY,
  SCOTLAND,
  KISS,
])('a message holds exactly 2,000 of %s', (character) => {
  expect(countCharacters(MessageText.parse(character.repeat(2000)))).toBe(2000);
  expect(getErrorMessage(MessageText, character.repeat(2001))).toBe(
    'The message can have up to 2,000 characters.',
  );
});

test('a message keeps its lines and its inner spacing', () => {
  expect(MessageText.parse('\n Gate  4:\r\n\r\n\t<b>%_\\</b>\rOver\u2028Out ')).toBe(
    'Gate  4:\n\n\t<b>%_\\</b>\nOver\nOut',
  );
});

test('a letter with thousands of accents is too long', () => {
  expect(getErrorMessage(Name, `Zo${'\u0301'.repeat(100_000)}`)).toBe(
    'Your name can have up to 30 characters.',
  );
});

test.each(['Hi\0', 'Hi \uD83D'])(
  '%j, which no database can hold, is rejected with the cause',
  (text) => {
    expect(getErrorMessage(MessageText, text)).toBe(
      'The message has a broken character. Type it again.',
    );
  },
);

test.each([
  ['Ötztal Café', 'otztal  CAFE'],
  ['Straße', 'STRASSE'],
  ['İSTANBUL Işık', 'istanbul isik'],
  ['Łódź Ærø', 'lodz aero'],
  ['Đà Nẵng', 'da nang'],
  ['Azərbaycan', 'azerbaycan'],
  ['O’Brien’s', 'obriens'],
  ['O´Brien`s', "O'Brien's"],
  ['Hawaiʻi', "Hawai'i"],
  ['Fleet-North (24/7)', 'fleet north 24 7'],
  ['Fleet\u200BNorth', 'fleetnorth'],
  ['ΟΔΟΣ Αθήνας', 'οδός αθηνας'],
  ['МОСКВА Ёлки', 'москва елки'],
  ['أَحْمَـد', 'احمد'],
  ['تاکسی ۲۴', 'تاكسي 24'],
  ['שָׁלוֹם', 'שלום'],
  ['ＴＡＸＩ　２４', 'taxi 24'],
  ['ﾄﾞﾗｲﾌﾞ', 'ドライブ'],
  ['❤️', '❤'],
  ['ハイキング', 'はいきんぐ'],
  ['فاطمة', 'فاطمه'],
  ['مصطفى', 'مصطفي'],
])('%s is found by %s', (name, query) => {
  expect(foldForSearch(name)).toBe(foldForSearch(query));
});

test.each(['登山俱乐部', '등산', 'किताब', 'เดิน', '🚕'])('a search keeps all of %s', (text) => {
  expect(foldForSearch(text)).toBe(text);
});

test.each([
  ['Leeds', ['leeds']],
  ['KÖLN'.normalize('NFD'), ['koln', 'koeln']],
  ['Århus', ['arhus', 'aarhus']],
  ['B&B', ['b b', 'b and b']],
  ['Rock ’n’ Roll', ['rock n roll', 'rock and roll']],
])('the search spellings of %s are %j', (text, expected) => {
  expect(listSearchSpellings(text)).toEqual(expected);
});

test('text that the app has normalized is not changed again by the server', () => {
  assertProperty(typedTextArbitrary, (text) => {
    for (const normalizeText of [normalizeLine, normalizeMultilineText, foldForSearch])
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
  });
});

test('composed and decomposed spellings are stored and searched alike', () => {
  assertProperty(typedTextArbitrary, (text) => {
    for (const normalizeText of [normalizeLine, foldForSearch])
      expect(normalizeText(text.normalize('NFD'))).toBe(normalizeText(text.normalize('NFC')));
  });
});

test('a search in capitals finds what a search in small letters finds', () => {
  assertProperty(typedTextArbitrary, (text) => {
    expect(foldForSearch(text.toUpperCase())).toBe(foldForSearch(text.toLowerCase()));
  });
});

test.each(['ปู', 'श्री', FAMILY])('the name %j is long enough, in code points', (name) => {
  expect(Name.parse(name)).toBe(name);
});
