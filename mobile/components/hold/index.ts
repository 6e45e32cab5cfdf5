export { DrivingButton } from './DrivingButton';
export { HoldButton } from './HoldButton';
export { HoldCaption } from './HoldCaption';
export { RecordingMeter } from './RecordingMeter';
export { MicrophoneDenied } from './MicrophoneDenied';
