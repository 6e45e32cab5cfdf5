import type { GroupCreation, GroupPatch, MemberPatch } from '@farhail/protocol';
import type { Api } from '../net/api';
import type { Settings } from '../settings';
import type { Sync } from './sync';

interface Parts {
  api: Api;
  userId: string;
  settings: Settings;
  sync: Sync;
}

/** Changes to the user's own conversations. Each shows on the phone as soon as the server agrees. */
export function createMemberships({ api, userId, settings, sync }: Parts) {
  const patchOwn = (id: string, patch: MemberPatch) =>
    api.patchMember(id, userId, patch).then(sync.adopt);

  async function enter(entering: ReturnType<Api['join']>) {
    const conversation = sync.adopt(await entering);
    settings.tuneTo(conversation.id);
    return conversation;
  }

  return {
    create: (group: GroupCreation) => enter(api.foundGroup(group)),
    join: (id: string) => enter(api.join(id)),
    edit: (id: string, patch: GroupPatch) => api.patchGroup(id, patch).then(sync.adopt),
    setMuted: (id: string, muted: boolean) => patchOwn(id, { muted }),
    dismissNotice: (id: string) => patchOwn(id, { notice: null }),
    leave: (id: string) => api.dropMember(id, userId).then(() => sync.drop(id)),
    deleteGroup: (id: string) => api.deleteGroup(id).then(() => sync.drop(id)),
  };
}
