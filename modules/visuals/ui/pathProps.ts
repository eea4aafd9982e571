import type { PathProps } from 'react-native-svg';

import type { Palette } from '@/lib/theme/tokens';

import type { Shape } from '../logic/drawing';

const DASH_PATTERN = [6, 6];

export function buildPathProps(shape: Shape, colors: Palette): PathProps {
  return {
    d: shape.path,
    fill: shape.fill ? colors[shape.fill] : 'none',
    stroke: shape.stroke ? colors[shape.stroke] : 'none',
    strokeWidth: shape.strokeWidth ?? 1,
    strokeDasharray: shape.isDashed ? DASH_PATTERN : undefined,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    opacity: shape.opacity,
  };
}
