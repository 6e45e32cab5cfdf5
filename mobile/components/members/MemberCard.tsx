import type { Conversation } from '@farhail/protocol';
import { useMemberActions } from '../../hooks/useMemberActions';
import { ROLE_LABELS, type RosterEntry } from '../../utils/roster';
import { dotted } from '../../utils/words';
import { PersonSheet } from '../contacts';

interface Props {
  group: Conversation;
  member: RosterEntry | undefined;
  onClose: () => void;
}

export function MemberCard({ group, member, onClose }: Props) {
  const actions = useMemberActions(group, member);
  const card = member && {
    person: member,
    standing: dotted(member.isMe && 'You', ROLE_LABELS[member.role], member.isBlocked && 'Blocked'),
    sharedTags: member.sharedTags,
    mayAsk: group.isPublic && !member.isMe && !member.isBlocked,
    actions,
  };
  return <PersonSheet card={card} onClose={onClose} />;
}
