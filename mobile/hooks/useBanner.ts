import { useStore } from 'zustand';
import type { IconName } from '../components/base';
import { useClientSession } from '../context/clientSession';
import { formatClipHeading, getCurrentClip } from '../utils/playbackLabels';
import { joinWithSeparator, isolateBidiText } from '../utils/textFormat';
import { useConversationSelector, useConversationTitle } from './useConversation';

export interface Headline {
  icon: IconName;
  title: string;
  detail: string;
}

/** Returns the banner's text and actions. An unavailable action is undefined. */
export function useBanner(activeId: string | undefined) {
  const { playback, settings, memberships, scheduler, replyTarget } = useClientSession();
  const state = useStore(playback.state);
  const receiveAll = useStore(settings.state, (preferences) => preferences.receiveAll);
  const isMuted = useConversationSelector(activeId, ({ muted }) => muted);
  const clip = getCurrentClip(state);
  const isPaused = state.isReplay ? state.isReplayPaused : state.paused;
  const latestClip = clip ?? state.last;
  const conversationTitle = useConversationTitle(latestClip?.conversationId);
  const replyId = useStore(replyTarget, ({ conversationId }) => conversationId);
  const replyTitle = useConversationTitle(replyId);

  function getHeadline(): Headline {
    if (clip) {
      const heading = formatClipHeading(
        clip,
        conversationTitle,
        scheduler.serverNow(),
        state.phase,
      );
      if (isPaused) return { icon: 'pause-circle', ...heading };
      return { icon: state.isFirstListen ? 'volume-up' : 'replay', ...heading };
    }
    if (state.paused)
      return { icon: 'pause-circle', title: 'Paused', detail: 'Clips wait for you' };
    if (isMuted) return { icon: 'volume-off', title: 'Muted', detail: 'Clips here won’t play' };
    const lastClipLabel =
      latestClip &&
      `Last: ${joinWithSeparator(...new Set([conversationTitle, latestClip.senderName].map((name) => name && isolateBidiText(name))))}`;
    return receiveAll
      ? {
          icon: 'sensors',
          title: 'Listening to all channels',
          detail: lastClipLabel ?? 'Clips play as they come',
        }
      : {
          icon: 'hearing',
          title: 'Listening here only',
          detail: lastClipLabel ?? 'Other channels show a count',
        };
  }

  return {
    clip,
    headline: getHeadline(),
    isPaused,
    togglePause: isPaused ? playback.resume : playback.pause,
    skip: state.clip ? playback.skip : undefined,
    replayLast: state.last ? playback.replayLast : undefined,
    reply:
      replyId && replyTitle && replyId !== activeId
        ? { title: replyTitle, onPress: () => settings.selectConversation(replyId) }
        : undefined,
    unmute:
      activeId && isMuted && !clip && !state.paused
        ? () => memberships.setMuted(activeId, false)
        : undefined,
  };
}
