export { FoundList } from './FoundList';
export { PreviewSheet } from './PreviewSheet';
