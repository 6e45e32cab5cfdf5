export { ChosenTray } from './ChosenTray';
export { GroupGone } from './GroupGone';
export { InviteeRow } from './InviteeRow';
export { VisibilityField } from './VisibilityField';
