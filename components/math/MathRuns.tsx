import { Text as NativeText } from 'react-native';

import { mergeRuns, type MathRun } from '@/lib/math/runs';
import { MATH_FONTS } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';

const SUBSCRIPT_SCALE = 0.65;

/** The slash of a raised fraction is drawn wider than its advance, over its neighbours. */
function padFractionSlashes(text: string): string {
  return text.replace(/⁄/g, '\u202F⁄\u202F');
}

interface MathRunsProps {
  runs: readonly MathRun[];
  /** The size of the serif runs. Prose runs keep the size of the enclosing Text. */
  fontSize: number;
}

/** Spans for an enclosing Text, from which they inherit colour and line height. */
export function MathRuns({ runs, fontSize }: MathRunsProps) {
  const { colors } = useTheme();
  return mergeRuns(runs).map(({ text, font, isHighlighted, isSmall }, index) => (
    <NativeText
      key={index}
      style={[
        font !== 'prose' && {
          fontFamily: MATH_FONTS[font],
          fontSize,
          fontStyle: 'normal',
          fontWeight: 'normal',
          letterSpacing: 0,
        },
        isSmall && { fontSize: fontSize * SUBSCRIPT_SCALE },
        isHighlighted && { color: colors.highlight, backgroundColor: colors.highlightSoft },
      ]}
    >
      {padFractionSlashes(text)}
    </NativeText>
  ));
}
