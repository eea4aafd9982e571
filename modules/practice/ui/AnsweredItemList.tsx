import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Text } from '@/components/Text';
import { InlineRichText } from '@/components/math/InlineRichText';
import { useIsCompactWidth } from '@/lib/useIsCompactWidth';

import { ItemExplanationSheet, type AnsweredItem } from './ItemExplanationSheet';
import { MarkIcon } from './MarkIcon';

/** Returns the prompt's final display formula, or the whole prompt if it has none. */
function abbreviatePrompt(prompt: string): string {
  return /\$\$[^$]+\$\$\s*$/.exec(prompt)?.[0] ?? prompt;
}

/** One marked row per item. A row opens that item's steps. */
export function AnsweredItemList({ answeredItems }: { answeredItems: AnsweredItem[] }) {
  const { t } = useTranslation();
  const [openItem, setOpenItem] = useState<AnsweredItem>();
  const stepsLabel = !useIsCompactWidth() && (
    <Text variant="footnote" weight="semibold" color="primary" className="max-w-[30%]">
      {t('practice.summary.seeSteps')}
    </Text>
  );

  return (
    <>
      <ListGroup>
        {answeredItems.map((answeredItem) => (
          <ListItem
            key={answeredItem.item.id}
            leading={<MarkIcon isCorrect={answeredItem.correct} />}
            title={
              <InlineRichText text={abbreviatePrompt(answeredItem.item.prompt)} numberOfLines={2} />
            }
            trailing={!answeredItem.correct && stepsLabel}
            onPress={() => setOpenItem(answeredItem)}
          />
        ))}
      </ListGroup>
      <ItemExplanationSheet answeredItem={openItem} onClose={() => setOpenItem(undefined)} />
    </>
  );
}
