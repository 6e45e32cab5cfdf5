import { MAX_GROUP_MEMBERS, type PublicProfile } from '@farhail/protocol';
import { useState } from 'react';
import { useClientSession } from '../context/clientSession';
import type { StackProps } from '../navigation/routes';
import { filterByName, toggleItem } from '../utils/lists';
import { showToast } from '../utils/toasts';
import { formatCount } from '../utils/textFormat';
import { useSubmission } from './useInlineError';
import { useContacts } from './useContacts';
import { useConversationSelector } from './useConversation';
import { useAppNavigation } from './useAppNavigation';
import { useJoinCodeActions } from './useJoinCode';
import { useLeaveGuard } from './useLeaveGuard';
import { useMembers } from './useMembers';

export interface Invitee extends PublicProfile {
  state: 'available' | 'selected' | 'member' | 'groupFull';
}

export function useInvitePicker({
  conversationId,
  isNewGroup,
}: StackProps<'InvitePicker'>['route']['params']) {
  const { api } = useClientSession();
  const navigateTo = useAppNavigation();
  const request = useContacts();
  const members = useMembers(conversationId);
  const memberCount = useConversationSelector(conversationId, (group) => group.memberCount);
  const { shareCode } = useJoinCodeActions(conversationId);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const people = (request.data ?? [])
    .filter(({ status }) => status === 'accepted')
    .map(({ person }) => person);
  const memberIds = new Set(members.data?.map(({ userId }) => userId));
  // A selected person may since have joined, or stopped being a contact.
  const selectedPeople = selectedIds.flatMap((id) =>
    people.filter((person) => person.id === id && !memberIds.has(id)),
  );
  const isFull = (memberCount ?? 0) + selectedPeople.length >= MAX_GROUP_MEMBERS;
  const isGone = memberCount === undefined;
  const guard = useLeaveGuard(selectedPeople.length > 0 && !isGone);
  const finish = () =>
    guard.leaveSaved(isNewGroup ? () => navigateTo.talk(conversationId) : navigateTo.back);

  function getInviteeState({ id }: PublicProfile): Invitee['state'] {
    if (memberIds.has(id)) return 'member';
    if (selectedIds.includes(id)) return 'selected';
    return isFull ? 'groupFull' : 'available';
  }

  const submission = useSubmission(async () => {
    const userIds = selectedPeople.map(({ id }) => id);
    await guard.trackSave(api.inviteMembers(conversationId, userIds));
    void members.refetch();
    showToast(`${formatCount(selectedPeople.length, 'person', 'people')} added.`);
    finish();
  });

  return {
    request,
    isGone,
    hasContacts: people.length > 0,
    query,
    setQuery,
    rows: filterByName(people, ({ displayName }) => displayName, query).map((person) => ({
      ...person,
      state: getInviteeState(person),
    })),
    selectedPeople,
    toggle: (id: string) => setSelectedIds((ids) => toggleItem(ids, id)),
    submission,
    guard,
    finish,
    shareCode,
    addContact: navigateTo.addContact,
  };
}
