export { MapArea } from './MapArea';
export { SharePanel } from './SharePanel';
export { SharingLine } from './SharingLine';
export { TalkBar } from './TalkBar';
