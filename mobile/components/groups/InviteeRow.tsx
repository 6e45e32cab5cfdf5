import type { Invitee } from '../../hooks/useInvitePicker';
import { Avatar, Icon, Row } from '../base';

const DISABLED_REASONS = {
  member: 'Already in the group',
  groupFull: 'No place left in the group',
};

export function InviteeRow({
  invitee,
  onToggle,
}: {
  invitee: Invitee;
  onToggle: (id: string) => void;
}) {
  const { id, displayName, avatarUrl, state } = invitee;
  const rowProps = { title: displayName, leading: <Avatar name={displayName} url={avatarUrl} /> };
  if (state === 'member' || state === 'groupFull')
    return <Row {...rowProps} detail={DISABLED_REASONS[state]} />;
  const isSelected = state === 'selected';
  return (
    <Row
      {...rowProps}
      role="checkbox"
      aria-label={displayName}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
          tone={isSelected ? 'foregroundPrimary' : 'foregroundMuted'}
        />
      }
      onPress={() => onToggle(id)}
    />
  );
}
