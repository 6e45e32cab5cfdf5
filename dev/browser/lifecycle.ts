import type { Lifecycle } from '@farhail/core';
import { createStore } from 'zustand/vanilla';

interface Screen {
  isLocked: boolean;
  showsSettings: boolean;
}

const isTabHidden = () => document.visibilityState === 'hidden';
const showsApp = ({ isLocked, showsSettings }: Screen) => !isLocked && !showsSettings;

/** A hidden tab is a locked phone, and the system settings cover the app as they do on a phone. */
export function createBrowserLifecycle() {
  const screen = createStore<Screen>(() => ({ isLocked: isTabHidden(), showsSettings: false }));
  document.addEventListener('visibilitychange', () => screen.setState({ isLocked: isTabHidden() }));

  const lifecycle: Lifecycle = {
    isVisible: () => showsApp(screen.getState()),

    onVisibleChange: (handler) =>
      screen.subscribe((now, before) => {
        if (showsApp(now) !== showsApp(before)) handler(showsApp(now));
      }),

    onNetworkChange(handler) {
      const subscription = new AbortController();
      for (const change of ['online', 'offline'])
        addEventListener(change, () => handler(), { signal: subscription.signal });
      return () => subscription.abort();
    },
  };
  return { screen, lifecycle };
}
