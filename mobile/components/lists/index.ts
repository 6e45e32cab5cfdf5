export { Fetched } from './Fetched';
export { ListCell } from './ListCell';
export { NoMatch } from './NoMatch';
export { RowList } from './RowList';
