export { ChatTitle } from './ChatTitle';
export { Composer } from './Composer';
export { GoneChat } from './GoneChat';
export { NoticeLine } from './NoticeLine';
export { Timeline } from './Timeline';
export { WelcomeCard } from './WelcomeCard';
