import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/lib/theme/useTheme';

import type { Size } from '../logic/crop';

const WIDTH_FRACTION = 0.86;
const HEIGHT_FRACTION = 0.26;
const RADIUS = 18;
const BRACKET_LENGTH = 20;
const SCRIM_OPACITY = 0.56;

export function computeFrameSize({ width, height }: Size): Size {
  return { width: width * WIDTH_FRACTION, height: height * HEIGHT_FRACTION };
}

/** Dims the camera preview outside a centred frame, and marks the frame's corners. */
export function Viewfinder({ size }: { size: Size }) {
  const { colors } = useTheme();
  const frameSize = computeFrameSize(size);
  const left = (size.width - frameSize.width) / 2;
  const top = (size.height - frameSize.height) / 2;
  const right = left + frameSize.width;
  const bottom = top + frameSize.height;

  const arc = `A${RADIUS} ${RADIUS} 0 0 1`;
  const topLeft = `L${left} ${top + RADIUS} ${arc} ${left + RADIUS} ${top}`;
  const topRight = `L${right - RADIUS} ${top} ${arc} ${right} ${top + RADIUS}`;
  const bottomRight = `L${right} ${bottom - RADIUS} ${arc} ${right - RADIUS} ${bottom}`;
  const bottomLeft = `L${left + RADIUS} ${bottom} ${arc} ${left} ${bottom - RADIUS}`;
  const outerPath = `M0 0 H${size.width} V${size.height} H0 Z`;
  const framePath = `M${left} ${bottom - RADIUS} ${topLeft} ${topRight} ${bottomRight} ${bottomLeft} Z`;
  const offset = RADIUS + BRACKET_LENGTH;
  const bracketPath = [
    `M${left} ${top + offset} ${topLeft} h${BRACKET_LENGTH}`,
    `M${right - offset} ${top} ${topRight} v${BRACKET_LENGTH}`,
    `M${right} ${bottom - offset} ${bottomRight} h${-BRACKET_LENGTH}`,
    `M${left + offset} ${bottom} ${bottomLeft} v${-BRACKET_LENGTH}`,
  ].join(' ');

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg {...size}>
        <Path
          d={`${outerPath} ${framePath}`}
          fillRule="evenodd"
          fill={colors.scrim}
          fillOpacity={SCRIM_OPACITY}
        />
        <Path
          d={bracketPath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
