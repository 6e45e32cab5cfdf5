export { DrivingButton } from './DrivingButton';
export { HoldButton } from './HoldButton';
export { HoldCaption } from './HoldCaption';
export { LevelPill } from './LevelPill';
export { MicrophoneDenied } from './MicrophoneDenied';
