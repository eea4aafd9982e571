module.exports = {
  // The default, 'media', throws in the browser preview.
  darkMode: 'class',
  // Absolute, because the dev entry resolves relative globs against dev/.
  content: [`${__dirname}/{app,components,modules,lib,dev}/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
};
