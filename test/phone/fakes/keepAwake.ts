import { os } from './os';

export const activateKeepAwakeAsync = async (tag = 'default') => void os.keepAwakeTags.add(tag);
export const deactivateKeepAwake = async (tag = 'default') => void os.keepAwakeTags.delete(tag);
