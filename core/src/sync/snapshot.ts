import {
  computeConversationChecksum,
  encodeSyncCursors,
  getConversationKey,
  SYNC_LIMITS,
  type SyncCursor,
  type SyncRequest,
  type SyncResponse,
} from '@farhail/protocol';
import { anonymizeIfDeleted } from '../conversations/anonymizeMessage';
import type { CursorUpdate } from '../listening/queueUpdate';
import type { Outbox } from '../outbox/outbox';
import { listSenders } from '../profileChanges';
import type { Preferences, Settings } from '../settings';
import { applyConversations, applyDeletion, applyRemoval, type LocalState } from './localState';

export interface SnapshotDependencies extends LocalState {
  settings: Settings;
  outbox: Outbox;
}

/** What the phone had of one conversation when it sent the request. */
interface RequestedCursor extends SyncCursor {
  conversationId: string;
  membershipRevision: number;
}

/** The two stores are written separately, so after a crash either can lack a conversation. */
export function collectCursors({ conversationStore, queue }: LocalState): RequestedCursor[] {
  const { conversations } = conversationStore.state.getState();
  const conversationsById = new Map(conversations.map((stored) => [stored.id, stored]));
  const ids = new Set([
    ...conversationsById.keys(),
    ...Object.keys(queue.state.getState().cursorStates),
  ]);
  return [...ids].map((conversationId) => {
    const conversation = conversationsById.get(conversationId);
    const seq = queue.getCursor(conversationId);
    return {
      conversationId,
      key: getConversationKey(conversationId),
      seq: seq ?? 0,
      checksum: conversation && seq !== undefined ? computeConversationChecksum(conversation) : 0,
      deletionRevision: conversation?.deletionRevision,
      membershipRevision: conversation?.membershipRevision ?? 0,
    };
  });
}

function getAutoplayScope({ receiveAll, tunedTo }: Preferences): SyncRequest['autoplay'] {
  if (receiveAll) return 'all';
  return tunedTo ? [tunedTo] : [];
}

export function buildSyncRequest(
  { queue, settings, outbox }: SnapshotDependencies,
  cursors: RequestedCursor[],
): SyncRequest {
  return {
    cursors: encodeSyncCursors(cursors),
    isFirstSync: !queue.state.getState().hasSynced,
    autoplay: getAutoplayScope(settings.state.getState()),
    pendingClientIds: outbox.getPendingClientIds().slice(0, SYNC_LIMITS.pendingClientIds),
  };
}

/**
 * The server cannot detect that its disk was rolled back to a snapshot. A cursor that was then left
 * above `lastSeq` would drop every new message, so the server's copy replaces the phone's.
 */
function resetInvalidCursors(
  { conversationStore, queue }: LocalState,
  cursors: RequestedCursor[],
  { conversations }: SyncResponse,
) {
  const requestedSeqs = new Map(cursors.map(({ conversationId, seq }) => [conversationId, seq]));
  for (const conversation of conversations) {
    if (conversation.lastSeq >= (requestedSeqs.get(conversation.id) ?? 0)) continue;
    conversationStore.replaceConversation(conversation);
    queue.removeConversation(conversation.id);
  }
}

function getCursorUpdates({ conversations, missedClips }: SyncResponse): CursorUpdate[] {
  const missedById = new Map(missedClips.map((missed) => [missed.conversationId, missed]));
  return conversations.map(({ id, lastSeq }) => ({
    ...(missedById.get(id) ?? { conversationId: id, ranges: [], skipped: null }),
    seq: lastSeq,
  }));
}

/** Runs synchronously, so that the queue stores all of `response` in one write. */
export function applySyncResponse(
  dependencies: SnapshotDependencies,
  cursors: RequestedCursor[],
  response: SyncResponse,
) {
  const { conversationStore, queue, outbox, sessionEvents } = dependencies;
  conversationStore.setBlockedIds(response.blockedIds);
  for (const { key, conversationId, membershipRevision } of cursors)
    if (response.goneKeys.includes(key))
      applyRemoval(dependencies, conversationId, membershipRevision);
  resetInvalidCursors(dependencies, cursors, response);
  for (const deletion of response.deletions) applyDeletion(dependencies, deletion);

  queue.markSynced();
  applyConversations(dependencies, response.conversations);
  conversationStore.markKnown();

  const updates = getCursorUpdates(response).filter(
    ({ conversationId, seq }) => seq > (queue.getCursor(conversationId) ?? Infinity),
  );
  const clips = response.clips
    .filter((clip) => !conversationStore.isMessageDeleted(clip))
    .map((clip) => anonymizeIfDeleted(clip, conversationStore.deletedUserIds));
  queue.advanceCursors(updates, clips);

  for (const { conversationId } of updates) sessionEvents.emit('messagesMissed', conversationId);
  for (const message of response.sentMessages) outbox.confirmMessage(message);
  sessionEvents.emit('senders', listSenders(response));
}
