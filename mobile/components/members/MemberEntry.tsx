import { memo } from 'react';
import { useIsOnline } from '../../hooks/usePresence';
import { formatSharedTags } from '../../utils/interests';
import type { RosterEntry } from '../../utils/roster';
import { joinWithSeparator, joinAccessibilityLabel } from '../../utils/textFormat';
import { Row } from '../base';
import { PresenceAvatar } from '../presence';
import { TagList } from '../profile';
import { getRoleBadgeLabel, RoleBadge } from './RoleBadge';

interface Props {
  member: RosterEntry;
  /** Null in a public group, which shows no online dots. */
  presenceScope: string | null;
  onOpen: (member: RosterEntry) => void;
}

export const MemberEntry = memo(function MemberEntry({ member, presenceScope, onOpen }: Props) {
  const { displayName, avatarUrl, interestTags, sharedTags, isMe, isBlocked } = member;
  const isOnline = useIsOnline(presenceScope, member.id);
  const remark = joinWithSeparator(isMe && 'You', isBlocked && 'Blocked');
  return (
    <Row
      aria-label={joinAccessibilityLabel(
        displayName,
        getRoleBadgeLabel(member.role),
        remark,
        formatSharedTags(sharedTags),
        isOnline && !isMe && 'online',
      )}
      leading={<PresenceAvatar name={displayName} url={avatarUrl} isOnline={isOnline} />}
      title={displayName}
      detail={remark}
      trailing={<RoleBadge role={member.role} />}
      onPress={() => onOpen(member)}
    >
      {!remark && <TagList tags={interestTags} shared={sharedTags} />}
    </Row>
  );
});
