import { extendTailwindMerge } from 'tailwind-merge';

import { RADII } from './tokens';

/** Joins class names so that the last one wins; NativeWind would use stylesheet order. */
export const mergeClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: Object.keys(RADII) } },
});
