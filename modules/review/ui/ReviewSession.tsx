import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Footer } from '@/components/Footer';
import { ProgressHeader } from '@/components/Header';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import type { CardRead } from '@/lib/api/generated';
import { playHaptic } from '@/lib/theme/haptics';
import { useNow } from '@/lib/useNow';

import { CardBack } from './CardBack';
import { CardFront } from './CardFront';
import { CardStack } from './CardStack';
import { GradeButtons } from './GradeButtons';
import { NoCardsDue } from './NoCardsDue';
import { DUE_CHECK_INTERVAL_MS } from '../data/queries';
import { useReviewSession } from '../data/useReviewSession';

const TOOL_BUTTON_PROPS = { variant: 'text', size: 'small' } as const;

export function ReviewSession({ cards }: { cards: CardRead[] }) {
  const { t } = useTranslation();
  const now = useNow(DUE_CHECK_INTERVAL_MS);
  const session = useReviewSession(cards, now);
  const { card, isRevealed, gradedCount, remainingCount, saveError } = session;

  const banners = (
    <>
      <OfflineBanner />
      <ErrorBanner error={saveError} />
    </>
  );
  const undoButton = gradedCount > 0 && (
    <Button
      {...TOOL_BUTTON_PROPS}
      icon="arrow-undo"
      label={t('review.undoGrade')}
      onPress={session.undoGrade}
    />
  );
  if (card === undefined) {
    return <NoCardsDue cards={cards} now={now} banners={banners} undoButton={undoButton} />;
  }

  function revealCard() {
    playHaptic('light');
    session.revealCard();
  }

  const totalCount = gradedCount + remainingCount;
  const header = (
    <ProgressHeader
      color="reviewAccent"
      segmentCount={totalCount}
      filledCount={gradedCount}
      label={t('review.progress', { number: gradedCount + 1, total: totalCount })}
    />
  );
  const footer = isRevealed ? (
    <Footer>
      <GradeButtons schedule={card} onGrade={session.gradeCard} />
    </Footer>
  ) : (
    <Footer caption={t('review.tryFirst')}>
      <Button label={t('review.showAnswer')} onPress={revealCard} />
    </Footer>
  );

  return (
    <Screen header={header} footer={footer} contentClassName="gap-2">
      {banners}
      <CardStack key={`${card.id}-${isRevealed}`} cardCount={remainingCount} isFlipped={isRevealed}>
        {isRevealed ? (
          <CardBack card={card} now={now} />
        ) : (
          <CardFront card={card} onPress={revealCard} />
        )}
      </CardStack>
      <View className="-mb-3 flex-row flex-wrap justify-center">
        {undoButton}
        <Button
          {...TOOL_BUTTON_PROPS}
          icon="create-outline"
          label={t('review.edit')}
          onPress={() => router.navigate(`/cards/${card.id}`)}
        />
        <Button
          {...TOOL_BUTTON_PROPS}
          icon="albums-outline"
          label={t('review.allCards')}
          onPress={() => router.navigate('/cards')}
        />
      </View>
    </Screen>
  );
}
