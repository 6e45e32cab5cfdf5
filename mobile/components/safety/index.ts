export { CommunityRules } from './CommunityRules';
export { ReportSheet, type ReportSubject } from './ReportSheet';
export { RulesSheet } from './RulesSheet';
export { IconList } from './IconList';
