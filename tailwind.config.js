const { PALETTES, RADII } = require('./lib/theme/tokens.ts');

const colors = Object.fromEntries(
  // ThemeScope sets these variables.
  Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
);
const borderRadius = Object.fromEntries(
  Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
);

module.exports = {
  // The default, 'media', throws in the browser preview.
  darkMode: 'class',
  // Absolute, because the dev entry resolves relative globs against dev/.
  content: [`${__dirname}/{app,components,modules,lib,dev}/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  theme: { extend: { colors, borderRadius } },
};
