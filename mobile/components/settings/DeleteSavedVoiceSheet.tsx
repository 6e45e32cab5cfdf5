import type { SavedVoice } from '@farhail/core';
import { useClientSession } from '../../context/clientSession';
import { ConfirmSheet } from '../base';

interface Props {
  /** The sheet is open while this is set. */
  voice: SavedVoice | undefined;
  onClose: () => void;
}

export function DeleteSavedVoiceSheet({ voice, onClose }: Props) {
  const { savedVoices } = useClientSession();
  return (
    <ConfirmSheet
      open={!!voice}
      onClose={onClose}
      title="Delete this saved voice?"
      message="If it’s no longer in its chat, you can’t get it back."
      confirmLabel="Delete"
      onConfirm={() => voice && savedVoices.remove(voice)}
    />
  );
}
