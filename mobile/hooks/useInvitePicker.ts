import { MAX_GROUP_MEMBERS, type PublicProfile } from '@farhail/protocol';
import { useState } from 'react';
import { useClientSession } from '../context/clientSession';
import type { StackProps } from '../navigation/routes';
import { named, toggled } from '../utils/lists';
import { showToast } from '../utils/toasts';
import { counted } from '../utils/words';
import { useSubmission } from './useInlineError';
import { useContacts } from './useContacts';
import { useConversationFact } from './useConversation';
import { useGoTo } from './useGoTo';
import { useJoinCodeActions } from './useJoinCode';
import { useLeaveGuard } from './useLeaveGuard';
import { useMembers } from './useMembers';

export interface Invitee extends PublicProfile {
  state: 'free' | 'chosen' | 'member' | 'noRoom';
}

export function useInvitePicker({
  conversationId,
  isNewGroup,
}: StackProps<'InvitePicker'>['route']['params']) {
  const { api } = useClientSession();
  const goTo = useGoTo();
  const request = useContacts();
  const members = useMembers(conversationId);
  const memberCount = useConversationFact(conversationId, (group) => group.memberCount);
  const { shareCode } = useJoinCodeActions(conversationId);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const people = (request.data ?? [])
    .filter(({ status }) => status === 'accepted')
    .map(({ person }) => person);
  const memberIds = new Set(members.data?.map(({ userId }) => userId));
  // A selected person may since have joined, or stopped being a contact.
  const chosen = selectedIds.flatMap((id) =>
    people.filter((person) => person.id === id && !memberIds.has(id)),
  );
  const isFull = (memberCount ?? 0) + chosen.length >= MAX_GROUP_MEMBERS;
  const isGone = memberCount === undefined;
  const guard = useLeaveGuard(chosen.length > 0 && !isGone);
  const finish = () => guard.leaveSaved(isNewGroup ? () => goTo.talk(conversationId) : goTo.back);

  function getInviteeState({ id }: PublicProfile): Invitee['state'] {
    if (memberIds.has(id)) return 'member';
    if (selectedIds.includes(id)) return 'chosen';
    return isFull ? 'noRoom' : 'free';
  }

  const submission = useSubmission(async () => {
    const userIds = chosen.map(({ id }) => id);
    await guard.trackSave(api.invite(conversationId, userIds));
    void members.refetch();
    showToast(`${counted(chosen.length, 'person', 'people')} added.`);
    finish();
  });

  return {
    request,
    isGone,
    hasContacts: people.length > 0,
    query,
    setQuery,
    rows: named(people, ({ displayName }) => displayName, query).map((person) => ({
      ...person,
      state: getInviteeState(person),
    })),
    chosen,
    toggle: (id: string) => setSelectedIds((ids) => toggled(ids, id)),
    submission,
    guard,
    finish,
    shareCode,
    addContact: goTo.addContact,
  };
}
