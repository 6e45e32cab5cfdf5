import type { Role } from '@farhail/protocol';
import { ROLE_LABELS } from '../../utils/roster';
import { Badge } from '../base';

/** Undefined for an ordinary or a former member. */
export const getRoleBadgeLabel = (role: Role = 'member') =>
  role === 'member' ? undefined : ROLE_LABELS[role];

export function RoleBadge({ role }: { role?: Role }) {
  return <Badge value={getRoleBadgeLabel(role) ?? ''} kind={role === 'owner' ? 'blue' : 'quiet'} />;
}
