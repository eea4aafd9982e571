import { View } from 'react-native';

import { Text } from '@/components/Text';
import { MathRuns } from '@/components/math/MathRuns';
import { splitUnicodeMath } from '@/lib/math/runs';
import { useTheme } from '@/lib/theme/useTheme';

import type { Label } from '../logic/labels';

const MATH_RADIUS = 8;
/** Keeps text on one line when it is wider than its estimated box. */
const OVERFLOW_ALLOWANCE = 48;

/** Native text over the SVG, so that labels share the app's fonts and their glyph fallback. */
export function LabelText({ label }: { label: Label }) {
  const { colors } = useTheme();
  const {
    text,
    font,
    fontSize,
    color,
    background,
    box: { width, height },
  } = label;

  return (
    <View
      className="items-center justify-center"
      style={[
        { width, height },
        background && {
          backgroundColor: colors[background],
          borderRadius: font === 'math' ? MATH_RADIUS : height / 2,
        },
      ]}
    >
      <Text
        variant="caption"
        weight={font === 'bold' ? 'semibold' : 'medium'}
        color={color}
        allowFontScaling={false}
        className="text-center"
        style={{ width: width + OVERFLOW_ALLOWANCE, fontSize, lineHeight: height }}
      >
        {font === 'math' ? <MathRuns runs={splitUnicodeMath(text)} fontSize={fontSize} /> : text}
      </Text>
    </View>
  );
}
