import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay, Scrim } from './Overlay';

const HEADER_HEIGHT = 56;

interface Props {
  open: boolean;
  onClose: () => void;
  label: string;
  /** A narrow menu at the right, and not a panel as wide as the screen. */
  narrow?: boolean;
  children: ReactNode;
}

/** A panel that hangs from the header. */
export function DropDown({ open, onClose, label, narrow, children }: Props) {
  const { top } = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Overlay label={label} onClose={onClose}>
      <Scrim onPress={onClose} />
      <View
        className={`mx-2 max-h-[72%] rounded-[20px] bg-panel shadow-lg ${narrow ? 'w-60 self-end' : ''}`}
        style={{ marginTop: top + HEADER_HEIGHT }}
      >
        <View className="shrink overflow-hidden rounded-[20px]">{children}</View>
      </View>
    </Overlay>
  );
}
