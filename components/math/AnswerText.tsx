import { useMemo } from 'react';
import { View } from 'react-native';

import { buildAnswerLines } from '@/lib/math/answerLines';

import { Formula } from './Formula';
import { RichText } from './RichText';

interface AnswerTextProps {
  /** Rich text, such as "$x = 3$ or $x = -1$". */
  text: string;
  fontSize?: number;
  align?: 'left' | 'center';
}

/** An answer as large display maths, or as emphasised text when it is a sentence or a long sum. */
export function AnswerText({ text, fontSize = 32, align = 'left' }: AnswerTextProps) {
  const lines = useMemo(() => buildAnswerLines(text), [text]);
  if (lines === null)
    return <RichText text={text} variant="title2" weight="semibold" align={align} />;

  return (
    <View className="gap-1 self-stretch">
      {lines.map((latex, index) => (
        <Formula key={index} latex={latex} fontSize={fontSize} align={align} />
      ))}
    </View>
  );
}
