import {
  countCharacters,
  MessageText,
  TEXT_LIMITS,
  normalizeMultilineText,
} from '@farhail/protocol';
import { useState } from 'react';
import { useClientSession } from '../../context/clientSession';
import { showToast } from '../../utils/toasts';
import { useErrorLogger } from '../useErrorLogger';

/** The text being typed. It is kept when the user leaves, and until the outbox has stored it. */
export function useDraft(conversationId: string) {
  const { drafts, outbox } = useClientSession();
  const logError = useErrorLogger();
  const [text, setText] = useState(() => drafts.get(conversationId));
  const length = countCharacters(normalizeMultilineText(text));
  const error = length ? MessageText.safeParse(text).error?.issues[0]?.message : undefined;

  function change(next: string) {
    drafts.set(conversationId, next);
    setText(next);
  }

  function send() {
    // Read from the store, which the first tap of a double tap has already emptied.
    const body = drafts.get(conversationId);
    if (!MessageText.safeParse(body).success) return;
    change('');
    outbox.addText(conversationId, body).catch((error: unknown) => {
      logError('Text message could not be stored', error);
      change(body + drafts.get(conversationId));
      showToast('Your message wasn’t sent. Free some space on your phone and try again.');
    });
  }

  return { text, length, max: TEXT_LIMITS.message.max, error, change, send };
}
