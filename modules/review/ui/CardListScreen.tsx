import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { InlineRichText } from '@/components/math/InlineRichText';
import type { CardRead } from '@/lib/api/generated';
import { useNow } from '@/lib/useNow';

import { useDueTimeFormatter } from './useDueTimeFormatter';
import { DUE_CHECK_INTERVAL_MS, useCardsQuery } from '../data/queries';
import { isCardDue, sortByDueTime } from '../logic/dueCards';

function CardRow({ card, now }: { card: CardRead; now: Date }) {
  const { t } = useTranslation();
  const formatDueTime = useDueTimeFormatter(now);
  const isDue = isCardDue(card, now);
  return (
    <ListGroup className="mx-4 mb-2.5">
      <ListItem
        icon={isDue ? 'layers' : 'alarm'}
        tone={isDue ? 'review' : 'neutral'}
        title={<InlineRichText text={card.front} weight="medium" numberOfLines={2} />}
        subtitle={isDue ? t('review.dueNow') : formatDueTime(card.dueAt)}
        className="py-3.5"
        onPress={() => router.navigate(`/cards/${card.id}`)}
      />
    </ListGroup>
  );
}

export function CardListScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useNow(DUE_CHECK_INTERVAL_MS);
  const query = useCardsQuery();
  const cards = query.data;
  const header = (
    <Header
      title={t('review.allCards')}
      subtitle={cards && t('review.cardCount', { count: cards.length })}
    />
  );

  if (cards === undefined) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (cards.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="cards"
          title={t('review.noCards')}
          message={t('review.howToMakeCards')}
          action={{
            label: t('review.practiseTopic'),
            onPress: () => router.dismissTo('/practice'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <OfflineBanner className="mx-4 mb-3" />
      <FlashList
        data={sortByDueTime(cards)}
        keyExtractor={(card) => card.id}
        renderItem={({ item }) => <CardRow card={item} now={now} />}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </Screen>
  );
}
