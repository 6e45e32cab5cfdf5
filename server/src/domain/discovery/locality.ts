import type { GroupQuery } from '@farhail/protocol';
import { and, arrayContains, arrayOverlaps, eq, or, type SQL } from 'drizzle-orm';
import { conversations } from '../../db/schema';
import { splitArea, tokenizePlaceName } from './tokens';

const MAX_AREA_PARTS = 3;

const { areaTokens, placeNames } = conversations;

/** Conditions for the user's area and language. Each is undefined if the user gave none. */
export interface Locality {
  /** One for each part of an area such as "Headingley, Leeds", most specific first. */
  areaParts: SQL[];
  inArea: SQL | undefined;
  inLanguage: SQL | undefined;
}

/**
 * Matches areas that have all of `tokens`, or a place name with which they start. "Leeds UK" matches
 * "Leeds", and "New York" matches neither "York" nor "New Delhi".
 */
function matchPlaceName(tokens: string[]) {
  const hasAllTokens = arrayContains(areaTokens, tokens);
  if (tokens.length === 1) return hasAllTokens;
  const prefixes = tokens.map((_token, index) => tokens.slice(0, index + 1).join(' '));
  const indexedPrefilter = arrayContains(areaTokens, tokens.slice(0, 1));
  return and(indexedPrefilter, or(hasAllTokens, arrayOverlaps(placeNames, prefixes)));
}

export function createLocality({ area, language }: GroupQuery): Locality {
  const areaParts = splitArea(area)
    .flatMap((part) => or(...tokenizePlaceName(part).map(matchPlaceName)) ?? [])
    .slice(0, MAX_AREA_PARTS);
  return {
    areaParts,
    inArea: or(...areaParts),
    inLanguage: language ? eq(conversations.language, language) : undefined,
  };
}
