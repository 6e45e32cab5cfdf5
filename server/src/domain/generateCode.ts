import { randomInt } from 'node:crypto';
import { USER_CODE } from '@farhail/protocol';

const { alphabet } = USER_CODE;

/** Returns `length` cryptographically random characters that are hard to mistake for each other. */
export const generateCode = (length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
