import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { showToast } from '../utils/toasts';

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;

/** Blocks navigation away from a changed form until the user confirms, and while it is saving. */
export function useLeaveGuard(isChanged: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isSaving, setSaving] = useState(false);
  const isSaved = useRef(false);

  usePreventRemove(isChanged, ({ data: { action } }) => {
    if (isSaved.current) navigation.dispatch(action);
    // A request in flight cannot be recalled, so Discard is not offered.
    else if (isSaving) showToast('Your changes are still being saved.');
    else setBlockedAction(action);
  });

  return {
    isAsking: !!blockedAction,
    isSaving,
    stay: () => setBlockedAction(null),
    discard: () => blockedAction && navigation.dispatch(blockedAction),

    /** Sets `isSaving` until `request` settles. */
    trackSave<Reply>(request: Promise<Reply>): Promise<Reply> {
      setSaving(true);
      return request.finally(() => setSaving(false));
    },

    /** Calls `navigate` without a confirmation, unless another screen has the focus. */
    leaveSaved(navigate: () => void) {
      isSaved.current = true;
      if (navigation.isFocused()) navigate();
    },
  };
}
