import { getLanguageName, LANGUAGES } from '@farhail/protocol';
import { sortByName, filterByName } from './lists';

const COMMON_LANGUAGE_CODES = 'ar bn de en es fr hi id it ja ko pl pt ru tr zh'.split(' ');
const MAX_LANGUAGE_OPTIONS = 20;

export const formatLanguage = (code: string | null): string =>
  code ? getLanguageName(code) : 'Any language';

/** Without a `query`, returns the languages of `preferredCodes` and then the common ones. */
export function listLanguageOptions(query: string, preferredCodes: (string | null)[]) {
  const sortedLanguages = sortByName(LANGUAGES, ({ name }) => name);
  const shortlist = [
    ...sortedLanguages.filter(({ code }) => preferredCodes.includes(code)),
    ...sortedLanguages.filter(({ code }) => COMMON_LANGUAGE_CODES.includes(code)),
  ];
  const candidates = [...new Set(query.trim() ? [...shortlist, ...sortedLanguages] : shortlist)];
  const matches = filterByName(
    candidates,
    ({ name, nativeName }) => `${name} ${nativeName}`,
    query,
  );
  return matches.slice(0, MAX_LANGUAGE_OPTIONS);
}
