import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Length as people see it: a flag or a family emoji is one character. */
export const countCharacters = (text: string): number => countGraphemes(text);

/** For minimum lengths: a whole name, such as the Thai ปู, can be a single grapheme. */
const countVisibleCodePoints = (text: string): number =>
  [...text.replace(/\p{Default_Ignorable_Code_Point}/gu, '')].length;

// The longest emoji take 15 code units, so this bounds the size of any valid text.
const MAX_UNITS_PER_CHARACTER = 16;
// PostgreSQL can store neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Controls, soft hyphens, zero-width spaces and direction overrides are common in pasted text.
// Joiners stay: emoji and Persian need them.
const CONTROL_CHARACTER_PATTERN =
  /(?![\t\n])[\p{Cc}\u00AD\u200B\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;
// A paragraph in two scripts may need these. In a name they would only pad its length.
const DIRECTION_MARKS = /[\u061C\u200E\u200F]/g;
const INVISIBLE = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u;

export function normalizeMultilineText(text: string): string {
  const normalized = text
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .normalize('NFC')
    .trim();
  return INVISIBLE.test(normalized) ? '' : normalized;
}

export const normalizeLine = (text: string): string =>
  normalizeMultilineText(text.replace(DIRECTION_MARKS, '')).replace(/\s+/g, ' ');

/** Many keypads type their own script's digits, which Unicode always lists in runs from 0 to 9. */
export const toAsciiDigits = (text: string): string =>
  text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0) ?? 0;
    let index = 0;
    while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - index - 1))) index++;
    return String(index % 10);
  });

/** Text that a person typed: normalized, then measured. `subject` starts each error, as in "The name". */
export function createTextSchema(
  subject: string,
  { min, max }: { min: number; max: number },
  normalize = normalizeLine,
) {
  const tooLongMessage = `${subject} can have up to ${max.toLocaleString('en')} characters.`;
  const tooShortMessage =
    min > 1 ? `${subject} needs at least ${min} characters.` : `${subject} is empty.`;
  return z
    .string(tooShortMessage)
    .max(max * MAX_UNITS_PER_CHARACTER, { error: tooLongMessage, abort: true })
    .refine((text) => !UNSTORABLE.test(text), {
      error: `${subject} has a broken character. Type it again.`,
      abort: true,
    })
    .overwrite(normalize)
    .refine((text) => countVisibleCodePoints(text) >= min, tooShortMessage)
    .refine((text) => countCharacters(text) <= max, tooLongMessage);
}

// Letters that Unicode does not split into a base and an accent, or that keyboards disagree on.
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ə: 'e',
  ς: 'σ',
  ک: 'ك',
  ی: 'ي',
  ى: 'ي',
  ة: 'ه',
  ہ: 'ه',
  ٱ: 'ا',
  ך: 'כ',
  ם: 'מ',
  ן: 'נ',
  ף: 'פ',
  ץ: 'צ',
};

const KATAKANA_PATTERN = /[\u30A1-\u30F6]/g;
const KATAKANA_OFFSET = 0x60;
const toHiragana = (katakana: string) =>
  String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);

/** The form in which text is searched: no case, accents or punctuation, and one space between words. */
export function foldForSearch(text: string): string {
  return (
    toAsciiDigits(text)
      // Typed as an apostrophe, it would decompose into a space.
      .replaceAll('´', '')
      .normalize('NFKD')
      .toUpperCase()
      .toLowerCase()
      .replace(
        /(?=\p{M})\p{Diacritic}|[\p{Default_Ignorable_Code_Point}\u0640\u0653-\u0655'’‘ʼʻ`]/gu,
        '',
      )
      .replace(/\p{L}/gu, (letter) => BASE_LETTERS[letter] ?? letter)
      .replace(KATAKANA_PATTERN, toHiragana)
      .replace(/[^\p{L}\p{M}\p{N}\p{So}]+/gu, ' ')
      .normalize('NFC')
      .trim()
  );
}

// How these characters are spelled out, for example on a keyboard that lacks them.
const EXPANDED_SPELLINGS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  å: 'aa',
  ø: 'oe',
  đ: 'dj',
  '&': ' and ',
  '+': ' and ',
};

/**
 * Returns the folded `text`, followed by its expanded spelling if that differs: "Köln" gives "koln"
 * and "koeln". Two texts match if any of their spellings do.
 */
export function listSearchSpellings(text: string): string[] {
  const expandedText = [...text.normalize('NFKC').toLowerCase()]
    .map((character) => EXPANDED_SPELLINGS[character] ?? character)
    .join('')
    .replace(/ ['’]?n['’]? /g, ' and ');
  return [...new Set([text, expandedText].map(foldForSearch))];
}
