import { ConversationMetadata } from '@farhail/protocol';
import type { ServerState } from './serverState';
import type { ServerViews } from './serverViews';

const RESTORE_COUNTER_GAP = 100_000;

/** The in-memory server's operations on groups and memberships. */
export function createGroupOperations(state: ServerState, { getConversationView }: ServerViews) {
  const { groups } = state;

  function emitMetadata(conversationId: string) {
    const group = groups.get(conversationId)!;
    group.revision = ++group.lastRevision;
    for (const userId of group.members.keys())
      state.createEmitter(userId)(
        'conversation.changed',
        ConversationMetadata.parse(getConversationView(conversationId, userId)),
      );
  }

  function addMembership(conversationId: string, userId: string) {
    const group = groups.get(conversationId)!;
    if (group.members.has(userId)) return;
    group.members.set(userId, {
      joinedSeq: group.lastSeq,
      joinedAt: state.getTimestamp(),
      muted: false,
      membershipRevision: ++group.lastRevision,
    });
    emitMetadata(conversationId);
    state.createEmitter(userId)('conversation', getConversationView(conversationId, userId));
  }

  return {
    insertGroup(name: string, userIds: string[]): string {
      const id = state.createId();
      groups.set(id, {
        name,
        createdAt: state.getTimestamp(),
        members: new Map(),
        messages: [],
        firstSeq: 1,
        lastSeq: 0,
        revision: 1,
        lastRevision: 1,
        deletionRevision: 0,
      });
      userIds.forEach((userId) => addMembership(id, userId));
      return id;
    },

    renameGroup(conversationId: string, name: string) {
      groups.get(conversationId)!.name = name;
      emitMetadata(conversationId);
    },

    /** Removes the messages above `lastSeq` and raises the counters, as a detected restore does. */
    restoreGroup(conversationId: string, lastSeq: number) {
      const group = groups.get(conversationId)!;
      group.messages = group.messages.filter(({ seq }) => seq <= lastSeq);
      group.lastSeq += RESTORE_COUNTER_GAP;
      group.lastRevision += RESTORE_COUNTER_GAP;
      group.revision = group.lastRevision;
      for (const member of group.members.values()) member.membershipRevision = group.lastRevision;
    },

    addMembership,

    removeMembership(
      conversationId: string,
      userId: string,
      reason: 'left' | 'removed' = 'removed',
    ) {
      const group = groups.get(conversationId)!;
      if (!group.members.delete(userId)) return;
      emitMetadata(conversationId);
      state.createEmitter(userId)('conversation.gone', {
        conversationId,
        reason,
        revision: group.revision,
        lastSeq: group.lastSeq,
      });
    },

    setMuted(conversationId: string, userId: string, muted: boolean) {
      const { group, member } = state.getMembership(conversationId, userId);
      member.muted = muted;
      member.membershipRevision = ++group.lastRevision;
      state.createEmitter(userId)('conversation', getConversationView(conversationId, userId));
    },
  };
}
