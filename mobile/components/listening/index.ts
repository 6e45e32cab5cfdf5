export { Banner } from './Banner';
export { MiniPlayer } from './MiniPlayer';
export { PlaybackRateControl } from './PlaybackRateControl';
export { PlayIndicator } from './PlayIndicator';
export { ClipTime, Waveform } from './Waveform';
