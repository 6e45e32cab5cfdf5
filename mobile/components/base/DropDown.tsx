import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay, Scrim } from './Overlay';
import { TapGuard, useTapGuardOnClose } from './TapGuard';

const HEADER_HEIGHT = 56;

interface Props {
  open: boolean;
  onClose: () => void;
  label: string;
  /** A narrow menu at the right, and not a panel as wide as the screen. */
  narrow?: boolean;
  children: ReactNode;
}

/** A panel that opens below the header. */
export function DropDown({ open, onClose, label, narrow, children }: Props) {
  const { top } = useSafeAreaInsets();
  useTapGuardOnClose(open);
  if (!open) return null;
  return (
    <Overlay label={label} onClose={onClose}>
      {/* Only the scrim covers the header's button, so the rows take taps at once. */}
      <TapGuard>
        <Scrim onPress={onClose} />
      </TapGuard>
      <View
        className={`mx-2 max-h-[72%] rounded-[20px] bg-surfaceRaised shadow-lg ${narrow ? 'w-60 self-end' : ''}`}
        style={{ marginTop: top + HEADER_HEIGHT }}
      >
        <View className="shrink overflow-hidden rounded-[20px]">{children}</View>
      </View>
    </Overlay>
  );
}
