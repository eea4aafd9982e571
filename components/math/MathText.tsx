import { useMemo } from 'react';

import { convertLatex } from '@/lib/math/latex';
import { preventShortWrap, type MathRun } from '@/lib/math/runs';
import { TEXT_VARIANTS } from '@/lib/theme/typography';

import { MathRuns } from './MathRuns';
import { Text, useTextAppearance, type TextProps } from '../Text';

/** The serif's x-height is lower than Inter's, so it is set larger to look the same size. */
const SERIF_SCALE = 1.14;
const LINE_HEIGHT_RATIO = 1.4;

export interface RunsTextProps extends Omit<TextProps, 'children'> {
  /** The size of the maths. By default it matches the text variant. */
  fontSize?: number;
}

export function RunsText({
  runs,
  fontSize,
  style,
  ...textProps
}: RunsTextProps & { runs: MathRun[] }) {
  const { variant } = useTextAppearance(textProps);
  return (
    <Text
      {...textProps}
      style={[
        fontSize !== undefined && { lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) },
        style,
      ]}
    >
      <MathRuns runs={runs} fontSize={fontSize ?? TEXT_VARIANTS[variant].fontSize * SERIF_SCALE} />
    </Text>
  );
}

/** LaTeX as native text, alone or inside a Text. */
export function MathText({ latex, ...textProps }: RunsTextProps & { latex: string }) {
  const runs = useMemo(() => preventShortWrap(convertLatex(latex).runs), [latex]);
  return <RunsText {...textProps} runs={runs} />;
}
