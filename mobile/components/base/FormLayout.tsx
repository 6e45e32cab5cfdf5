import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TapGuardProvider } from './TapGuard';

// Enough for a field's error, and for a button that follows the field.
const FIELD_BOTTOM_OFFSET = 120;

interface Props {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  centred?: boolean;
  /** Disables the buttons among `children`, since a change made during a save would be lost. */
  isSaving?: boolean;
}

/** Scrolls a form, keeping the focused field and the footer above the keyboard. */
export function FormLayout({ children, footer, centred, isSaving = false }: Props) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={Math.max(FIELD_BOTTOM_OFFSET, footerHeight + FIELD_BOTTOM_OFFSET / 2)}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className={`grow gap-5 ${centred ? 'justify-center p-6' : 'p-4'}`}>
          <TapGuardProvider isActive={isSaving}>{children}</TapGuardProvider>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            className="gap-2 border-t border-divider bg-surfaceBase px-4 py-3"
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}
