export { Banner } from './Banner';
export { NowPlayingLine } from './NowPlayingLine';
export { PlayDisc } from './PlayDisc';
export { ClipTime, Waveform } from './Waveform';
