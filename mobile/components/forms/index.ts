export { DiscardSheet } from './DiscardSheet';
export { Submit } from './Submit';
