export { QueryBoundary } from './QueryBoundary';
export { ListCell } from './ListCell';
export { NoMatch } from './NoMatch';
export { RowList } from './RowList';
