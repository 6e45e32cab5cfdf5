export { ExitSheets, LeaveSheet } from './ExitSheets';
export { GroupSummary } from './GroupSummary';
export { MemberCard } from './MemberCard';
export { MemberEntry } from './MemberEntry';
