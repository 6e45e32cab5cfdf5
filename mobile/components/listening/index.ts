export { Banner } from './Banner';
export { NowPlayingLine } from './NowPlayingLine';
export { PlaybackRateControl } from './PlaybackRateControl';
export { PlayDisc } from './PlayDisc';
export { ClipTime, Waveform } from './Waveform';
