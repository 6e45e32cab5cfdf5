import type { Notice } from '@farhail/protocol';

/** Returns the notice for a member who takes a group over from `previousOwnerName`. */
export const createOwnerNotice = (previousOwnerName: string): Notice => ({
  kind: 'added',
  asOwner: true,
  byName: previousOwnerName,
  at: new Date().toISOString(),
});
