import {
  foldForSearch,
  INTEREST_TAGS,
  listSearchSpellings,
  type InterestTag,
} from '@farhail/protocol';
import { and, eq, or, sql } from 'drizzle-orm';
import { conversations } from '../../db/schema';
import { buildFallbackTiers } from './fallbackTiers';
import { findTagsBySubstring, findTagsByTypo, findTagsByWord } from './interestWords';
import type { Locality } from './locality';
import type { Tier } from './ranking';
import { matchAnyTag } from './tagMatching';
import {
  matchNamePunctuation,
  matchNameStems,
  matchNameSubstring,
  matchWholeName,
} from './textMatching';
import { matchNameWithTypo } from './typoMatching';
import {
  matchAnyField,
  matchAnySpelling,
  matchEveryWord,
  matchNameOrTag,
  type Spellings,
} from './wordMatching';

/** Words of a query that a group need not match, as in "hiking group near me". */
const STOP_WORDS = new Set(
  `a an and the of for in at on to with near nearby around me my local find group groups club clubs
  community society chat people friends buddies lovers fans i im we any anyone someone who is are there
  looking want wants like likes go join meet`.split(/\s+/),
);
const HASHTAG_PREFIX = /^[#＃]/;

const { name } = conversations;

function removeStopWords(words: string[]) {
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return keywords.length ? keywords : words;
}

const buildTagTiers = (tags: InterestTag[]): Tier[] =>
  tags.length ? [{ match: 'interest', condition: matchAnyTag(tags) }] : [];

/** Nothing but punctuation was typed, so the name must contain it. A lone # lists tagged groups. */
function buildPunctuationTiers(query: string): Tier[] {
  return [
    ...buildTagTiers(query.replace(HASHTAG_PREFIX, '') ? [] : [...INTEREST_TAGS]),
    { match: 'name', condition: and(matchWholeName(''), eq(name, query)) },
    { match: 'name', condition: matchNamePunctuation(query) },
  ];
}

/** For a query that names an interest, local groups rank above distant ones named after it. */
function buildLocalTiers(keywords: Spellings, { inArea }: Locality): Tier[] {
  const [words = []] = keywords;
  const phraseTags = findTagsByWord(words.join(''));
  if (!inArea || ![...phraseTags, ...words.flatMap(findTagsByWord)].length) return [];
  const condition = or(matchAnyTag(phraseTags), matchEveryWord(keywords, matchNameOrTag));
  return [{ match: 'interest', condition: and(inArea, condition) }];
}

function buildNameAndTagTiers(spellings: Spellings, isHashtag: boolean): Tier[] {
  const [words = []] = spellings;
  const compactText = words.join('');
  const wordStartTier: Tier = {
    match: 'name',
    condition: matchAnySpelling(spellings, (phrase) =>
      or(matchNameSubstring(` ${phrase.join(' ')}`), matchNameStems(phrase.join(' '))),
    ),
  };
  const substringTier: Tier = {
    match: 'name',
    condition: matchAnySpelling(spellings, (phrase) => matchNameSubstring(phrase.join(''))),
  };
  const tags = findTagsByWord(compactText);
  const partialTags = findTagsBySubstring(compactText).filter((tag) => !tags.includes(tag));
  const tagTiers = tags.flatMap((tag) => buildTagTiers([tag]));
  const partialTagTiers = buildTagTiers(partialTags);
  const everyWordTiers: Tier[] =
    words.length > 1
      ? [{ match: 'words', condition: matchEveryWord(spellings, matchNameOrTag) }]
      : [];

  if (isHashtag)
    return [...tagTiers, ...partialTagTiers, wordStartTier, substringTier, ...everyWordTiers];
  // A synonym is often a part of unrelated names: "cycle" means cycling rather than "Motorcycles".
  const isTagName = tags.some((tag) => tag === compactText);
  const middleTiers = isTagName ? [substringTier, ...tagTiers] : [...tagTiers, substringTier];
  return [wordStartTier, ...middleTiers, ...partialTagTiers, ...everyWordTiers];
}

function buildTypoTiers(spellings: Spellings, [keywords = []]: Spellings): Tier[] {
  const tiers: Tier[] = [
    {
      match: 'typo',
      condition: matchAnySpelling(spellings, (words) => matchNameWithTypo(words.join(''))),
    },
    ...buildTagTiers(findTagsByTypo(keywords.join(''))),
  ];
  if (keywords.length !== 2) return tiers;
  // Without this tier, a "North Fleet" would keep "north flet" from finding "Fleet North".
  const reversedText = [...keywords].reverse().join('');
  return [
    { match: 'typo', condition: matchNameWithTypo(reversedText), isFallback: true },
    ...tiers,
  ];
}

/** Yields the ways in which a group can match `query`, best first. Most searches need only a few. */
export function* generateTextTiers(query: string, locality: Locality): Generator<Tier> {
  if (!foldForSearch(query)) return yield* buildPunctuationTiers(query);

  const spellings = listSearchSpellings(query).map((spelling) => spelling.split(' '));
  const keywords = spellings.map(removeStopWords);
  const hasStopWords = keywords.flat().length < spellings.flat().length;
  const isHashtag = HASHTAG_PREFIX.test(query);
  yield {
    match: 'name',
    condition: matchAnySpelling(spellings, (words) => matchWholeName(words.join(''))),
    sortKeys: [sql`lower(${name}) = lower(${query})`],
  };
  yield* buildLocalTiers(keywords, locality);
  yield* buildNameAndTagTiers(spellings, isHashtag);
  if (hasStopWords) yield* buildNameAndTagTiers(keywords, isHashtag);
  yield { match: 'details', condition: matchEveryWord(keywords, matchAnyField) };
  yield* buildTypoTiers(spellings, keywords);
  const isSingleWordQuery = spellings.every(({ length }) => length === 1);
  yield* buildFallbackTiers(keywords[0] ?? [], isSingleWordQuery);
}
