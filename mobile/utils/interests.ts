import type { InterestTag } from '@farhail/protocol';

export const formatTagLabel = (tag: InterestTag): string =>
  tag.charAt(0).toUpperCase() + tag.slice(1);

export const sortOwnTagsFirst = (
  tags: readonly InterestTag[],
  ownTags: readonly InterestTag[],
): InterestTag[] =>
  [...tags].sort((a, b) => Number(ownTags.includes(b)) - Number(ownTags.includes(a)));

/** Returns the accessibility label of `sharedTags`, or null if there are none. */
export const formatSharedTags = (sharedTags: readonly InterestTag[]): string | null =>
  sharedTags.length ? `in common: ${sharedTags.join(', ')}` : null;
