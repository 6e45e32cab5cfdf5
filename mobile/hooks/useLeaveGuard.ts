import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;

/** Holds back any way of leaving a changed form until the user has answered a question. */
export function useLeaveGuard(isChanged: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const isSaved = useRef(false);

  usePreventRemove(isChanged, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setHeld(action),
  );

  return {
    isAsking: !!held,
    stay: () => setHeld(null),
    discard: () => held && navigation.dispatch(held),
    /** Moves on after a save, unless the user has left meanwhile. */
    leaveSaved(go: () => void) {
      isSaved.current = true;
      if (navigation.isFocused()) go();
    },
  };
}
