import { MAX_GROUP_MEMBERS } from '@farhail/protocol';
import type { JoinStatus } from '../../hooks/useFindGroups/useJoining';

/** What a group's pill reads, and why the group cannot be joined, if so. */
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
