import {
  computeConversationChecksum,
  decodeSyncCursors,
  getConversationKey,
  isVisible,
  SYNC_LIMITS,
  type Conversation,
  type Message,
  type SeqRange,
  type SyncRequest,
  type SyncResponse,
} from '@farhail/protocol';
import { sortByPlaybackOrder } from '../../../core/src/listening/rules';
import type { MemoryServer } from './server';

/** A range spans the other messages between its clips. Only a clip in `ownClips` ends it. */
function toClipRanges(missedClips: Message[], ownClips: Message[]): SeqRange[] {
  const ranges: SeqRange[] = [];
  for (const { seq } of missedClips) {
    const range = ranges.at(-1);
    if (range && !ownClips.some((own) => range[1] < own.seq && own.seq < seq)) range[1] = seq;
    else ranges.push([seq, seq]);
  }
  return ranges.slice(-SYNC_LIMITS.unheardRanges);
}

/** The in-memory `POST /sync`. */
export function buildSyncResponse(
  server: MemoryServer,
  userId: string,
  request: SyncRequest,
): SyncResponse {
  const cursors = decodeSyncCursors(request.cursors);
  const views = server.listViews(userId);
  const findCursor = ({ id }: Conversation) =>
    cursors.find(({ key }) => key === getConversationKey(id));
  const listMessages = ({ id }: Conversation) =>
    server
      .listMessages(id)
      .map((message) => server.getHistoryEntry(userId, message))
      .filter(isVisible);
  const shouldAutoplay = ({ id, muted }: Conversation) =>
    !muted && (request.autoplay === 'all' || request.autoplay.includes(id));

  function hasChanged(view: Conversation) {
    const cursor = findCursor(view);
    return cursor?.seq !== view.lastSeq || cursor.checksum !== computeConversationChecksum(view);
  }

  function listMissedClips(view: Conversation) {
    if (request.isFirstSync) return [];
    const afterSeq = Math.max(findCursor(view)?.seq ?? 0, view.joinedSeq, view.firstSeq - 1);
    return listMessages(view).filter(
      ({ kind, seq, senderId }) => kind === 'voice' && seq > afterSeq && senderId !== userId,
    );
  }

  const autoplayClips = views.filter(shouldAutoplay).flatMap(listMissedClips);
  const clips = sortByPlaybackOrder(autoplayClips).slice(-SYNC_LIMITS.clips);

  function summarizeMissedClips(view: Conversation) {
    const missed = listMissedClips(view);
    if (!missed.length) return [];
    const count = missed.length - clips.filter((clip) => clip.conversationId === view.id).length;
    const ownClips = listMessages(view).filter(
      ({ kind, senderId }) => kind === 'voice' && senderId === userId,
    );
    return {
      conversationId: view.id,
      ranges: toClipRanges(missed, ownClips),
      skipped: shouldAutoplay(view) && count ? { count, firstSeq: missed[0].seq } : null,
    };
  }

  function listDeletions(view: Conversation) {
    const cursor = findCursor(view);
    const afterRevision = cursor?.deletionRevision ?? 0;
    const isOutdated = cursor && afterRevision < view.deletionRevision;
    return isOutdated ? [server.getDeletion(view.id, afterRevision)] : [];
  }

  return {
    conversations: views.filter(hasChanged),
    goneKeys: cursors
      .map(({ key }) => key)
      .filter((key) => !views.some(({ id }) => getConversationKey(id) === key)),
    blockedIds: server.getBlockedIds(userId),
    clips,
    missedClips: views.flatMap(summarizeMissedClips),
    deletions: views.flatMap(listDeletions),
    sentMessages: views
      .flatMap(listMessages)
      .filter(
        ({ senderId, clientId }) =>
          senderId === userId && request.pendingClientIds.includes(clientId),
      ),
  };
}
