export { MapArea } from './MapArea';
export { SharePanel } from './SharePanel';
export { SharingBanner } from './SharingBanner';
export { TalkBar } from './TalkBar';
