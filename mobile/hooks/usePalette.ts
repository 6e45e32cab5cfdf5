import { Appearance } from 'react-native';
import { create } from 'zustand';
import { PALETTES, type Palette } from '../constants/palette';

const currentPalette = () => PALETTES[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

/** Colours for the few props that take no class. */
export const usePalette = create<Palette>(currentPalette);

// One listener for all, so that a change of theme is one render and not one for each icon.
Appearance.addChangeListener(() => usePalette.setState(currentPalette(), true));
