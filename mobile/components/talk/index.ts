export { Alerts } from './Alerts';
export { Channel } from './Channel';
export { Switcher, SwitcherTitle } from './Switcher';
export { TalkSkeleton } from './TalkSkeleton';
