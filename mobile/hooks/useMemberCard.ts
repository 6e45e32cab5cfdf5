import type { LocalMessage } from '@farhail/core';
import type { PublicProfile } from '@farhail/protocol';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** What a card shows of a person who is not in the member list. */
export type PersonSummary = Omit<PublicProfile, 'interestTags'>;

export interface MemberCardTarget {
  conversationId: string;
  person: PersonSummary;
}

/** Returns the state of a `MemberCard`, which closes when its screen loses focus. */
export function useMemberCard() {
  // Kept after closing, because a confirmation that the card opened may still be showing.
  const [target, setTarget] = useState<MemberCardTarget>();
  const [isOpen, setOpen] = useState(false);

  const openCard = useCallback((conversationId: string, person: PersonSummary) => {
    Keyboard.dismiss();
    setTarget({ conversationId, person });
    setOpen(true);
  }, []);
  const openSenderCard = useCallback(
    ({ conversationId, senderId: id, senderName, senderAvatarUrl }: LocalMessage) => {
      if (id) openCard(conversationId, { id, displayName: senderName, avatarUrl: senderAvatarUrl });
    },
    [openCard],
  );
  const onClose = useCallback(() => setOpen(false), []);
  useFocusEffect(useCallback(() => onClose, [onClose]));

  return { openCard, openSenderCard, cardProps: { target, isOpen, onClose } };
}
