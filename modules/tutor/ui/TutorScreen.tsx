import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { Header } from '@/components/Header';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useIsOnline } from '@/lib/api/connectivity';
import type { QuestionDetail, Step } from '@/lib/api/generated';
import { useQuestionQuery } from '@/modules/solution/data/queries';
import { useUsageQuery } from '@/modules/usage/data/queries';
import { getRemainingCount } from '@/modules/usage/logic/quota';
import { QuotaBadge } from '@/modules/usage/ui/QuotaBadge';

import { Composer } from './Composer';
import { MessageList, MessageSkeletons } from './MessageList';
import { PinnedStep } from './PinnedStep';
import { useThread } from '../data/useThread';

// A chip sends its label as text, which the server recognises in each language.
const CHIP_NAMES = ['simple', 'example', 'hint'] as const;

function TutorHeader() {
  const { t } = useTranslation();
  return <Header title={t('tutor.title')} actions={<QuotaBadge quota="tutorMessages" />} />;
}

function StepChat({ question, step }: { question: QuestionDetail; step: Step }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: usage } = useUsageQuery();
  const threadId = { questionId: question.id, stepIndex: step.index };
  const thread = useThread(threadId);
  const isLocked = usage !== undefined && getRemainingCount(usage, 'tutorMessages') === 0;
  const canSend = isOnline && !isLocked && !thread.isSending;

  return (
    <Screen
      isScrollable={false}
      header={<TutorHeader />}
      footer={
        <Composer
          threadId={threadId}
          canSend={canSend}
          lockedUntil={isLocked ? usage.resetAt : undefined}
          onSend={thread.sendText}
        />
      }
    >
      <View className="gap-2 px-4 pb-2 pt-1">
        <PinnedStep question={question} step={step} />
        <OfflineBanner message={t('tutor.offline')} />
      </View>
      <MessageList thread={thread} canSend={canSend} />
      {isOnline && !isLocked && (
        <View className="px-4 pb-2.5 pt-1.5">
          <ChipRow>
            {CHIP_NAMES.map((name) => (
              <Chip
                key={name}
                label={t(`tutor.chips.${name}`)}
                icon={name === 'hint' ? 'bulb-outline' : undefined}
                isDisabled={!canSend}
                onPress={() => thread.sendText(t(`tutor.chips.${name}`))}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </Screen>
  );
}

export function TutorScreen({ questionId, stepIndex }: { questionId: string; stepIndex: number }) {
  const query = useQuestionQuery(questionId);

  if (query.data === undefined) {
    return (
      <Screen header={<TutorHeader />}>
        <QueryFallback query={query}>
          <Skeleton className="h-12 rounded-control" />
          <MessageSkeletons />
        </QueryFallback>
      </Screen>
    );
  }
  const step = query.data.solution.steps[stepIndex];
  if (step === undefined) return <NotFoundScreen />;
  return <StepChat key={`${questionId}/${stepIndex}`} question={query.data} step={step} />;
}
