import { getUserErrorMessage, type Attachment } from '@farhail/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../context/services';
import type { Shot, ShotKind } from '../services/media/types';
import { develop, discardDeveloped } from '../utils/attachments';
import { useErrorLogger } from './useErrorLogger';

const NOT_PICKED = 'That file couldn’t be opened as a photo or video.';

interface Failure {
  message: string;
  onRetry?: () => void;
}

type Step =
  | { name: 'closed' | 'library' | 'camera' }
  | { name: 'menu'; denied: Record<Shot['source'], boolean>; failure?: Failure }
  | { name: 'developing'; kind: ShotKind; fraction: number };

const CLOSED: Step = { name: 'closed' };

export type ShotChoice = ReturnType<typeof useShotChoice>;

/** Leads from a menu, through the library or the camera, to a file that is fit to send. */
export function useShotChoice(
  kinds: ShotKind[],
  onReady: (attachment: Attachment, original: Shot) => void,
) {
  const { media } = useServices();
  const logError = useErrorLogger();
  const [step, setStep] = useState(CLOSED);
  const [pendingShot, setPendingShot] = useState<Shot | null>(null);
  // Aborted when the shot in hand is done with, for whatever reason.
  const inHand = useRef<AbortController>(null);

  const close = useCallback(() => {
    inHand.current?.abort();
    setPendingShot(null);
    setStep(CLOSED);
  }, []);
  useFocusEffect(useCallback(() => close, [close]));

  async function showMenu(failure?: Failure) {
    const isDenied = async (source: Shot['source']) =>
      (await media[source].permission()) === 'denied';
    const denied = { library: await isDenied('library'), camera: await isDenied('camera') };
    Keyboard.dismiss();
    setStep({ name: 'menu', denied, failure });
  }

  async function tryToDevelop(shot: Shot, signal: AbortSignal) {
    function onProgress(fraction: number) {
      if (!signal.aborted) setStep({ name: 'developing', kind: shot.kind, fraction });
    }
    onProgress(0);
    try {
      const attachment = await develop(media.darkroom, shot, { signal, onProgress });
      if (signal.aborted) return discardDeveloped(media.darkroom, attachment);
      close();
      onReady(attachment, shot);
    } catch (error) {
      if (signal.aborted) return;
      logError('Attachment could not be prepared', error);
      // What the camera captured exists nowhere else.
      const onRetry = shot.source === 'camera' ? () => void tryToDevelop(shot, signal) : undefined;
      await showMenu({ message: getUserErrorMessage(error), onRetry });
    }
  }

  function accept(shot: Shot) {
    inHand.current?.abort();
    const { signal } = (inHand.current = new AbortController());
    signal.addEventListener('abort', () => media.darkroom.discard(shot.uri));
    setPendingShot(shot);
    return tryToDevelop(shot, signal);
  }

  async function openSource(source: Shot['source']) {
    if ((await media[source].requestAccess()) !== 'granted') return showMenu();
    setStep({ name: source });
    if (source === 'camera') return;
    void media.library.pick(kinds).then(
      (shot) => (shot ? accept(shot) : close()),
      (error: unknown) => {
        logError('Media picker failed', error);
        return showMenu({ message: NOT_PICKED });
      },
    );
  }

  return {
    kinds,
    step,
    /** The shot that is being converted, or whose conversion failed. */
    pendingShot,
    open: () => showMenu(),
    openSource,
    accept,
    close,
    /** For a slow row of the menu: by the time it ends, the user may have moved on to the camera. */
    closeMenu: () => setStep((now) => (now.name === 'menu' ? CLOSED : now)),
  };
}
