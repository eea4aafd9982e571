import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';

import { CardForm } from './CardForm';
import { useCardsQuery } from '../data/queries';

export function CardEditorScreen({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const query = useCardsQuery();
  const storedCard = query.data?.find(({ id }) => id === cardId);
  // Kept after deletion, so that the form stays on screen while it closes.
  const [card, setCard] = useState(storedCard);
  if (card === undefined && storedCard !== undefined) setCard(storedCard);

  if (card !== undefined) return <CardForm card={card} />;
  if (query.data !== undefined) return <NotFoundScreen />;
  return (
    <Screen header={<Header title={t('review.editor.title')} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
