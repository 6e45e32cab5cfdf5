import { MAX_GROUP_MEMBERS } from '@farhail/protocol';
import type { JoinStatus } from '../../hooks/useFindGroups/useJoining';

/** The label of a group's join button, and the reason if it is disabled. */
export const JOIN_STATUS_LABELS: Record<JoinStatus, { label: string; disabledReason?: string }> = {
  open: { label: 'Join' },
  member: { label: 'Open' },
  full: {
    label: 'Full',
    disabledReason: `This group is full: it has ${MAX_GROUP_MEMBERS} members.`,
  },
  removed: {
    label: 'Closed',
    disabledReason: 'You were removed from this group, so you need an invitation.',
  },
  gone: { label: 'Closed', disabledReason: 'This group was deleted or is no longer public.' },
};
