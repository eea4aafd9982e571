import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';

import { Formula } from './Formula';
import { MathText } from './MathText';
import { Text, type TextAppearance } from '../Text';

export interface RichTextOptions extends Partial<TextAppearance> {
  align?: 'left' | 'center';
  /** The font size of display formulas. */
  formulaSize?: number;
  /** Centres display formulas on a muted tile, as in a step or a chat message. */
  hasBoxedFormulas?: boolean;
}

/** Options travel by context: new `rules` would make Markdown remount every formula. */
export const RichTextOptionsContext = createContext<RichTextOptions>({});

function Line({ isHeading, children }: PropsWithChildren<{ isHeading?: boolean }>) {
  const { variant = 'body', color, weight, align } = use(RichTextOptionsContext);
  return (
    <Text
      variant={variant}
      color={color}
      weight={isHeading ? 'bold' : weight}
      style={{ textAlign: align }}
    >
      {children}
    </Text>
  );
}

function DisplayMath({ latex }: { latex: string }) {
  const { color, align = 'left', formulaSize, hasBoxedFormulas } = use(RichTextOptionsContext);
  return hasBoxedFormulas ? (
    <Formula latex={latex} fontSize={formulaSize} isBoxed />
  ) : (
    <Formula latex={latex} fontSize={formulaSize} color={color} align={align} />
  );
}

/** Renders a run of inline nodes as lines of text, broken at each display formula. */
const renderTextGroup: RenderFunction = (node, children, [parent]) => {
  const blocks: (ReactNode | ReactNode[])[] = [];
  node.children.forEach((child, index) => {
    const lastBlock = blocks.at(-1);
    if (child.type === 'displayMath') blocks.push(children[index]);
    else if (Array.isArray(lastBlock)) lastBlock.push(children[index]);
    else blocks.push([children[index]]);
  });

  return (
    <View key={node.key} className="gap-1.5">
      {blocks.map((block, index) =>
        Array.isArray(block) ? (
          <Line key={index} isHeading={parent?.type.startsWith('heading')}>
            {block}
          </Line>
        ) : (
          block
        ),
      )}
    </View>
  );
};

const renderBlock: RenderFunction = (node, children) => (
  <View key={node.key} className="gap-2">
    {children}
  </View>
);

const renderInlineMath: RenderFunction = (node) => <MathText key={node.key} latex={node.content} />;

function formatListMarker(item: ASTNode, list: ASTNode | undefined): string {
  if (list?.type !== 'ordered_list') return '•';
  return `${Number(list.attributes.start ?? 1) + item.index}${item.markup}`;
}

export const MARKDOWN_RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderBlock])),
  body: renderBlock,
  paragraph: renderBlock,
  bullet_list: renderBlock,
  ordered_list: renderBlock,
  list_item: (node, children, [list]) => (
    <View key={node.key} className="flex-row gap-2">
      <Line>{formatListMarker(node, list)}</Line>
      <View className="shrink grow gap-1">{children}</View>
    </View>
  ),
  fence: (node) => (
    <View key={node.key} className="rounded-tile bg-surfaceMuted p-3">
      <Line>{node.content.trimEnd()}</Line>
    </View>
  ),
  textgroup: renderTextGroup,
  text: (node) => node.content,
  code_inline: (node) => node.content,
  softbreak: () => '\n',
  hardbreak: () => null,
  strong: (node, children) => (
    <Text key={node.key} weight="bold">
      {children}
    </Text>
  ),
  // Italics are reserved for variables, and Chinese has none.
  em: (node, children) => (
    <Text key={node.key} weight="semibold">
      {children}
    </Text>
  ),
  inlineMath: renderInlineMath,
  // Inside emphasis the parent is a Text, which cannot hold a WebView.
  displayMath: (node, children, parents, styles) =>
    parents[0]?.type === 'textgroup' ? (
      <DisplayMath key={node.key} latex={node.content} />
    ) : (
      renderInlineMath(node, children, parents, styles)
    ),
};
