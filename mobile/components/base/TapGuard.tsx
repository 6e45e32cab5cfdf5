import { createContext, use, useLayoutEffect, type PropsWithChildren } from 'react';
import { create } from 'zustand';
import { useTapGuard } from '../../hooks/useTapGuard';

// A control that has just appeared, moved or been uncovered is briefly disabled, because a tap on
// it was aimed at whatever was there before. `BasePressable` applies this, and keeps its look.
const TapGuardContext = createContext(false);

const useOverlayCloseCount = create(() => 0);

export const useIsTapGuarded = (): boolean => use(TapGuardContext);

/** Disables the controls inside it while `isActive`, or while an enclosing guard is active. */
export function TapGuardProvider({ isActive, children }: PropsWithChildren<{ isActive: boolean }>) {
  const isParentActive = useIsTapGuarded();
  return <TapGuardContext value={isActive || isParentActive}>{children}</TapGuardContext>;
}

/** Guards the controls inside it when it mounts, and whenever `resetKey` changes. */
export function TapGuard({ resetKey, children }: PropsWithChildren<{ resetKey?: unknown }>) {
  const isActive = useTapGuard(resetKey, { onMount: true });
  return <TapGuardProvider isActive={isActive}>{children}</TapGuardProvider>;
}

/** Guards the screens inside it whenever an overlay closes. */
export function ScreenTapGuard({ children }: PropsWithChildren) {
  const isActive = useTapGuard(useOverlayCloseCount());
  return <TapGuardProvider isActive={isActive}>{children}</TapGuardProvider>;
}

/** Activates `ScreenTapGuard` when `isOpen` becomes false. */
export function useTapGuardOnClose(isOpen: boolean) {
  useLayoutEffect(() => {
    if (isOpen) return () => useOverlayCloseCount.setState((count) => count + 1);
  }, [isOpen]);
}
