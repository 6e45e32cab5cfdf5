import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, memo, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';
import { Overlay, Scrim } from './Overlay';
import { TapGuard, useTapGuardOnClose } from './TapGuard';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

const SLIDE_ANIMATION = { duration: 220 };
const TOP_MARGIN = 56;

export interface SheetProps {
  open: boolean;
  /** Must set `open` to false. */
  onClose: () => void;
  /** It has slid in, so a field in it can take the focus. */
  onOpened?: () => void;
  /** Its name for screen readers, and its heading unless `untitled`. */
  title: string;
  untitled?: boolean;
  /** For a sheet whose closing ends or discards something. A swipe and Back still close it. */
  ignoresOutsideTap?: boolean;
  /** Runs from edge to edge, as rows need, and scrolls when it is taller than the screen. */
  children: ReactNode;
  /** Stays visible below `children` while they scroll. */
  footer?: ReactNode;
}

// `footerComponent` takes no props of ours, and remounts if its identity changes.
const FooterContext = createContext<ReactNode>(null);

export function Sheet(props: SheetProps) {
  const { open, title } = props;
  const [isMounted, setMounted] = useState(open);
  if (open && !isMounted) setMounted(true);
  const openCount = useOpenCount(open);
  useTapGuardOnClose(open);

  useEffect(() => {
    if (open || !isMounted) return;
    const unmountTimer = setTimeout(() => setMounted(false), SLIDE_ANIMATION.duration);
    return () => clearTimeout(unmountTimer);
  }, [open, isMounted]);

  if (!isMounted) return null;
  return (
    <TapGuard resetKey={open && title}>
      {/* Reversing a closing `BottomSheet` would return it to the height of its old content. */}
      <SlidingSheet key={openCount} {...props} />
    </TapGuard>
  );
}

/** Returns how often `open` has changed to true. */
function useOpenCount(open: boolean): number {
  const [state, setState] = useState({ open, count: 0 });
  if (state.open !== open) setState({ open, count: open ? state.count + 1 : state.count });
  return state.count;
}

function SlidingSheet({
  open,
  onClose,
  onOpened,
  title,
  untitled,
  ignoresOutsideTap,
  children,
  footer,
}: SheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  // With `enableFooterMarginAdjustment`, the sheet's height does not always include the footer.
  const [footerHeight, setFooterHeight] = useState(0);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));

  useEffect(() => {
    if (open) return;
    Keyboard.dismiss();
    sheet.current?.close();
  }, [open]);

  const bottomPadding = { paddingBottom: insets.bottom + 16 };
  const footerContent = (
    <View
      pointerEvents={open ? 'auto' : 'none'}
      className="bg-surfaceRaised pt-3"
      style={bottomPadding}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <FrozenWhileClosing isClosing={!open}>{footer}</FrozenWhileClosing>
    </View>
  );

  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Scrim onPress={ignoresOutsideTap ? undefined : onClose} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        <View pointerEvents="box-none" className="flex-1">
          <FooterContext value={footerContent}>
            <BottomSheet
              ref={sheet}
              enablePanDownToClose
              animatedIndex={index}
              animationConfigs={SLIDE_ANIMATION}
              topInset={insets.top + TOP_MARGIN}
              onClose={open ? onClose : undefined}
              onChange={(snapIndex) => open && snapIndex === 0 && onOpened?.()}
              handleComponent={Handle}
              footerComponent={footer ? Footer : undefined}
              backgroundComponent={null}
              style={[styles.sheet, { backgroundColor: palette.surfaceRaised }]}
              // By default the sheet is one element, which hides its content from screen readers.
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                  pointerEvents={open ? 'auto' : 'none'}
                  style={footer ? { paddingBottom: footerHeight } : bottomPadding}
                >
                  <FrozenWhileClosing isClosing={!open}>
                    {!untitled && (
                      <Text role="heading" variant="title" className="px-4 pb-3 text-center">
                        {title}
                      </Text>
                    )}
                    {children}
                  </FrozenWhileClosing>
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </FooterContext>
        </View>
      </KeyboardAvoidingView>
      {open && <ToastHost />}
    </Overlay>
  );
}

function Footer(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

function Handle() {
  return (
    <View className="mb-3 mt-2.5 h-1 w-10 self-center rounded-full bg-foregroundMuted opacity-40" />
  );
}

/** Keeps the last content while the sheet slides away, when its item is already deselected. */
const FrozenWhileClosing = memo(
  function FrozenWhileClosing({ children }: { isClosing: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, { isClosing }) => isClosing,
);

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: 20, borderTopRightRadius: 20 },
});
