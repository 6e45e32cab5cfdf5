export { HoldButton } from './HoldButton';
export { LevelPill } from './LevelPill';
export { MicrophoneDenied } from './MicrophoneDenied';
