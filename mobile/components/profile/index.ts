export { InterestChips } from './InterestChips';
export { InterestField } from './InterestField';
export { CardHeader } from './CardHeader';
export { ProfileFields } from './ProfileFields';
export { TagList } from './TagList';
