const path = require('node:path');
const { PALETTES } = require('./constants/palette');

const mapEntries = (palette, toEntry) => Object.fromEntries(Object.entries(palette).map(toEntry));
const variables = (palette) => mapEntries(palette, ([token, colour]) => [`--${token}`, colour]);

/** Token classes such as `bg-surfaceBase` read a variable, so they follow the system's scheme by themselves. */
const schemes = ({ addBase }) =>
  addBase({
    ':root': variables(PALETTES.light),
    '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
  });

module.exports = {
  content: ['App.tsx', '{components,navigation,screens}/**/*.{ts,tsx}'].map((glob) =>
    path.join(__dirname, glob),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  // Each weight of Inter is a font of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(PALETTES.light, ([token]) => [token, `var(--${token})`]),
    },
    extend: {
      fontFamily: {
        regular: 'Inter_400Regular',
        semibold: 'Inter_600SemiBold',
        bold: 'Inter_700Bold',
      },
    },
  },
  plugins: [schemes],
};
