export { clustersOf, type Cluster } from './clusters';
export * from './geometry';
export type { Pin } from './pins';
export type { OwnShare } from './sharing';
