import { isIos, os } from './os';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
const WHEN_UNLOCKED = 5;

export async function setItemAsync(
  key: string,
  value: string,
  { keychainAccessible = WHEN_UNLOCKED } = {},
) {
  // An item keeps the setting it was first written with.
  os.keychain.set(key, { keychainAccessible, ...os.keychain.get(key), value });
}

export async function getItemAsync(key: string) {
  const item = os.keychain.get(key);
  if (isIos && os.isLocked && item?.keychainAccessible === WHEN_UNLOCKED)
    throw new Error('User interaction is not allowed.');
  return item?.value ?? null;
}

export const deleteItemAsync = async (key: string) => void os.keychain.delete(key);
