import { AVATAR_COLORS } from '../constants/palette';

/** Returns the same colour for `name` on every phone. */
export function pickMonogramColor(name: string) {
  const colorIndex = name
    .split('')
    .reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % AVATAR_COLORS.length, 0);
  return AVATAR_COLORS[colorIndex];
}
