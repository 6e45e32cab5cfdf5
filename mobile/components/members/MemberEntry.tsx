import { memo } from 'react';
import { sharedInWords } from '../../utils/interests';
import { ROLE_LABELS, type RosterEntry } from '../../utils/roster';
import { dotted, spoken } from '../../utils/words';
import { Avatar, Badge, Row } from '../base';
import { TagList } from '../profile';

interface Props {
  member: RosterEntry;
  onOpen: (member: RosterEntry) => void;
}

export const MemberEntry = memo(function MemberEntry({ member, onOpen }: Props) {
  const { displayName, avatarUrl, interestTags, sharedTags, isMe, isBlocked } = member;
  const role = member.role !== 'member' && ROLE_LABELS[member.role];
  const remark = dotted(isMe && 'You', isBlocked && 'Blocked');
  return (
    <Row
      aria-label={spoken(displayName, role, remark, sharedInWords(sharedTags))}
      leading={<Avatar name={displayName} url={avatarUrl} />}
      title={displayName}
      detail={remark}
      trailing={role && <Badge value={role} kind={member.role === 'owner' ? 'blue' : 'quiet'} />}
      onPress={() => onOpen(member)}
    >
      {!remark && <TagList tags={interestTags} shared={sharedTags} />}
    </Row>
  );
});
