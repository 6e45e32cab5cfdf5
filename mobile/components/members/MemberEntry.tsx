import { memo } from 'react';
import { useIsOnline } from '../../hooks/usePresence';
import { sharedInWords } from '../../utils/interests';
import { ROLE_LABELS, type RosterEntry } from '../../utils/roster';
import { dotted, spoken } from '../../utils/words';
import { Badge, Row } from '../base';
import { PresenceAvatar } from '../presence';
import { TagList } from '../profile';

interface Props {
  member: RosterEntry;
  /** Null in a public group, which shows no online dots. */
  presenceScope: string | null;
  onOpen: (member: RosterEntry) => void;
}

export const MemberEntry = memo(function MemberEntry({ member, presenceScope, onOpen }: Props) {
  const { displayName, avatarUrl, interestTags, sharedTags, isMe, isBlocked } = member;
  const isOnline = useIsOnline(presenceScope, member.id);
  const role = member.role !== 'member' && ROLE_LABELS[member.role];
  const remark = dotted(isMe && 'You', isBlocked && 'Blocked');
  return (
    <Row
      aria-label={spoken(
        displayName,
        role,
        remark,
        sharedInWords(sharedTags),
        isOnline && !isMe && 'online',
      )}
      leading={<PresenceAvatar name={displayName} url={avatarUrl} isOnline={isOnline} />}
      title={displayName}
      detail={remark}
      trailing={role && <Badge value={role} kind={member.role === 'owner' ? 'blue' : 'quiet'} />}
      onPress={() => onOpen(member)}
    >
      {!remark && <TagList tags={interestTags} shared={sharedTags} />}
    </Row>
  );
});
