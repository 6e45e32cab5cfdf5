import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Length as people see it: a flag or a family emoji is one character. */
export const characterCount = (text: string): number => countGraphemes(text);

// The longest emoji take 15 code units, so this bounds the size of any honest text.
const MAX_UNITS_PER_CHARACTER = 16;
// PostgreSQL can store neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
// Controls, zero-width spaces and direction overrides ride along with pasted text. Joiners stay:
// emoji and Persian need them.
const PASTED_DEBRIS = /(?![\t\n\r])[\p{Cc}\u200B\u202A-\u202E\u2066-\u2069\uFEFF]/gu;
const INVISIBLE = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u;

export function tidyParagraphs(text: string): string {
  const tidy = text.replace(PASTED_DEBRIS, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
  return INVISIBLE.test(tidy) ? '' : tidy;
}

export const tidyLine = (text: string): string => tidyParagraphs(text).replace(/\s+/g, ' ');

/** Text that a person typed: tidied, then measured. `subject` opens the refusal, as in "The name". */
export function typedText(
  subject: string,
  { min, max }: { min: number; max: number },
  tidy = tidyLine,
) {
  const tooLong = `${subject} can have up to ${max.toLocaleString('en')} characters.`;
  const tooShort =
    min > 1 ? `${subject} needs at least ${min} characters.` : `${subject} is empty.`;
  return z
    .string(tooShort)
    .max(max * MAX_UNITS_PER_CHARACTER, { error: tooLong, abort: true })
    .refine((text) => !UNSTORABLE.test(text), {
      error: `${subject} has a broken character. Type it again.`,
      abort: true,
    })
    .overwrite(tidy)
    .refine((text) => characterCount(text) >= min, tooShort)
    .refine((text) => characterCount(text) <= max, tooLong);
}

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

/** The form in which text is searched: no case, accents or punctuation, and one space between words. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(
      /(?=\p{M})\p{Diacritic}|[\p{Default_Ignorable_Code_Point}\u0640\u0653-\u0655'’ʼ]/gu,
      '',
    )
    .replace(/[ßæœøđðþłħıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{M}\p{N}\p{So}]+/gu, ' ')
    .normalize('NFC')
    .trim();
}
