import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { OfflineBanner } from '@/components/OfflineBanner';
import { HeroScreen } from '@/components/Screen';
import type { PaperRead } from '@/lib/api/generated';

import { ScoreHero } from './ScoreHero';
import { TopicBars } from './TopicBars';
import { WeakTopics } from './WeakTopics';

export function PaperResults({ paper }: { paper: PaperRead }) {
  const { t } = useTranslation();
  const footer = (
    <Footer variant="bar">
      <Button
        label={t('papers.results.openAnswers')}
        onPress={() => router.navigate(`/papers/${paper.id}/answers`)}
      />
    </Footer>
  );
  return (
    <HeroScreen
      header={<Header navigation="close" title={t('papers.results.title')} />}
      hero={<ScoreHero paper={paper} />}
      footer={footer}
      contentClassName="pt-4"
    >
      <OfflineBanner />
      <TopicBars scores={paper.scoreByTopic} />
      <WeakTopics scores={paper.scoreByTopic} />
    </HeroScreen>
  );
}
