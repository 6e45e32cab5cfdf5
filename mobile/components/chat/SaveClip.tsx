import type { LocalMessage } from '@farhail/core';
import { useAction } from '../../hooks/useAction';
import { useVoiceSaving } from '../../hooks/useVoiceSaving';
import { Icon, Row, Spinner, BasePressable } from '../base';

const UNSAVE = 'Remove from saved voices';

/** Lies over a voice bubble's corner, level with its time, since a narrow phone has no room beside it. */
export function SaveClipButton({ clip }: { clip: LocalMessage }) {
  const saving = useVoiceSaving(clip);
  const { run, busy } = useAction(saving?.toggle);
  if (!saving) return null;
  return (
    <BasePressable
      aria-label={saving.isSaved ? UNSAVE : 'Save clip'}
      aria-busy={busy}
      onPress={() => run()}
      className="absolute bottom-0 right-0 items-center justify-center rounded-full"
    >
      {busy ? (
        <Spinner />
      ) : saving.isSaved ? (
        <Icon name="bookmark" size={20} tone="inkBlue" />
      ) : (
        <Icon name="bookmark-border" size={20} tone="inkSoft" />
      )}
    </BasePressable>
  );
}

export function SaveClipRow({ clip, onDone }: { clip: LocalMessage; onDone: () => void }) {
  const saving = useVoiceSaving(clip);
  if (!saving) return null;
  return (
    <Row
      icon={saving.isSaved ? 'bookmark-remove' : 'bookmark-border'}
      title={saving.isSaved ? UNSAVE : 'Save'}
      onPress={() => saving.toggle().finally(onDone)}
    />
  );
}
