import type { LocalMessage, SavedVoice } from '@farhail/core';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useVoiceSaving } from '../../hooks/useVoiceSaving';
import { Icon, Row, Spinner, BasePressable } from '../base';
import { DeleteSavedVoiceSheet } from '../settings';

const REMOVE_LABEL = 'Remove from saved voices';

/** Lies over a voice bubble's corner, level with its time, since a narrow phone has no space beside it. */
export function SaveClipButton({ clip }: { clip: LocalMessage }) {
  const [voiceToDelete, setVoiceToDelete] = useState<SavedVoice>();
  const saving = useVoiceSaving(clip, setVoiceToDelete);
  const isTapGuarded = useTapGuard(!!saving?.isSaved);
  const { run, busy } = useAction(saving?.toggle);
  if (!saving) return null;
  return (
    <>
      <BasePressable
        aria-label={saving.isSaved ? REMOVE_LABEL : 'Save clip'}
        aria-busy={busy}
        disabled={isTapGuarded}
        onPress={() => run()}
        className="absolute bottom-0 right-0 items-center justify-center rounded-full"
      >
        {busy ? (
          <Spinner />
        ) : saving.isSaved ? (
          <Icon name="bookmark" size={20} tone="foregroundPrimary" />
        ) : (
          <Icon name="bookmark-border" size={20} tone="foregroundMuted" />
        )}
      </BasePressable>
      <DeleteSavedVoiceSheet voice={voiceToDelete} onClose={() => setVoiceToDelete(undefined)} />
    </>
  );
}

interface RowProps {
  clip: LocalMessage;
  onDelete: (voice: SavedVoice) => void;
  onDone: () => void;
}

export function SaveClipRow({ clip, onDelete, onDone }: RowProps) {
  const saving = useVoiceSaving(clip, onDelete);
  if (!saving) return null;
  return (
    <Row
      icon={saving.isSaved ? 'bookmark-remove' : 'bookmark-border'}
      title={saving.isSaved ? REMOVE_LABEL : 'Save'}
      onPress={() => saving.toggle().finally(onDone)}
    />
  );
}
