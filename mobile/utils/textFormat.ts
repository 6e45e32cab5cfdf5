/** "1 member", "1,200 members". */
export const formatCount = (count: number, noun: string, plural = `${noun}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? noun : plural}`;

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Wraps a name for use inside a sentence, so that an Arabic or Hebrew one does not reorder it. */
export const isolateBidiText = (name: string): string =>
  RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name;

type Part = string | false | null | undefined;

/** Joins the parts that are present into one accessible name. */
export const joinAccessibilityLabel = (...parts: Part[]): string =>
  parts.filter(Boolean).join(', ');

/** Joins the parts that are present into one line. */
export const joinWithSeparator = (...parts: Part[]): string => parts.filter(Boolean).join(' · ');
