import ISO6391 from 'iso-639-1';
import { z } from 'zod';

const UNKNOWN_LANGUAGE_MESSAGE = 'Pick a language from the list.';

/** An ISO 639-1 code, such as "en". */
export const LanguageCode = z
  .string(UNKNOWN_LANGUAGE_MESSAGE)
  .trim()
  .toLowerCase()
  .refine((code): boolean => ISO6391.validate(code), UNKNOWN_LANGUAGE_MESSAGE);

/** Each language's code, English name and native name. */
export const LANGUAGES = ISO6391.getLanguages(ISO6391.getAllCodes());

export const getLanguageName = (code: string): string => ISO6391.getName(code);
