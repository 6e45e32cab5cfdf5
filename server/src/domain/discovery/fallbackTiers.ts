import { and, arrayOverlaps, or, sql } from 'drizzle-orm';
import { conversations } from '../../db/schema';
import { findTagsByTypo, findTagsByWord } from './interestWords';
import type { Tier } from './ranking';
import { matchAnyTag } from './tagMatching';
import { matchDetailsWord, matchDetailsWordPair, matchNameSubstring } from './textMatching';
import { matchAreaWithTypo, matchNameWithTypo } from './typoMatching';
import { matchAnyField, matchEveryWord } from './wordMatching';

/** Bounds the size of the SQL. */
const MAX_WORDS = 5;
const MAX_COMPOUND_LENGTH = 20;
const MIN_COMPOUND_PART_LENGTH = 3;
const MAX_SUFFIX_LENGTH = 3;
const MIN_ROOT_LENGTH = 5;
const INSIGNIFICANT_WORD = /^[a-z0-9]{1,2}$/;

const { searchName, area, areaTokens } = conversations;
const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** Splits text in a script without spaces: "北京徒步" gives "北京" and "徒步". */
const segmentWords = (text: string) =>
  [...wordSegmenter.segment(text)].map(({ segment }) => segment);

/** Matches `word` with another suffix, in any language: "москвы" finds "Москва". */
function matchRoot(word: string) {
  const letters = [...word];
  if (letters.length <= MIN_ROOT_LENGTH) return undefined;
  const rootLength = Math.max(MIN_ROOT_LENGTH, letters.length - MAX_SUFFIX_LENGTH);
  const root = letters.slice(0, rootLength).join('');
  return or(matchNameSubstring(` ${root}`), matchDetailsWord(root));
}

/** Matches two words typed as one: "foodbank" finds "food bank", and "dogwalking" both interests. */
function matchCompound(word: string) {
  const letters = [...word];
  if (letters.length > MAX_COMPOUND_LENGTH) return undefined;
  const conditions = [];
  const lastIndex = letters.length - MIN_COMPOUND_PART_LENGTH;
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= lastIndex; index++) {
    const parts = [letters.slice(0, index).join(''), letters.slice(index).join('')];
    conditions.push(matchDetailsWordPair(parts));
    const tagConditions = parts.map((part) => matchAnyTag(findTagsByWord(part)));
    if (tagConditions.every(Boolean)) conditions.push(and(...tagConditions));
  }
  return or(...conditions);
}

const matchVariant = (word: string) =>
  or(matchAreaWithTypo(word), matchRoot(word), matchCompound(word));

const matchApproximately = (word: string) =>
  or(
    matchAnyField(word),
    matchNameWithTypo(word),
    matchAnyTag(findTagsByTypo(word)),
    matchVariant(word),
  );

/** An interest and an area among `words`, then all words but one, then an interest alone. */
function listPartialMatches(words: string[]) {
  if (words.length < 2) return [];
  const hasInterest = matchAnyTag(words.flatMap(findTagsByWord));
  const subsets = words.map((_word, omitted) => words.filter((_other, index) => index !== omitted));
  return [
    hasInterest && and(hasInterest, arrayOverlaps(areaTokens, words)),
    matchEveryWord(subsets, matchAnyField),
    hasInterest,
  ];
}

/**
 * Returns ever looser tiers for `keywords` that match no group. If `isSingleWordQuery`, earlier
 * tiers have already tried that word with a typo.
 */
export function buildFallbackTiers(keywords: string[], isSingleWordQuery: boolean): Tier[] {
  const words = keywords
    .flatMap(segmentWords)
    .filter((word) => !INSIGNIFICANT_WORD.test(word))
    .slice(0, MAX_WORDS);
  const matchWord = isSingleWordQuery && words.length === 1 ? matchVariant : matchApproximately;
  const similarity = sql`word_similarity(${words.join(' ')}, concat_ws(' ', ${searchName}, ${area}))`;
  const tiers: Tier[] = [
    { match: 'typo', condition: matchEveryWord([words], matchWord) },
    ...listPartialMatches(words).map((condition): Tier => ({ match: 'someWords', condition })),
  ];
  return tiers
    .filter(({ condition }) => condition)
    .map((tier) => ({ ...tier, isFallback: true, sortKeys: [similarity] }));
}
