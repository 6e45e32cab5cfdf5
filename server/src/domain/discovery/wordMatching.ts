import { and, or, type SQL } from 'drizzle-orm';
import { findTagsBySubstring, findTagsByWord } from './interestWords';
import { matchAnyTag } from './tagMatching';
import { matchDetailsWord, matchNameStems, matchNameSubstring } from './textMatching';

/** The folded words of a query, once for each of its spellings. */
export type Spellings = string[][];
type Matcher<Input> = (input: Input) => SQL | undefined;

export const matchAnySpelling = (spellings: Spellings, matcher: Matcher<string[]>) =>
  or(...spellings.map(matcher));

export const matchEveryWord = (spellings: Spellings, matcher: Matcher<string>) =>
  matchAnySpelling(spellings, (words) => and(...[...new Set(words)].map(matcher)));

export const matchNameOrTag: Matcher<string> = (word) =>
  or(
    matchNameSubstring(word),
    matchNameStems(word),
    matchAnyTag([...findTagsByWord(word), ...findTagsBySubstring(word)]),
  );

export const matchAnyField: Matcher<string> = (word) =>
  or(matchNameOrTag(word), matchDetailsWord(word));
