import { listSearchSpellings } from '@farhail/protocol';

/** Scripts in which spaces do not separate a word from its neighbours or its particles. */
const UNSPACED_CHARACTER =
  /[\p{scx=Han}\p{scx=Hiragana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/gu;
const AREA_SEPARATOR = /[,;/(，、،]/;
/** Ignored in an area, so that "North Leeds" matches "Leeds". */
const AREA_QUALIFIERS = new Set(
  'north south east west central greater city centre center downtown area near the of in'.split(
    ' ',
  ),
);

/** Splits folded `text` into words. In a script without spaces, each character is a token. */
export const splitIntoTokens = (text: string): string[] =>
  text.replace(UNSPACED_CHARACTER, ' $& ').split(' ').filter(Boolean);

export function listBigrams(text: string): string[] {
  const characters = [...text];
  return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}

function removeQualifiers(tokens: string[]) {
  const significantTokens = tokens.filter((token) => !AREA_QUALIFIERS.has(token));
  return significantTokens.length ? significantTokens : tokens;
}

/** Splits an area such as "Headingley, Leeds" into its place names. */
export const splitArea = (area: string): string[] => area.split(AREA_SEPARATOR);

/** Returns the significant tokens of `placeName`, once for each of its spellings. */
export const tokenizePlaceName = (placeName: string): string[][] =>
  listSearchSpellings(placeName).filter(Boolean).map(splitIntoTokens).map(removeQualifiers);
