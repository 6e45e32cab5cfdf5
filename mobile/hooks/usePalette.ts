import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '../constants/palette';

/** Colours for the few props that take no class. */
export const usePalette = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
