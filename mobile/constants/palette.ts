/** Fills carry white in both schemes, and are too weak to be text. */
const fills = { fillBlue: '#2563EB', fillRed: '#DC2626', fillGreen: '#15803D', white: '#FFFFFF' };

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
  page: '#FFFFFF',
  bar: '#FFFFFF',
  panel: '#F8FAFC',
  well: '#F1F5F9',
  tile: '#F1F5F9',
  quiet: '#E2E8F0',
  line: '#E2E8F0',
  mine: '#E0F2FE',
  mineEdge: '#93C5FD',
  scrim: 'rgba(0, 0, 0, 0.55)',
  ink: '#0F172A',
  inkSoft: '#56657A',
  inkBlue: '#1D4ED8',
  inkRed: '#B91C1C',
  inkGreen: '#166534',
};

export type Palette = typeof light;

const dark: Palette = {
  ...fills,
  page: '#121212',
  bar: '#1B1B1B',
  panel: '#1E1E1E',
  well: '#202020',
  tile: '#262626',
  quiet: '#2F2F2F',
  line: 'rgba(255, 255, 255, 0.1)',
  mine: '#273346',
  mineEdge: '#3B82F6',
  scrim: 'rgba(0, 0, 0, 0.75)',
  ink: 'rgba(255, 255, 255, 0.88)',
  inkSoft: 'rgba(255, 255, 255, 0.55)',
  inkBlue: '#60A5FA',
  inkRed: '#F87171',
  inkGreen: '#4ADE80',
};

/** Every colour in the app. Tailwind makes classes of them, and `usePalette` gives them to props. */
export const PALETTES = { light, dark };
