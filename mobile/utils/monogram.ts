import { splitGraphemes } from 'unicode-segmenter/grapheme';

const VALID_INITIAL = /[\p{L}\p{N}\p{So}]/u;
// Two Arabic letters would join into a word, and two Chinese characters or emoji would not fit.
const NARROW_INITIAL = /^[\p{Lu}\p{Ll}\d][\u0300-\u036f]*$/u;

/** Returns the initials of the first and last word, since similar names usually differ at the end. */
export function getMonogram(name: string): string {
  const [first = '#', ...laterInitials] = name
    .split(/\s+/)
    .flatMap(
      (word) => [...splitGraphemes(word)].find((letter) => VALID_INITIAL.test(letter)) ?? [],
    );
  const last = laterInitials.at(-1) ?? '';
  return (
    NARROW_INITIAL.test(first) && NARROW_INITIAL.test(last) ? first + last : first
  ).toUpperCase();
}
