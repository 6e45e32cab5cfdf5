import type { MediaAssetKind } from '../../services/media/types';
import { ConfirmSheet } from '../base';

interface Props {
  /** The sheet is closed while this is null. */
  kind: MediaAssetKind | null;
  onClose: () => void;
  onConfirm: () => void;
}

export function DiscardCaptureSheet({ kind, onClose, onConfirm }: Props) {
  return (
    <ConfirmSheet
      open={kind !== null}
      title={kind ? `Discard this ${kind}?` : ''}
      message="It isn’t saved on your phone, so you can’t get it back."
      confirmLabel="Discard"
      onClose={onClose}
      onConfirm={onConfirm}
    />
  );
}
