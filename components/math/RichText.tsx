import { View } from 'react-native';
import Markdown from 'react-native-markdown-display';

import { prepareRichText, richTextParser } from '@/lib/math/richText';
import { mergeClasses } from '@/lib/theme/classNames';

import { MARKDOWN_RULES, RichTextOptionsContext, type RichTextOptions } from './markdownRules';

interface RichTextProps extends RichTextOptions {
  /** Markdown with `$…$` and `$$…$$` LaTeX; `\$` is a dollar sign. */
  text: string;
  className?: string;
}

export function RichText({ text, className, ...options }: RichTextProps) {
  return (
    <View className={mergeClasses('self-stretch', className)}>
      <RichTextOptionsContext value={options}>
        <Markdown markdownit={richTextParser} rules={MARKDOWN_RULES}>
          {prepareRichText(text)}
        </Markdown>
      </RichTextOptionsContext>
    </View>
  );
}
