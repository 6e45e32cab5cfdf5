export { ExitSheets, LeaveSheet } from './ExitSheets';
export { GroupSummary } from './GroupSummary';
export { JoinCodeRow } from './JoinCodeRow';
export { MemberCard } from './MemberCard';
export { MemberEntry } from './MemberEntry';
export { getRoleBadgeLabel, RoleBadge } from './RoleBadge';
