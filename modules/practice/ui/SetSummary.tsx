import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { navigateBack } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Illustration } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLocale } from '@/state/preferences';

import { AnsweredItemList } from './AnsweredItemList';
import { MasteryChange } from './MasteryChange';
import { useSetLauncher } from './useSetLauncher';
import { useTopicsQuery } from '../data/topics';
import { SET_SIZE, type PracticeSet } from '../logic/practiceSet';

const ILLUSTRATION_WIDTH = 180;

function getResultLevel(correctCount: number, itemCount: number) {
  if (correctCount === itemCount) return 'perfect';
  return correctCount * 2 > itemCount ? 'good' : 'low';
}

function ScoreHeading({ set }: { set: PracticeSet }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const correctCount = set.answers.filter(({ correct }) => correct).length;
  const level = getResultLevel(correctCount, set.items.length);
  return (
    <View className="items-center gap-1 pb-1.5 pt-4">
      <IconButton
        icon="close"
        label={t('common.close')}
        className="absolute left-0 top-1"
        onPress={navigateBack}
      />
      <Illustration name={level === 'low' ? 'steps' : 'complete'} width={ILLUSTRATION_WIDTH} />
      <Text role="heading" variant="display" className="text-center">
        {t(`practice.summary.${level}`, { correctCount, total: set.items.length })}
      </Text>
      <Text color="textSecondary" className="text-center">
        {`${set.topic.name[locale]} · ${t(`practice.origins.${set.origin}`)}`}
      </Text>
    </View>
  );
}

export function SetSummary({ set }: { set: PracticeSet }) {
  const { t } = useTranslation();
  const topic = useTopicsQuery().data?.find(({ id }) => id === set.topic.id) ?? set.topic;
  const { startSet, isStarting, statusView } = useSetLauncher((setId) =>
    router.replace(`/practice-sets/${setId}`),
  );
  const answeredItems = set.items.map((item, index) => ({ item, ...set.answers[index]! }));

  const footer = (
    <Footer>
      {statusView}
      <Button
        label={t('practice.summary.practiseMore', { total: SET_SIZE })}
        isLoading={isStarting}
        onPress={() => startSet(topic, set.origin)}
      />
      <Button variant="text" label={t('common.done')} className="-my-1" onPress={navigateBack} />
    </Footer>
  );
  return (
    <Screen footer={footer}>
      <ScoreHeading set={set} />
      <MasteryChange set={set} mastery={topic.mastery} />
      <AnsweredItemList answeredItems={answeredItems} />
    </Screen>
  );
}
