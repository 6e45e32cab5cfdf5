export { Banner } from './Banner';
export { NowPlayingLine } from './NowPlayingLine';
export { PlaybackRateControl } from './PlaybackRateControl';
export { PlayIndicator } from './PlayIndicator';
export { ClipTime, Waveform } from './Waveform';
