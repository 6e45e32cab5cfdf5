import { isIos, os } from './os';

/** The `get` and `request` calls of one permission, after expo-modules-core's PermissionsService.kt. */
export function createPermissionCalls(getState) {
  const isPromptAvailable = () => getState().denials < (isIos ? 1 : 2);

  async function getPermission() {
    const { granted, isStoredAsBlocked } = getState();
    return { granted, canAskAgain: isPromptAvailable() && !isStoredAsBlocked };
  }

  async function requestPermission() {
    const state = getState();
    // Before the first explicit denial Android offers no rationale, which Expo stores as a block.
    state.isStoredAsBlocked = os.dismissesPrompts && state.denials === 0;
    if (!os.dismissesPrompts) {
      if (isPromptAvailable() && os.allowsPrompts) state.granted = true;
      else state.denials++;
    }
    return getPermission();
  }

  return [getPermission, requestPermission];
}
