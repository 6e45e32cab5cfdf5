export { Alerts } from './Alerts';
export { Channel } from './Channel';
export { DrivingView } from './DrivingView';
export { Switcher, SwitcherTitle } from './Switcher';
export { TalkActions } from './TalkActions';
export { TalkSkeleton } from './TalkSkeleton';
