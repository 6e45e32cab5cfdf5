import type { Attachment } from '@farhail/core';
import { useEffect, useRef, useState } from 'react';
import { useClientSession } from '../context/clientSession';
import { useServices } from '../context/services';
import { discardDeveloped } from '../utils/attachments';
import { useShotChoice } from './useShotChoice';

const NOT_STORED = 'It wasn’t sent. Free some space on your phone and try again.';

export type Attaching = ReturnType<typeof useAttaching>;

/** Chat's photo or video. It is shown once more before it goes, since nothing sent can be taken back. */
export function useAttaching(conversationId: string) {
  const { media } = useServices();
  const { outbox } = useClientSession();
  const [ready, setReady] = useState<{ attachment: Attachment; failure?: string } | null>(null);
  const choice = useShotChoice(['photo', 'video'], (attachment) => setReady({ attachment }));
  const storing = useRef(Promise.resolve());
  const attachment = ready?.attachment;

  useEffect(() => {
    if (!attachment) return;
    return () => void storing.current.then(() => discardDeveloped(media.darkroom, attachment));
  }, [attachment, media]);

  return {
    choice,
    ready,

    send() {
      if (!attachment) return;
      storing.current = outbox.addAttachment(conversationId, attachment).then(
        () => setReady(null),
        () => setReady((shown) => shown && { ...shown, failure: NOT_STORED }),
      );
      return storing.current;
    },

    close() {
      choice.close();
      setReady(null);
    },
  };
}
