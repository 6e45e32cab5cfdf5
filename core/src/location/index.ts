export { clustersOf, type Cluster } from './clusters';
export * from './geometry';
export type { Pin, PinsState } from './pins';
export type { OwnShare } from './sharing';
