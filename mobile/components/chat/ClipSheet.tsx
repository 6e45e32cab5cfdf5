import type { LocalMessage } from '@farhail/core';
import { useClientSession } from '../../context/clientSession';
import { isolated } from '../../utils/words';
import { Row, Sheet } from '../base';
import { SaveClipRow } from './SaveClip';

export function ClipSheet({ clip, onClose }: { clip: LocalMessage | null; onClose: () => void }) {
  const { playback, userId } = useClientSession();
  const title =
    clip && clip.senderId !== userId ? `Clip from ${isolated(clip.senderName)}` : 'Your clip';

  function replay() {
    if (clip) playback.replay(clip);
    onClose();
  }

  return (
    <Sheet open={!!clip} onClose={onClose} title={title}>
      {clip && <SaveClipRow clip={clip} onDone={onClose} />}
      <Row icon="replay" title="Replay" onPress={replay} />
    </Sheet>
  );
}
