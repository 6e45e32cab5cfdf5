export { ChatTitle } from './ChatTitle';
export { Composer } from './Composer';
export { UnavailableChat } from './UnavailableChat';
export { NoticeBanner } from './NoticeBanner';
export { Timeline } from './Timeline';
export { WelcomeCard } from './WelcomeCard';
