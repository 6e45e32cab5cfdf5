import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { PALETTES, type Palette } from '../constants/palette';

const currentPalette = () => PALETTES[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

// In a browser, `useColorScheme` misses a switch that comes during a render.
function onSchemeChange(notify: () => void) {
  const subscription = Appearance.addChangeListener(notify);
  return () => subscription.remove();
}

/** Colours for the few props that take no class. */
export const usePalette = (): Palette => useSyncExternalStore(onSchemeChange, currentPalette);
