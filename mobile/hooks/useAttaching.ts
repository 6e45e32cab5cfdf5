import type { Attachment } from '@farhail/core';
import { useEffect, useRef, useState } from 'react';
import { useClientSession } from '../context/clientSession';
import { useServices } from '../context/services';
import type { Shot } from '../services/media/types';
import { discardDeveloped } from '../utils/attachments';
import { useErrorLogger } from './useErrorLogger';
import { useShotChoice } from './useShotChoice';

const NOT_STORED = 'It wasn’t sent. Free some space on your phone and try again.';

interface AttachmentDraft {
  attachment: Attachment;
  original: Shot;
  failure?: string;
}

export type Attaching = ReturnType<typeof useAttaching>;

/** Chat's photo or video. It is previewed before sending, since a sent message cannot be deleted. */
export function useAttaching(conversationId: string) {
  const { media } = useServices();
  const { outbox } = useClientSession();
  const logError = useErrorLogger();
  const [ready, setReady] = useState<AttachmentDraft | null>(null);
  const [isDiscardRequested, setDiscardRequested] = useState(false);
  const choice = useShotChoice(['photo', 'video'], (attachment, original) =>
    setReady({ attachment, original }),
  );
  const storing = useRef(Promise.resolve());
  const attachment = ready?.attachment;
  const original = ready?.original ?? choice.pendingShot;
  // Unlike a file from the library, a capture has no other copy.
  const capture = original?.source === 'camera' ? original : null;
  if (isDiscardRequested && !capture) setDiscardRequested(false);

  useEffect(() => {
    if (!attachment) return;
    return () => void storing.current.then(() => discardDeveloped(media.darkroom, attachment));
  }, [attachment, media]);

  function send() {
    if (!attachment) return;
    storing.current = outbox.addAttachment(conversationId, attachment).then(
      () => setReady(null),
      (error: unknown) => {
        logError('Attachment could not be stored', error);
        setReady((draft) => draft && { ...draft, failure: NOT_STORED });
      },
    );
    return storing.current;
  }

  function discard() {
    choice.close();
    setReady(null);
  }

  return {
    choice,
    ready,
    hasUnsentMedia: !!ready || !!capture || choice.step.name === 'developing',
    send,
    close: capture ? () => setDiscardRequested(true) : discard,
    discardConfirmation: {
      kind: isDiscardRequested && capture ? capture.kind : null,
      onClose: () => setDiscardRequested(false),
      onConfirm: discard,
    },
  };
}
