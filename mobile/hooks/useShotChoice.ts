import { explain, type Attachment } from '@farhail/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../context/services';
import type { Shot, ShotKind } from '../services/media/types';
import { develop, discardDeveloped } from '../utils/attachments';

const NOT_PICKED = 'That file couldn’t be opened as a photo or video.';

type Step =
  | { name: 'closed' | 'library' | 'camera' }
  | { name: 'menu'; denied: Record<Shot['source'], boolean>; failure?: string }
  | { name: 'developing'; kind: ShotKind; fraction: number };

const CLOSED: Step = { name: 'closed' };

export type ShotChoice = ReturnType<typeof useShotChoice>;

/** Leads from a menu, through the library or the camera, to a file that is fit to send. */
export function useShotChoice(kinds: ShotKind[], onReady: (attachment: Attachment) => void) {
  const { media } = useServices();
  const [step, setStep] = useState(CLOSED);
  const developing = useRef<AbortController>(null);

  const close = useCallback(() => {
    developing.current?.abort();
    setStep(CLOSED);
  }, []);
  useFocusEffect(useCallback(() => close, [close]));

  async function showMenu(failure?: string) {
    const isDenied = async (source: Shot['source']) =>
      (await media[source].permission()) === 'denied';
    const denied = { library: await isDenied('library'), camera: await isDenied('camera') };
    Keyboard.dismiss();
    setStep({ name: 'menu', denied, failure });
  }

  async function accept(shot: Shot) {
    const { signal } = (developing.current = new AbortController());
    function onProgress(fraction: number) {
      if (!signal.aborted) setStep({ name: 'developing', kind: shot.kind, fraction });
    }
    onProgress(0);
    try {
      const attachment = await develop(media.darkroom, shot, { signal, onProgress });
      if (signal.aborted) return discardDeveloped(media.darkroom, attachment);
      developing.current = null;
      setStep(CLOSED);
      onReady(attachment);
    } catch (error) {
      if (!signal.aborted) await showMenu(explain(error));
    }
  }

  async function openSource(source: Shot['source']) {
    if ((await media[source].askPermission()) !== 'granted') return showMenu();
    setStep({ name: source });
    if (source === 'camera') return;
    void media.library.pick(kinds).then(
      (shot) => (shot ? accept(shot) : close()),
      () => showMenu(NOT_PICKED),
    );
  }

  return {
    kinds,
    step,
    open: () => showMenu(),
    openSource,
    accept,
    close,
    /** For a slow row of the menu: by the time it ends, the user may have moved on to the camera. */
    closeMenu: () => setStep((now) => (now.name === 'menu' ? CLOSED : now)),
  };
}
