import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { PracticeItem } from '@/lib/api/generated';

import { useOpenWorking } from '../data/draft';
import { isCheckableTopic } from '../logic/topics';

/** Renders nothing for an item whose working cannot be checked. */
export function ItemWorkingButton({ item }: { item: PracticeItem }) {
  const { t } = useTranslation();
  const openWorking = useOpenWorking();
  const isCheckable =
    isCheckableTopic(item.topicId) && (item.origin === 'ai' || item.mathText !== null);
  if (!isCheckable) return null;

  return (
    <Button
      variant="soft"
      size="small"
      icon="search"
      label={t('working.title')}
      onPress={() => openWorking({ kind: 'item', itemId: item.id, prompt: item.prompt })}
    />
  );
}
