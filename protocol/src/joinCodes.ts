import { z } from 'zod';
import type { GroupListing } from './discovery';
import { DAY } from './limits';
import { toAsciiDigits } from './text';

/** A code is drawn from `USER_CODE.alphabet`, which gives it 59 random bits. */
export const JOIN_CODE = { length: 12, ttlMs: 7 * DAY } as const;

const JOIN_LINK_PREFIX = 'farhail://join/';
const MAX_INPUT_LENGTH = 2000;
// Messaging apps and keyboards turn hyphens into other dashes.
const FORMATTED_CODE = /\b[A-Z\d]{4}\p{Pd}[A-Z\d]{4}\p{Pd}[A-Z\d]{4}\b/gu;
const LINKED_CODE = /FARHAIL:\/\/JOIN\/((?:[A-Z\d]{4}\p{Pd}?\s?){2}[A-Z\d]{4})\b/gu;

/** Formats "ABCDEFGHJKMN" as "ABCD-EFGH-JKMN". */
export const formatJoinCode = (joinCode: string): string => joinCode.replace(/.{4}(?=.)/g, '$&-');

export const createJoinLink = (joinCode: string): string =>
  JOIN_LINK_PREFIX + formatJoinCode(joinCode);

/** Returns the unvalidated code in `url`, or undefined if `url` is not a join link. */
export const parseJoinLink = (url: string): string | undefined =>
  url.toLowerCase().startsWith(JOIN_LINK_PREFIX) ? url.slice(JOIN_LINK_PREFIX.length) : undefined;

/** Prefers the last link in `input`, because a group's name or a phone number can resemble a code. */
function extractJoinCode(input: string): string {
  const text = toAsciiDigits(input.normalize('NFKC').replace(/\p{Cf}/gu, '')).toUpperCase();
  const linkedCode = [...text.matchAll(LINKED_CODE)].at(-1)?.[1];
  const candidate = linkedCode ?? text.match(FORMATTED_CODE)?.at(-1) ?? text;
  return candidate.replace(/[\s\p{P}]/gu, '');
}

const INVALID_JOIN_CODE_MESSAGE = `A join code has ${JOIN_CODE.length} letters and digits.`;

/** Parses a typed code, a join link or a whole invitation into the bare code. */
export const JoinCode = z
  .string(INVALID_JOIN_CODE_MESSAGE)
  .max(MAX_INPUT_LENGTH, { error: 'That is too long. Paste only the invitation.', abort: true })
  .overwrite(extractJoinCode)
  .regex(new RegExp(`^[A-Z\\d]{${JOIN_CODE.length}}$`), INVALID_JOIN_CODE_MESSAGE);

export const JoinCodeRequest = z.object({ joinCode: JoinCode });
export type JoinCodeRequest = z.infer<typeof JoinCodeRequest>;

export interface ActiveJoinCode {
  joinCode: string;
  expiresAt: string;
}

export type JoinCodeStatus = ActiveJoinCode | { joinCode: null };

/** All that the holder of a code sees of its group before joining. */
export interface JoinCodePreview extends Pick<
  GroupListing,
  'name' | 'description' | 'tags' | 'memberCount' | 'standing'
> {
  isPublic: boolean;
}
