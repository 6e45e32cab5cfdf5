import type { LocalMessage, SavedVoice } from '@farhail/core';
import { useState } from 'react';
import { useClientSession } from '../../context/clientSession';
import { isolated } from '../../utils/words';
import { Row, Sheet } from '../base';
import { DeleteSavedVoiceSheet } from '../settings';
import { SaveClipRow } from './SaveClip';

export function ClipSheet({ clip, onClose }: { clip: LocalMessage | null; onClose: () => void }) {
  const { playback, userId } = useClientSession();
  const [voiceToDelete, setVoiceToDelete] = useState<SavedVoice>();
  const title =
    clip && clip.senderId !== userId ? `Clip from ${isolated(clip.senderName)}` : 'Your clip';

  function replay() {
    if (clip) playback.replay(clip);
    onClose();
  }

  return (
    <>
      <Sheet open={!!clip} onClose={onClose} title={title}>
        {clip && <SaveClipRow clip={clip} onDelete={setVoiceToDelete} onDone={onClose} />}
        <Row icon="replay" title="Replay" onPress={replay} />
      </Sheet>
      <DeleteSavedVoiceSheet voice={voiceToDelete} onClose={() => setVoiceToDelete(undefined)} />
    </>
  );
}
