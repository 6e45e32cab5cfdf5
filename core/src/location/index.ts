export { computeClusters, type Cluster } from './clusters';
export * from './geometry';
export { isRoughFix, type OwnFix } from './locationTracker';
export type { Pin } from './pins';
export { findShare, type OwnShare, type SharingState } from './sharingState';
