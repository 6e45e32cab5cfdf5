import { createConnectedGroup } from './groupHelpers';

/** Like `createConnectedGroup`, but the group is private. */
export async function createConnectedPrivateGroup(server) {
  const group = await createConnectedGroup(server);
  await group.ana.api.patchGroup(group.id, { isPublic: false });
  return group;
}
