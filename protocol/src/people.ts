import { remove as replaceConfusables } from 'confusables';
import { z } from 'zod';
import { Id, Timestamp } from './basics';
import { SIGN_IN_CODE, TEXT_LIMITS } from './limits';
import { InterestTags, StoredInterestTags } from './tags';
import { createTextSchema, foldForSearch, toAsciiDigits } from './text';

export const DELETED_USER_NAME = 'Deleted user';

/** The profile fields that other users can read. */
export const PublicProfile = z.object({
  id: Id,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  interestTags: StoredInterestTags,
});
export type PublicProfile = z.infer<typeof PublicProfile>;

/** The signed-in user's own record. */
export const Account = PublicProfile.extend({
  email: z.string(),
  userCode: z.string(),
  profileComplete: z.boolean(),
  /** The app asks for this before the user first joins or creates a public group. */
  hasAcceptedRules: z.boolean().default(false),
  createdAt: Timestamp,
});
export type Account = z.infer<typeof Account>;

/** Full-width keyboards and copying from mail add width, spaces and invisible marks. */
const stripFormatCharacters = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
const stripSeparators = (text: string) => stripFormatCharacters(text).replace(/[\s\p{Pd}]/gu, '');

/** Reverts keyboard substitutions: a curled apostrophe, an East Asian full stop, a Turkish capital. */
const normalizeEmail = (text: string) =>
  stripFormatCharacters(text)
    .replaceAll('’', "'")
    .replaceAll('。', '.')
    .replaceAll('İ', 'i')
    .toLowerCase();

const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
export const Email = z
  .string(INVALID_EMAIL_MESSAGE)
  .max(254, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .overwrite(normalizeEmail)
  .regex(
    /^[\p{L}\p{M}\p{N}_'+&=#-]+(\.[\p{L}\p{M}\p{N}_'+&=#-]+)*@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u,
    INVALID_EMAIL_MESSAGE,
  );

const INVALID_SIGN_IN_CODE_MESSAGE = `The code has ${SIGN_IN_CODE.digits} digits.`;
export const SignInCode = z
  .string(INVALID_SIGN_IN_CODE_MESSAGE)
  .overwrite((text) => toAsciiDigits(stripSeparators(text)))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`), INVALID_SIGN_IN_CODE_MESSAGE);

export const CodeRequest = z.object({ email: Email });
export const SignInRequest = z.object({
  email: Email,
  code: SignInCode,
  deviceName: createTextSchema('The phone’s name', TEXT_LIMITS.deviceName).optional(),
});

export const Session = z.object({ token: z.string(), user: Account });
export type Session = z.infer<typeof Session>;

/** User codes leave out 0, 1, I, L and O, which are mistaken for each other. */
export const USER_CODE = { length: 8, alphabet: '23456789ABCDEFGHJKMNPQRSTUVWXYZ' } as const;

const INVALID_USER_CODE_MESSAGE = `A code has ${USER_CODE.length} letters and digits.`;
export const UserCode = z
  .string(INVALID_USER_CODE_MESSAGE)
  .overwrite((text) => toAsciiDigits(stripSeparators(text)).toUpperCase())
  .regex(new RegExp(`^[A-Z0-9]{${USER_CODE.length}}$`), INVALID_USER_CODE_MESSAGE);

/** Gives the same result for names that differ only in case, spacing, accents or look-alike letters. */
function foldLookAlikes(name: string): string {
  const latinName = replaceConfusables(name.normalize('NFKC')).replace(/[iI1|]/g, 'l');
  return foldForSearch(latinName).replace(/[^\p{L}\p{N}]/gu, '');
}

const DisplayName = createTextSchema('Your name', TEXT_LIMITS.displayName).refine(
  (name) => foldLookAlikes(name) !== foldLookAlikes(DELETED_USER_NAME),
  'That name is kept for deleted accounts. Choose another.',
);

export const ProfileForm = z.object({
  displayName: DisplayName,
  interestTags: InterestTags,
});

export const AccountPatch = ProfileForm.extend({
  /** An uploaded `photo` slot, or null to remove the avatar. */
  avatarKey: Id.nullable(),
  hasAcceptedRules: z.literal(true),
  /** Stored with the caller's session, and deleted with it. */
  pushToken: z
    .string()
    .regex(/^[\x20-\x7e]{1,1024}$/)
    .nullable(),
}).partial();
export type AccountPatch = z.infer<typeof AccountPatch>;
