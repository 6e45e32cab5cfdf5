export { ChatTitle } from './ChatTitle';
export { Composer } from './Composer';
export { GoneChat } from './GoneChat';
export { NoticeBanner } from './NoticeBanner';
export { Timeline } from './Timeline';
export { WelcomeCard } from './WelcomeCard';
