import { os } from './os';

export const activateKeepAwakeAsync = async (tag = 'default') => void os.keepAwakeTags.add(tag);
export const deactivateKeepAwake = async (tag = 'default') => void os.keepAwakeTags.delete(tag);

/** Expo's development wrapper calls this. A release build does not, so it holds no tag here. */
export function useKeepAwake() {}
