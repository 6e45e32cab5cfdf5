import { getUserErrorMessage, type Attachment } from '@farhail/core';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../context/services';
import type { MediaAsset, MediaAssetKind } from '../services/media/types';
import { prepareAttachment, deleteAttachmentFiles } from '../utils/attachments';
import { useErrorLogger } from './useErrorLogger';

const PICK_FAILED_MESSAGE = 'That file couldn’t be opened as a photo or video.';

interface Failure {
  message: string;
  onRetry?: () => void;
}

type Step =
  | { name: 'closed' | 'library' | 'camera' }
  | { name: 'menu'; denied: Record<MediaAsset['source'], boolean>; failure?: Failure }
  | { name: 'converting'; kind: MediaAssetKind; fraction: number };

const CLOSED: Step = { name: 'closed' };

export type MediaPicker = ReturnType<typeof useMediaPicker>;

/** Picks or captures an asset of one of `kinds`, converts it, and passes the result to `onReady`. */
export function useMediaPicker(
  kinds: MediaAssetKind[],
  onReady: (attachment: Attachment, original: MediaAsset) => void,
) {
  const { client, media } = useServices();
  const logError = useErrorLogger();
  const isFocused = useIsFocused();
  const [step, setStep] = useState(CLOSED);
  const [pendingAsset, setPendingAsset] = useState<MediaAsset | null>(null);
  // Aborting cancels the conversion of `pendingAsset`, and deletes its file.
  const abortControllerRef = useRef<AbortController>(null);

  const close = useCallback(() => {
    abortControllerRef.current?.abort();
    setPendingAsset(null);
    setStep(CLOSED);
  }, []);
  useEffect(() => close, [close]);

  async function showMenu(failure?: Failure) {
    const isDenied = async (source: MediaAsset['source']) =>
      (await media[source].getPermission()) === 'denied';
    const denied = { library: await isDenied('library'), camera: await isDenied('camera') };
    Keyboard.dismiss();
    setStep({ name: 'menu', denied, failure });
  }

  async function convertAsset(asset: MediaAsset, signal: AbortSignal) {
    function onProgress(fraction: number) {
      if (!signal.aborted) setStep({ name: 'converting', kind: asset.kind, fraction });
    }
    onProgress(0);
    try {
      const attachment = await prepareAttachment(media.mediaProcessor, asset, {
        signal,
        onProgress,
      });
      if (signal.aborted) return deleteAttachmentFiles(media.mediaProcessor, attachment);
      close();
      onReady(attachment, asset);
    } catch (error) {
      if (signal.aborted) return;
      logError('Attachment could not be prepared', error);
      // A capture has no other copy, so its conversion can be retried.
      const onRetry =
        asset.source === 'camera' ? () => void convertAsset(asset, signal) : undefined;
      await showMenu({ message: getUserErrorMessage(error), onRetry });
    }
  }

  function accept(asset: MediaAsset) {
    abortControllerRef.current?.abort();
    const { signal } = (abortControllerRef.current = new AbortController());
    signal.addEventListener('abort', () => media.mediaProcessor.discard(asset.uri));
    setPendingAsset(asset);
    return convertAsset(asset, signal);
  }

  async function openSource(source: MediaAsset['source']) {
    if ((await media[source].requestAccess()) !== 'granted') return showMenu();
    setStep({ name: source });
    if (source === 'camera') return;
    void media.library.pick(kinds).then(
      (asset) => (asset ? accept(asset) : close()),
      (error: unknown) => {
        client.logger.warn('Media picker failed', { error });
        return showMenu({ message: PICK_FAILED_MESSAGE });
      },
    );
  }

  return {
    kinds,
    step,
    /** While false, as after answering a call, the picker keeps its state and shows no sheet. */
    isFocused,
    /** The asset that is being converted, or whose conversion failed. */
    pendingAsset,
    open: () => showMenu(),
    openSource,
    accept,
    close,
    /** Closes only the `menu` step: a slow menu action may finish after the camera has opened. */
    closeMenu: () => setStep((currentStep) => (currentStep.name === 'menu' ? CLOSED : currentStep)),
  };
}
