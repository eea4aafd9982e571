import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { RichText } from '@/components/math/RichText';
import type { ItemOrigin } from '@/lib/api/generated';

import { OriginBadge } from './OriginBadge';

const FORMULA_SIZE = 30;

interface ItemPromptProps {
  prompt: string;
  /** Small text above the prompt, such as the topic's name. */
  caption: string;
  origin?: ItemOrigin;
}

export function ItemPrompt({ prompt, caption, origin }: ItemPromptProps) {
  const hasDisplayFormula = prompt.includes('$$');
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" color="textMuted" className="shrink">
          {caption}
        </Text>
        {origin && <OriginBadge origin={origin} />}
      </View>
      {hasDisplayFormula ? (
        <RichText
          text={prompt}
          variant="bodyLarge"
          weight="bold"
          align="center"
          formulaSize={FORMULA_SIZE}
          className="py-2"
        />
      ) : (
        <RichText text={prompt} variant="bodyLarge" />
      )}
    </Card>
  );
}
