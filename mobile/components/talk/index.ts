export { Alerts } from './Alerts';
export { TalkView } from './TalkView';
export { DrivingView } from './DrivingView';
export { Switcher, SwitcherTitle } from './Switcher';
export { TalkActions } from './TalkActions';
export { TalkSkeleton } from './TalkSkeleton';
