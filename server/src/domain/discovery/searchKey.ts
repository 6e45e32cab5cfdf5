import { foldForSearch } from '@farhail/protocol';
import { and, like } from 'drizzle-orm';
import { conversations, withoutSpaces } from '../../db/schema';

export const TRIGRAM = 3;
const SPACER = '0';

/** A group's folded name without its spaces, so that spacing never decides a match. */
export const nameLetters = withoutSpaces(conversations.searchName);

export const lettersOf = (folded: string) => [...folded.replaceAll(' ', '')];

/** In locale C, pg_trgm skips all but ASCII letters and digits, so the rest is spelled in those. */
const inAscii = (folded: string) =>
  folded.replace(/[^a-z0-9 ]/gu, (letter) => Number(letter.codePointAt(0)).toString(36));

/** The punctuation that folding drops, each mark as a word of its own. */
const marksIn = (text: string) =>
  [...new Set(text)]
    .filter((mark) => mark !== ' ' && !foldForSearch(mark))
    .map((mark) => SPACER + SPACER + inAscii(mark));

/**
 * What the trigram index holds of a name: its words, the words run together, its letters set apart,
 * which gives one or two letters a trigram too, and its marks. "Go far!" is
 * " go far gofar 0g0o0f0a0r0 00x".
 */
export function searchKeyOf(name: string): string {
  const folded = foldForSearch(name);
  const letters = lettersOf(folded);
  const apart = ['', ...letters, ''].join(SPACER);
  return inAscii(['', folded, letters.join(''), apart, ...marksIn(name)].join(' '));
}

function spellingOf(part: string) {
  const plain = inAscii(part);
  // pg_trgm pads the start of a word to a whole trigram by itself.
  if (plain.length >= TRIGRAM || part.startsWith(' ')) return plain;
  const letters = lettersOf(part);
  return inAscii((letters.length > 1 ? letters : ['', ...letters, '']).join(SPACER));
}

/**
 * Narrows by index to the names that may hold this folded text, in which a space at either end is
 * the edge of a word. Spellings can coincide, so the name itself must be checked as well.
 */
export const mayHold = (part: string) => like(conversations.searchKey, `%${spellingOf(part)}%`);

export const mayHoldMarks = (text: string) => and(...marksIn(text).map(mayHold));
