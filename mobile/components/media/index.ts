export { CameraLayer } from './CameraLayer';
export { DiscardCaptureSheet } from './DiscardCaptureSheet';
export { FullSize } from './FullSize';
export { LinkedPicture } from './LinkedPicture';
export { ProgressBar } from './ProgressBar';
export { isInSheet, MediaPickerSteps } from './MediaPickerSteps';
export { VideoLength } from './VideoLength';
