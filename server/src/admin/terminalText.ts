// Control characters, bidirectional overrides and line separators, which a terminal would act on.
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Returns `text` as one quoted line, in which nothing can move the cursor or pose as other output. */
export const quoteText = (text: string) =>
  JSON.stringify(text).replace(
    UNSAFE_CHARACTER_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
