import { parseJoinLink } from '@farhail/protocol';
import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { PendingJoinLinkContext, type PendingJoinLink } from '../context/joinLink';
import type { StackNavigation } from '../navigation/routes';
import type { SystemTools } from '../services/types';

/** Returns the join link that was opened last, until it is cleared. */
export function usePendingJoinLink(system: SystemTools): PendingJoinLink | null {
  const [pendingLink, setPendingLink] = useState<PendingJoinLink | null>(null);
  useEffect(
    () =>
      system.subscribeToLinks((url) => {
        const joinCode = parseJoinLink(url);
        if (joinCode !== undefined) setPendingLink({ joinCode, clear: () => setPendingLink(null) });
      }),
    [system],
  );
  return pendingLink;
}

/** Opens the preview of each pending join link. Call it in a screen that needs a complete profile. */
export function useJoinLinkNavigation() {
  const navigation = useNavigation<StackNavigation>();
  const pendingLink = use(PendingJoinLinkContext);
  useEffect(() => {
    if (!pendingLink) return;
    navigation.push('JoinByCode', { joinCode: pendingLink.joinCode });
    pendingLink.clear();
  }, [navigation, pendingLink]);
}
