import type { ViewProps } from 'react-native';

/** Converts `fraction` to a whole percentage from 0 to 100. NaN, as from 0 / 0, gives 0. */
export function convertToPercent(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
}

export function buildProgressAccessibility(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}
