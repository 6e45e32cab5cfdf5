import { splitGraphemes } from 'unicode-segmenter/grapheme';

const SHOWABLE = /[\p{L}\p{N}\p{So}]/u;
// Two Arabic letters would join into a word, and two Chinese characters or emoji would not fit.
const PAIRABLE = /^[\p{Lu}\p{Ll}\d][\u0300-\u036f]*$/u;

/** Returns the initials of the first and last word, since similar names usually differ at the end. */
export function monogramOf(name: string): string {
  const [first = '#', ...laterInitials] = name
    .split(/\s+/)
    .flatMap((word) => [...splitGraphemes(word)].find((letter) => SHOWABLE.test(letter)) ?? []);
  const last = laterInitials.at(-1) ?? '';
  return (PAIRABLE.test(first) && PAIRABLE.test(last) ? first + last : first).toUpperCase();
}
