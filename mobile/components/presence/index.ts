export { PresenceAvatar } from './PresenceAvatar';
