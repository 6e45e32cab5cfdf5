import { MICROPHONE_OFF_AFTER_MS, titleOf, type Note } from '@farhail/core';
import { useEffect } from 'react';
import { useRadio } from '../context/radio';
import { postponeAnnouncements, resumeAnnouncements } from '../utils/announce';
import { showToast } from '../utils/toasts';
import { isolated } from '../utils/words';

function wordsFor(note: Note): string {
  switch (note.kind) {
    case 'tooShort':
      return 'Hold to talk';
    case 'recorderFailed':
      return 'The microphone didn’t work, so nothing was sent. Try again.';
    case 'clipNotStored':
      return 'Your clip wasn’t sent. Free some space on your phone and try again.';
    case 'unplayable':
      return `A clip from ${isolated(note.senderName)} couldn’t be played.`;
    case 'shareCleared':
      return `${isolated(titleOf(note.conversation))} is now public, so your location sharing ended.`;
    case 'removed':
      return `You were removed from ${isolated(titleOf(note.conversation))}.`;
    case 'deleted':
      return `${isolated(titleOf(note.conversation))} was deleted.`;
  }
}

/** Shows the radio's notes as toasts, and keeps the screen reader quiet while the user talks. */
export function useNotes() {
  const { happenings, hold, scheduler } = useRadio();

  useEffect(() => happenings.on('note', (note) => showToast(wordsFor(note))), [happenings]);

  useEffect(() => {
    const resume = scheduler.alarm(resumeAnnouncements);
    const unsubscribe = hold.state.subscribe(({ phase }) => {
      if (phase === 'idle') return resume.set(MICROPHONE_OFF_AFTER_MS);
      resume.clear();
      postponeAnnouncements();
    });
    return () => {
      unsubscribe();
      resumeAnnouncements();
    };
  }, [hold, scheduler]);
}
