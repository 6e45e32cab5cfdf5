import { MAX_GROUP_MEMBERS } from '@farhail/protocol';
import type { Standing } from '../../hooks/useFindGroups/useJoining';

/** What a group's pill reads, and why the group cannot be joined, if so. */
export const STANDINGS: Record<Standing, { label: string; whyNot?: string }> = {
  open: { label: 'Join' },
  member: { label: 'Open' },
  full: { label: 'Full', whyNot: `This group is full: it has ${MAX_GROUP_MEMBERS} members.` },
  removed: {
    label: 'Closed',
    whyNot: 'You were removed from this group, so you need an invitation.',
  },
  gone: { label: 'Closed', whyNot: 'This group was deleted or is no longer public.' },
};
