export { GroupResultList } from './GroupResultList';
export { PreviewSheet } from './PreviewSheet';
