import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Screen } from '@/components/Screen';
import type { CardRead } from '@/lib/api/generated';
import { useQuestDay } from '@/modules/quests/data/useQuestDay';
import { CompletedQuestRow } from '@/modules/quests/ui/CompletedQuestRow';

import { useDueTimeFormatter } from './useDueTimeFormatter';
import { findNextDue } from '../logic/dueCards';

interface NoCardsDueProps {
  cards: CardRead[];
  now: Date;
  banners: ReactNode;
  undoButton: ReactNode;
}

export function NoCardsDue({ cards, now, banners, undoButton }: NoCardsDueProps) {
  const { t } = useTranslation();
  const formatDueTime = useDueTimeFormatter(now);
  const nextDue = findNextDue(cards);
  const quest = useQuestDay()?.quests.find(({ kind }) => kind === 'review10');

  const footer = (
    <Footer>
      {undoButton}
      <Button label={t('review.practiseTopic')} onPress={() => router.dismissTo('/practice')} />
    </Footer>
  );

  return (
    <Screen header={<Header title={t('review.title')} />} footer={footer}>
      {banners}
      <EmptyState
        illustration="cards"
        title={t('review.noneDue')}
        message={t(nextDue ? 'review.caughtUp' : 'review.howToMakeCards')}
      >
        {nextDue && (
          <ListGroup>
            <ListItem
              icon="alarm"
              tone="review"
              title={t('review.nextDue')}
              subtitle={formatDueTime(nextDue.dueAt)}
              trailing={
                <Badge tone="review" label={t('review.cardCount', { count: nextDue.cardCount })} />
              }
            />
            {quest?.completed && <CompletedQuestRow quest={quest} />}
            <ListItem
              icon="albums"
              tone="practice"
              title={t('review.allCards')}
              subtitle={t('review.cardCount', { count: cards.length })}
              onPress={() => router.navigate('/cards')}
            />
          </ListGroup>
        )}
      </EmptyState>
    </Screen>
  );
}
