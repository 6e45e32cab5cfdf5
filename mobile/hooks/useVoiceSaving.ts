import { isRequestError, type LocalMessage, type SavedVoice } from '@farhail/core';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { showToast } from '../utils/toasts';
import { useErrorLogger } from './useErrorLogger';

const SAVE_FAILED_MESSAGE =
  'The clip wasn’t saved. Check that your phone has free space, and try again.';

/** `toggle` saves `clip`, or calls `confirmDeletion` if it is saved. Returns null until it is sent. */
export function useVoiceSaving(clip: LocalMessage, confirmDeletion: (voice: SavedVoice) => void) {
  const { savedVoices } = useClientSession();
  const logError = useErrorLogger();
  const saved = useStore(savedVoices.state, ({ voices }) =>
    voices.find(({ message }) => message.id === clip.id),
  );
  const { status } = clip;
  if (status !== 'sent') return null;

  const save = () =>
    savedVoices.save({ ...clip, status }).then(
      () => 'Saved to Settings › Saved voices',
      (error: unknown) => {
        logError('Clip could not be saved', error);
        return isRequestError(error) ? error.message : SAVE_FAILED_MESSAGE;
      },
    );

  return {
    isSaved: !!saved,
    toggle: async () => (saved ? confirmDeletion(saved) : showToast(await save())),
  };
}
