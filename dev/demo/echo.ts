import type { ClientSession } from '@farhail/core';
import { CLIP } from '@farhail/protocol';
import { signInMember } from './member';

function echoClip(
  bytes: Uint8Array,
  { userId, playback, conversationStore, outbox }: ClientSession,
) {
  const { clip } = playback.state.getState();
  const conversation = clip && conversationStore.find(clip.conversationId);
  // Invited to someone else's group, Echo stays quiet.
  if (!conversation || (conversation.type === 'group' && conversation.ownerId !== userId)) return;
  outbox
    .addClip(conversation.id, {
      bytes,
      durationMs: clip.durationMs ?? 0,
      levels: clip.levels ?? Array<number>(CLIP.waveformBars).fill(0),
      stream: null,
    })
    .catch(console.error);
}

/** Echo is an ordinary member who sends back each clip, so that one person can try the whole path. */
export async function startEcho(serverUrl: string): Promise<ClientSession> {
  const echo = await signInMember('echo', serverUrl, echoClip);
  echo.connection.on('call', ({ state, conversationId }) => {
    if (state === 'ringing')
      echo.api.replyToCall(conversationId, { action: 'answer' }).catch(console.error);
  });
  return echo;
}
