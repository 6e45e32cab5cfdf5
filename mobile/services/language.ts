import { LanguageCode } from '@farhail/protocol';
import { getLocales } from 'expo-localization';

/** Returns the ISO 639-1 code of the phone's first language, or null if it has none. */
export function getPhoneLanguage(): string | null {
  // On Android, `languageCode` can be an obsolete code, such as "iw" for Hebrew.
  const [primarySubtag] = getLocales()[0].languageTag.split('-');
  return LanguageCode.safeParse(primarySubtag).data ?? null;
}
