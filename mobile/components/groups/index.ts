export { SelectedInvitees } from './SelectedInvitees';
export { UnavailableGroup } from './UnavailableGroup';
export { InviteeRow } from './InviteeRow';
export { VisibilityField } from './VisibilityField';
