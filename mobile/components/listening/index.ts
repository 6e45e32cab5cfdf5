export { Banner } from './Banner';
export { NowPlayingLine } from './NowPlayingLine';
export { ClipTime, Waveform } from './Waveform';
