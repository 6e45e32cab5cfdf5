// Conditions on the search columns. Their arguments are folded text, which has no punctuation and
// therefore no LIKE wildcard or tsquery operator.
import { and, arrayContains, like, or, sql } from 'drizzle-orm';
import { conversations, removeSpaces } from '../../db/schema';
import { listBigrams, splitIntoTokens } from './tokens';

const { name, searchName, searchText, searchBigrams, nameVector, detailsVector } = conversations;

/** pg_trgm needs three characters or the start of a word, and in locale C it indexes only ASCII. */
const TRIGRAM_INDEXED_TEXT = /^([a-z0-9 ]{3,}| [a-z0-9])$/;
const STEMMABLE_TEXT = /^[a-z ]{4,}$/;
const MIN_PREFIX_LENGTH = 4;
/** The trigrams of such text match few names, whatever else those names contain. */
const SELECTIVE_TEXT = /^[a-z0-9 ]{5,}$/;

/** The folded name without spaces, as `conversations_name_index` has it. */
export const compactName = removeSpaces(searchName);

export function matchWholeName(compactText: string) {
  return sql`length(${compactName}) = ${[...compactText].length} and ${compactName} = ${compactText}`;
}

/** A space at either end of `text` matches a word boundary. */
export function matchNameSubstring(text: string) {
  const containsText = like(searchText, `%${text}%`);
  if (TRIGRAM_INDEXED_TEXT.test(text)) return containsText;
  if ([...text].length <= 2) return arrayContains(searchBigrams, [text]);
  return and(containsText, arrayContains(searchBigrams, listBigrams(text)));
}

/** Matches names that contain all of `parts`, and some that do not, in one scan of one index. */
export function prefilterByNameParts(parts: string[]) {
  const indexableParts = parts.filter((part) => [...part].length > 1);
  if (indexableParts.every((part) => TRIGRAM_INDEXED_TEXT.test(part)))
    return and(...indexableParts.map(matchNameSubstring));
  const selectivePart = indexableParts.find((part) => SELECTIVE_TEXT.test(part));
  if (selectivePart) return matchNameSubstring(selectivePart);
  return arrayContains(searchBigrams, indexableParts.flatMap(listBigrams));
}

/** For a query that folding leaves empty. `punctuation` is the text as it was typed. */
export function matchNamePunctuation(punctuation: string) {
  return and(
    arrayContains(searchBigrams, [...punctuation]),
    sql`strpos(${name}, ${punctuation}) > 0`,
  );
}

const toPhraseQuery = (text: string) =>
  sql`phraseto_tsquery('english', ${splitIntoTokens(text).join(' ')})`;

/** Matches other forms of English words: "bakeries" finds "Bakery", and "rambling" "Ramblers". */
export function matchNameStems(text: string) {
  if (!STEMMABLE_TEXT.test(text)) return undefined;
  // The stemmer keeps the "-er" of an agent noun.
  const forms = text.endsWith('ing') ? [text, text.replace(/ing$/, 'er')] : [text];
  return or(...forms.map((form) => sql`${nameVector} @@ ${toPhraseQuery(form)}`));
}

/** Matches two adjacent words. Text search drops stop words, which would leave only one. */
export function matchDetailsWordPair(words: string[]) {
  const phraseQuery = toPhraseQuery(words.join(' '));
  return sql`(numnode(${phraseQuery}) > 1 and ${detailsVector} @@ ${phraseQuery})`;
}

/** Matches a word of the description or area, by its stem or while it is being typed. */
export function matchDetailsWord(word: string) {
  if (word.length < MIN_PREFIX_LENGTH) return sql`${detailsVector} @@ ${toPhraseQuery(word)}`;
  return sql`${detailsVector} @@ (${toPhraseQuery(word)} || to_tsquery('simple', ${`${word}:*`}))`;
}
