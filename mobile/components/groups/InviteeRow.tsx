import type { Invitee } from '../../hooks/useInvitePicker';
import { Avatar, Icon, Row } from '../base';

const WHY_NOT = { member: 'Already in the group', noRoom: 'No place left in the group' };

export function InviteeRow({
  invitee,
  onToggle,
}: {
  invitee: Invitee;
  onToggle: (id: string) => void;
}) {
  const { id, displayName, avatarUrl, state } = invitee;
  const who = { title: displayName, leading: <Avatar name={displayName} url={avatarUrl} /> };
  if (state === 'member' || state === 'noRoom') return <Row {...who} detail={WHY_NOT[state]} />;
  const isChosen = state === 'chosen';
  return (
    <Row
      {...who}
      role="checkbox"
      aria-label={displayName}
      aria-checked={isChosen}
      trailing={
        <Icon
          name={isChosen ? 'check-circle' : 'radio-button-unchecked'}
          tone={isChosen ? 'inkBlue' : 'inkSoft'}
        />
      }
      onPress={() => onToggle(id)}
    />
  );
}
