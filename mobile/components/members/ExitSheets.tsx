import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { MemberListing } from '../../hooks/useMemberList';
import { isolateBidiText } from '../../utils/textFormat';
import { ConfirmSheet, Button, Sheet, Text } from '../base';

interface LeaveProps {
  group: Conversation;
  open: boolean;
  onClose: () => void;
}

export function LeaveSheet({ group, ...sheet }: LeaveProps) {
  const { memberships } = useClientSession();
  const navigateTo = useAppNavigation();
  return (
    <ConfirmSheet
      {...sheet}
      title={`Leave ${isolateBidiText(getConversationTitle(group))}?`}
      message={`You’ll stop hearing it and lose its history. ${group.isPublic ? 'You can join again from Find groups.' : 'You’ll need an invitation or a join code to come back.'}`}
      confirmLabel="Leave group"
      onConfirm={() => memberships.leave(group.id).then(navigateTo.conversations)}
    />
  );
}

/** Confirmation sheets for leaving or deleting a group. An owner must transfer it before leaving. */
export function ExitSheets({
  group,
  exit,
  setExit,
}: Pick<MemberListing, 'exit' | 'setExit'> & { group: Conversation }) {
  const { memberships } = useClientSession();
  const navigateTo = useAppNavigation();
  const close = () => setExit(null);
  const isOwner = group.role === 'owner';
  const isAlone = group.memberCount === 1;
  return (
    <>
      <LeaveSheet group={group} open={exit === 'leave' && !isOwner} onClose={close} />
      <Sheet title="You own this group" open={exit === 'leave' && isOwner} onClose={close}>
        <View className="gap-3 px-6">
          <Text tone="foregroundMuted" className="pb-2 text-center">
            {isAlone
              ? 'You’re its only member, so the way to leave is to delete it.'
              : 'Before you leave, tap a member and choose Transfer ownership, or delete the group for everyone.'}
          </Text>
          <Button label={isAlone ? 'Keep the group' : 'Back to members'} onPress={close} />
          <Button label="Delete group" kind="second" onPress={() => setExit('delete')} />
        </View>
      </Sheet>
      <ConfirmSheet
        open={exit === 'delete'}
        onClose={close}
        title={`Delete ${isolateBidiText(getConversationTitle(group))}?`}
        message="The group and all its messages are deleted for every member. This can’t be undone."
        confirmLabel="Delete"
        onConfirm={() => memberships.deleteGroup(group.id).then(navigateTo.conversations)}
      />
    </>
  );
}
