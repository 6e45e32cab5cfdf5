import { listSearchSpellings, type GroupQuery } from '@farhail/protocol';
import { arrayContains, eq, or, type SQL } from 'drizzle-orm';
import { conversations } from '../../db/schema';
import { splitIntoTokens } from './searchColumns';

const MAX_AREA_PARTS = 3;
const AREA_SEPARATOR = /[,;/(，、،]/;
/** Ignored in the user's area, so that "North Leeds" matches a group in "Leeds". */
const AREA_QUALIFIERS = new Set(
  'north south east west central greater city centre center downtown area near the of in'.split(
    ' ',
  ),
);

/** Conditions for the user's area and language. Each is undefined if the user gave none. */
export interface Locality {
  /** One for each part of an area such as "Headingley, Leeds", most specific first. */
  areaParts: SQL[];
  inArea: SQL | undefined;
  inLanguage: SQL | undefined;
}

function matchAreaTokens(foldedPart: string) {
  const tokens = splitIntoTokens(foldedPart);
  if (!tokens.length) return undefined;
  const significantTokens = tokens.filter((token) => !AREA_QUALIFIERS.has(token));
  return arrayContains(
    conversations.areaTokens,
    significantTokens.length ? significantTokens : tokens,
  );
}

export function createLocality({ area, language }: GroupQuery): Locality {
  const areaParts = area
    .split(AREA_SEPARATOR)
    .flatMap((part) => or(...listSearchSpellings(part).map(matchAreaTokens)) ?? [])
    .slice(0, MAX_AREA_PARTS);
  return {
    areaParts,
    inArea: or(...areaParts),
    inLanguage: language ? eq(conversations.language, language) : undefined,
  };
}
