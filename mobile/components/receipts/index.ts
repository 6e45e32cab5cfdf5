export { HeardBy } from './HeardBy';
