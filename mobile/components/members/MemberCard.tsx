import type { Conversation } from '@farhail/protocol';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { useAccount } from '../../hooks/useAccount';
import { useConversation } from '../../hooks/useConversation';
import { useMemberActions } from '../../hooks/useMemberActions';
import type { MemberCardTarget, PersonSummary } from '../../hooks/useMemberCard';
import { useRoster } from '../../hooks/useRoster';
import { createPersonView, ROLE_LABELS } from '../../utils/roster';
import { joinWithSeparator } from '../../utils/textFormat';
import { PersonSheet } from '../contacts';

interface SheetState {
  isOpen: boolean;
  onClose: () => void;
}

/** The card of a current or former member of a conversation. `useMemberCard` provides its props. */
export function MemberCard({ target, ...sheet }: SheetState & { target?: MemberCardTarget }) {
  const conversation = useConversation(target?.conversationId);
  if (!target || !conversation) return null;
  return <MemberSheet conversation={conversation} summary={target.person} {...sheet} />;
}

function MemberSheet({
  conversation,
  summary,
  isOpen,
  onClose,
}: SheetState & { conversation: Conversation; summary: PersonSummary }) {
  const me = useAccount();
  const { conversationStore } = useClientSession();
  const blockedIds = useStore(conversationStore.state, (state) => state.blockedIds);
  const { request, allMembers } = useRoster(conversation.id);

  const member = allMembers.find(({ id }) => id === summary.id);
  const role = conversation.type === 'group' ? member?.role : undefined;
  const hasLeft = request.isSuccess && !member;
  const profile = [me, conversation.peer].find((known) => known?.id === summary.id);
  const person =
    member ?? createPersonView(profile ?? { ...summary, interestTags: [] }, me, blockedIds);
  const card = {
    person,
    statusLabel: joinWithSeparator(
      person.isMe && 'You',
      role && ROLE_LABELS[role],
      hasLeft && 'No longer in this group',
      person.isBlocked && 'Blocked',
    ),
    sharedTags: person.sharedTags,
    canRequestContact: conversation.isPublic && !!member && !person.isMe && !person.isBlocked,
    actions: useMemberActions(conversation, person, role),
  };
  return <PersonSheet card={isOpen ? card : undefined} onClose={onClose} />;
}
