import { MICROPHONE_OFF_AFTER_MS, getConversationTitle, type UserNotice } from '@farhail/core';
import { useEffect } from 'react';
import { useClientSession } from '../context/clientSession';
import { postponeAnnouncements, resumeAnnouncements } from '../utils/announce';
import { showToast } from '../utils/toasts';
import { isolated } from '../utils/words';

function wordsFor(note: UserNotice): string {
  switch (note.kind) {
    case 'tooShort':
      return 'Hold to talk';
    case 'recorderFailed':
      return 'The microphone didn’t work, so nothing was sent. Try again.';
    case 'clipNotStored':
      return 'Your clip wasn’t sent. Free some space on your phone and try again.';
    case 'alreadySent':
      return 'That message had already been sent, so it stays in the chat.';
    case 'retryFailed':
      return `Not sent. ${note.reason}`;
    case 'unplayable':
      return `A clip from ${isolated(note.senderName)} couldn’t be played.`;
    case 'shareCleared':
      return `${isolated(getConversationTitle(note.conversation))} is now public, so your location sharing ended.`;
    case 'removed':
      return `You were removed from ${isolated(getConversationTitle(note.conversation))}.`;
    case 'deleted':
      return `${isolated(getConversationTitle(note.conversation))} was deleted.`;
  }
}

/** Shows the radio's notes as toasts, and keeps the screen reader quiet while the user talks. */
export function useNotes() {
  const { sessionEvents, pushToTalk, scheduler } = useClientSession();

  useEffect(() => sessionEvents.on('note', (note) => showToast(wordsFor(note))), [sessionEvents]);

  useEffect(() => {
    const resume = scheduler.createTimer(resumeAnnouncements);
    const unsubscribe = pushToTalk.state.subscribe(({ phase }) => {
      if (phase === 'idle') return resume.set(MICROPHONE_OFF_AFTER_MS);
      resume.clear();
      postponeAnnouncements();
    });
    return () => {
      unsubscribe();
      resumeAnnouncements();
    };
  }, [pushToTalk, scheduler]);
}
