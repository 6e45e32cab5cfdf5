import { MICROPHONE_OFF_DELAY_MS, getConversationTitle, type UserNotice } from '@farhail/core';
import { useEffect } from 'react';
import { useClientSession } from '../context/clientSession';
import { postponeAnnouncements, resumeAnnouncements } from '../utils/announce';
import { REPLAY_STALL_MESSAGES } from '../utils/playbackLabels';
import { showToast } from '../utils/toasts';
import { isolateBidiText } from '../utils/textFormat';

function formatNotice(notice: UserNotice): string {
  switch (notice.kind) {
    case 'tooShort':
      return 'Hold to talk';
    case 'recorderFailed':
      return 'The microphone didn’t work, so nothing was sent. Try again.';
    case 'silentClip':
      return 'The microphone picked up nothing, so your clip is silent. Another app may be using it.';
    case 'clipNotStored':
      return 'Your clip wasn’t sent. Free some space on your phone and try again.';
    case 'alreadySent':
      return 'That message had already been sent, so it stays in the chat.';
    case 'retryFailed':
      return `Not sent. ${notice.reason}`;
    case 'unplayable':
      return `A clip from ${isolateBidiText(notice.senderName)} couldn’t be played.`;
    case 'replayStalled':
      return REPLAY_STALL_MESSAGES[notice.reason];
    case 'shareCleared':
      return `${isolateBidiText(getConversationTitle(notice.conversation))} is now public, so your location sharing ended.`;
    case 'groupActivated':
      return `You were added to ${isolateBidiText(getConversationTitle(notice.conversation))}. The talk button now sends there.`;
    case 'removed':
      return `You were removed from ${isolateBidiText(getConversationTitle(notice.conversation))}.`;
    case 'deleted':
      return `${isolateBidiText(getConversationTitle(notice.conversation))} was deleted.`;
  }
}

/** Shows each `UserNotice` as toasts, and keeps the screen reader quiet while the user talks. */
export function useNoticeToasts() {
  const { sessionEvents, pushToTalk, scheduler } = useClientSession();

  useEffect(
    () => sessionEvents.on('notice', (notice) => showToast(formatNotice(notice))),
    [sessionEvents],
  );

  useEffect(() => {
    const resume = scheduler.createTimer(resumeAnnouncements);
    const unsubscribe = pushToTalk.state.subscribe(({ phase }) => {
      if (phase === 'idle') return resume.set(MICROPHONE_OFF_DELAY_MS);
      resume.clear();
      postponeAnnouncements();
    });
    return () => {
      unsubscribe();
      resumeAnnouncements();
    };
  }, [pushToTalk, scheduler]);
}
