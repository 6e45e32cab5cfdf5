import { splitGraphemes } from 'unicode-segmenter/grapheme';

const SHOWABLE = /[\p{L}\p{N}\p{So}]/u;
// Two Arabic letters would join into a word, and two Chinese characters or emoji would not fit.
const PAIRABLE = /^[\p{Lu}\p{Ll}\d][\u0300-\u036f]*$/u;

/** The one or two characters that stand for a name on its avatar. */
export function monogramOf(name: string): string {
  const [first = '#', second = ''] = name
    .split(/\s+/)
    .flatMap((word) => [...splitGraphemes(word)].find((letter) => SHOWABLE.test(letter)) ?? []);
  return (PAIRABLE.test(first) && PAIRABLE.test(second) ? first + second : first).toUpperCase();
}
