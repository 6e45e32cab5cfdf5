import { MINUTE, SIGN_IN_CODE } from '@farhail/protocol';
import type { Mail } from './mailer';

export const createSignInMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Your Farhail sign-in code',
  text: [
    `Your Farhail code is ${code}`,
    `It works once, for ${SIGN_IN_CODE.ttlMs / MINUTE} minutes.`,
    'If you did not ask for it, you can ignore this mail.',
  ].join('\n\n'),
});
