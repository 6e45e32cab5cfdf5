export { InterestChips } from './InterestChips';
export { InterestField } from './InterestField';
export { Portrait } from './Portrait';
export { ProfileFields } from './ProfileFields';
export { TagList } from './TagList';
