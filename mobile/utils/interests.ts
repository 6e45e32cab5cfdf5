import type { InterestTag } from '@farhail/protocol';

export const tagLabel = (tag: InterestTag): string => tag.charAt(0).toUpperCase() + tag.slice(1);

export const mineFirst = (
  tags: readonly InterestTag[],
  mine: readonly InterestTag[],
): InterestTag[] => [...tags].sort((a, b) => Number(mine.includes(b)) - Number(mine.includes(a)));

/** What the marked tags say, for screen readers. */
export const sharedInWords = (shared: readonly InterestTag[]): string | null =>
  shared.length ? `in common: ${shared.join(', ')}` : null;
