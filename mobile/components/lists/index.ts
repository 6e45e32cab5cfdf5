export { Fetched } from './Fetched';
export { NoMatch } from './NoMatch';
export { RowList } from './RowList';
