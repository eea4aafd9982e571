import { useMemo } from 'react';

import { highlightTerms as highlightRuns } from '@/lib/math/highlightTerms';
import { convertLatex } from '@/lib/math/latex';
import { splitRichText } from '@/lib/math/richText';
import { preventShortWrap, type MathRun } from '@/lib/math/runs';

import { RunsText, type RunsTextProps } from './MathText';

interface InlineRichTextProps extends RunsTextProps {
  text: string;
  /** Search terms to mark. */
  highlightTerms?: readonly string[];
}

function convertToRuns(text: string): MathRun[] {
  return splitRichText(text).flatMap(({ kind, content }) =>
    kind === 'math'
      ? preventShortWrap(convertLatex(content).runs)
      : [{ text: content, font: 'prose' }],
  );
}

/** Rich text as a single native Text, for titles, list rows and answer options. */
export function InlineRichText({ text, highlightTerms = [], ...textProps }: InlineRichTextProps) {
  const runs = useMemo(() => convertToRuns(text), [text]);
  return <RunsText {...textProps} runs={highlightRuns(runs, highlightTerms)} />;
}
