export { ConversationSubtitle } from './ConversationSubtitle';
export { ConversationAvatar } from './ConversationAvatar';
export { ConversationRow } from './ConversationRow';
export { MuteButton } from './MuteButton';
export { NewMenu } from './NewMenu';
export { NoConversations } from './NoConversations';
export { UnreadBadge } from './UnreadBadge';
