import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/lib/api/connectivity';
import type { ItemOrigin, PracticeTopic } from '@/lib/api/generated';
import { useLocale } from '@/state/preferences';

import { MasteryRing } from './MasteryRing';
import { SourceOptions } from './SourceOptions';
import { useSetLauncher } from './useSetLauncher';
import { useSavedTopicIds } from '../data/savedItems';
import { useUnfinishedSets } from '../data/sets';
import { SET_SIZE } from '../logic/practiceSet';

interface SourceSheetProps {
  /** The sheet is closed while this is undefined. */
  topic: PracticeTopic | undefined;
  onClose: () => void;
}

function TopicHeading({ topic }: { topic: PracticeTopic }) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <View className="flex-row items-center gap-3 pb-1">
      <MasteryRing mastery={topic.mastery} size={54} />
      <View className="flex-1">
        <Text role="heading" variant="title2">
          {topic.name[locale]}
        </Text>
        <Text variant="footnote" color="textMuted">
          {t('practice.source.subtitle')}
        </Text>
      </View>
    </View>
  );
}

export function SourceSheet({ topic, onClose }: SourceSheetProps) {
  const { t } = useTranslation();
  // The sheet is a modal, which would otherwise cover the Plans screen that its quota link opens.
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isSaved = useSavedTopicIds().some((topicId) => topicId === topic?.id);
  const unfinishedSets = useUnfinishedSets(topic?.id);
  const [chosenOrigin, setChosenOrigin] = useState<ItemOrigin>();
  const { startSet, isStarting, statusView, resetLauncher } = useSetLauncher(openSet);

  const origin = chosenOrigin ?? unfinishedSets[0]?.origin ?? 'bank';
  const unfinishedSet = unfinishedSets.find((set) => set.origin === origin);
  const needsDownload = origin === 'bank' && !isSaved;
  const questionCount = origin === 'ai' ? SET_SIZE : Math.min(SET_SIZE, topic?.itemCount ?? 0);

  function openSet(setId: string) {
    setChosenOrigin(undefined);
    onClose();
    router.push(`/practice-sets/${setId}`);
  }

  function chooseOrigin(nextOrigin: ItemOrigin | undefined) {
    resetLauncher();
    setChosenOrigin(nextOrigin);
  }

  function dismissSheet() {
    chooseOrigin(undefined);
    onClose();
  }

  const footer = unfinishedSet ? (
    <Button
      label={t('practice.source.resume', { number: unfinishedSet.answers.length + 1 })}
      onPress={() => openSet(unfinishedSet.id)}
    />
  ) : (
    <View className="gap-2">
      {needsDownload && <OfflineBanner message={t('practice.source.notSaved')} />}
      {statusView}
      <Button
        label={t('practice.source.start', { count: questionCount || SET_SIZE })}
        isLoading={isStarting}
        isDisabled={questionCount === 0 || (needsDownload && !isOnline)}
        onPress={() => topic && startSet(topic, origin)}
      />
    </View>
  );

  return (
    <BottomSheet
      isVisible={isFocused && topic !== undefined}
      onClose={dismissSheet}
      footer={footer}
    >
      {topic && <TopicHeading topic={topic} />}
      {topic && (
        <SourceOptions topic={topic} isSaved={isSaved} value={origin} onChange={chooseOrigin} />
      )}
    </BottomSheet>
  );
}
