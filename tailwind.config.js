const { PALETTES, RADII } = require('./lib/theme/tokens.ts');

// One glob each: a brace group at the root would make Tailwind watch node_modules too.
const SOURCE_DIRECTORIES = [
  'app/**',
  'components/**',
  'modules/**',
  'lib/**',
  'dev',
  'dev/browser',
];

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
  content: SOURCE_DIRECTORIES.map((directory) => `${__dirname}/${directory}/*.{ts,tsx}`),
  presets: [require('nativewind/preset')],
  theme: { extend: { colors, borderRadius } },
};
