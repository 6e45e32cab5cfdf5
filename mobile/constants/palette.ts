/** Backgrounds for white content in both schemes. Their contrast is too low for text. */
const fills = {
  fillPrimary: '#2563EB',
  fillError: '#DC2626',
  fillSuccess: '#15803D',
  white: '#FFFFFF',
};

/** Avatar backgrounds in both schemes. White has a contrast above 4.5 on each. */
export const AVATAR_COLORS = [
  '#2563EB',
  '#B45309',
  '#0F766E',
  '#BE185D',
  '#4D7C0F',
  '#7C3AED',
  '#C2410C',
  '#0E7490',
  '#A21CAF',
  '#15803D',
  '#475569',
];

const light = {
  ...fills,
  surfaceBase: '#FFFFFF',
  surfaceHeader: '#FFFFFF',
  surfaceRaised: '#F8FAFC',
  surfaceInput: '#F1F5F9',
  surfaceCard: '#F1F5F9',
  surfaceMuted: '#E2E8F0',
  divider: '#E2E8F0',
  primaryContainer: '#E0F2FE',
  primaryOutline: '#93C5FD',
  scrim: 'rgba(0, 0, 0, 0.55)',
  foreground: '#0F172A',
  foregroundMuted: '#56657A',
  foregroundPrimary: '#1D4ED8',
  foregroundError: '#B91C1C',
  foregroundSuccess: '#166534',
};

export type Palette = typeof light;

const dark: Palette = {
  ...fills,
  surfaceBase: '#121212',
  surfaceHeader: '#1B1B1B',
  surfaceRaised: '#1E1E1E',
  surfaceInput: '#202020',
  surfaceCard: '#262626',
  surfaceMuted: '#2F2F2F',
  divider: 'rgba(255, 255, 255, 0.1)',
  primaryContainer: '#273346',
  primaryOutline: '#3B82F6',
  scrim: 'rgba(0, 0, 0, 0.75)',
  foreground: 'rgba(255, 255, 255, 0.88)',
  foregroundMuted: 'rgba(255, 255, 255, 0.55)',
  foregroundPrimary: '#60A5FA',
  foregroundError: '#F87171',
  foregroundSuccess: '#4ADE80',
};

/** Every colour in the app. Tailwind makes classes of them, and `usePalette` gives them to props. */
export const PALETTES = { light, dark };
