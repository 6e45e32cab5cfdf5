import type { Attachment } from '@farhail/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useClientSession } from '../context/clientSession';
import { useServices } from '../context/services';
import type { StackNavigation } from '../navigation/routes';
import type { MediaAsset } from '../services/media/types';
import { deleteAttachmentFiles } from '../utils/attachments';
import { useErrorLogger } from './useErrorLogger';
import { useMediaPicker } from './useMediaPicker';

const STORE_FAILED_MESSAGE = 'It wasn’t sent. Free some space on your phone and try again.';

interface AttachmentDraft {
  attachment: Attachment;
  original: MediaAsset;
  failure?: string;
}

export type AttachmentDraftControls = ReturnType<typeof useAttachmentDraft>;

/** Chat's photo or video. It is previewed before sending. */
export function useAttachmentDraft(conversationId: string) {
  const { media } = useServices();
  const { outbox } = useClientSession();
  const navigation = useNavigation<StackNavigation>();
  const logError = useErrorLogger();
  const [draft, setDraft] = useState<AttachmentDraft | null>(null);
  const [isDiscardRequested, setDiscardRequested] = useState(false);
  const picker = useMediaPicker(['photo', 'video'], (attachment, original) =>
    setDraft({ attachment, original }),
  );
  const pendingWrite = useRef(Promise.resolve());
  const attachment = draft?.attachment;
  const original = draft?.original ?? picker.pendingAsset;
  // Unlike a file from the library, a capture has no other copy.
  const capture = original?.source === 'camera' ? original : null;
  if (isDiscardRequested && !(capture && picker.isFocused)) setDiscardRequested(false);

  // An answered call would pop Chat and lose the capture, so Talk opens above Chat instead.
  usePreventRemove(!!capture || picker.step.name === 'camera', () =>
    navigation.navigate('TalkOverForm', undefined, { pop: true }),
  );

  useEffect(() => {
    if (!attachment) return;
    return () =>
      void pendingWrite.current.then(() => deleteAttachmentFiles(media.mediaProcessor, attachment));
  }, [attachment, media]);

  function send() {
    if (!attachment) return;
    pendingWrite.current = outbox.addAttachment(conversationId, attachment).then(
      () => setDraft(null),
      (error: unknown) => {
        logError('Attachment could not be stored', error);
        setDraft(
          (currentDraft) => currentDraft && { ...currentDraft, failure: STORE_FAILED_MESSAGE },
        );
      },
    );
    return pendingWrite.current;
  }

  function discard() {
    picker.close();
    setDraft(null);
  }

  return {
    picker,
    draft: picker.isFocused ? draft : null,
    hasUnsentMedia: !!draft || !!capture || picker.step.name === 'converting',
    send,
    close: capture ? () => setDiscardRequested(true) : discard,
    discardConfirmation: {
      kind: isDiscardRequested && capture ? capture.kind : null,
      onClose: () => setDiscardRequested(false),
      onConfirm: discard,
    },
  };
}
