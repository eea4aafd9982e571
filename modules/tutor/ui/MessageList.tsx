import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useLiveAnnouncement } from '@/components/useLiveAnnouncement';
import { useIsOnline } from '@/lib/api/connectivity';
import { convertToPlainText } from '@/lib/math/richText';
import { QuotaCard } from '@/modules/usage/ui/QuotaCard';

import { AnsweredExchange } from './AnsweredExchange';
import { TutorBubble } from './Bubbles';
import { SupportLink } from './Support';
import { UnansweredExchange } from './UnansweredExchange';
import type { Thread } from '../data/useThread';

export function MessageSkeletons() {
  return (
    <>
      <Skeleton className="h-11 w-3/5 self-end rounded-card" />
      <Skeleton className="h-28 w-4/5 rounded-card" />
    </>
  );
}

export function MessageList({ thread, canSend }: { thread: Thread; canSend: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const scrollViewRef = useRef<ScrollView>(null);
  const newExchangeOffsetRef = useRef<number>(null);
  const { repliesQuery, unansweredMessages, isSending } = thread;
  const replies = repliesQuery.data;
  const isSettled = unansweredMessages.length === 0;
  const lastReply = replies?.at(-1);
  const lastSource = lastReply?.source;
  const isReplyNew = lastReply && thread.getSendState(lastReply.userMessage.id) !== undefined;
  useLiveAnnouncement(isReplyNew ? convertToPlainText(lastReply.text) : undefined);

  function scrollToLatest() {
    const y = isSettled ? newExchangeOffsetRef.current : null;
    // Scrolling to the end would hide the start of a long reply, or of one above the quota card.
    if (y === null) scrollViewRef.current?.scrollToEnd({ animated: false });
    else scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      aria-live="polite"
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToLatest}
      onLayout={scrollToLatest}
      className="flex-1"
      contentContainerClassName="grow gap-3 px-4 pb-3 pt-1"
    >
      {replies === undefined && isOnline && (
        <QueryFallback query={repliesQuery}>
          <MessageSkeletons />
        </QueryFallback>
      )}
      {replies?.length === 0 && isSettled && canSend && (
        <TutorBubble className="mr-8 flex-1">
          <Text weight="semibold">{t('tutor.greeting.title')}</Text>
          <Text color="textSecondary">{t('tutor.greeting.message')}</Text>
        </TutorBubble>
      )}
      {replies?.map((reply) => (
        <AnsweredExchange key={reply.id} reply={reply} />
      ))}
      {!isSettled && (
        <View
          className="gap-3"
          onLayout={({ nativeEvent }) => {
            newExchangeOffsetRef.current = nativeEvent.layout.y;
          }}
        >
          {unansweredMessages.map((message) => (
            <UnansweredExchange
              key={message.id}
              thread={thread}
              message={message}
              canSend={canSend}
            />
          ))}
        </View>
      )}
      {isSettled && (lastSource === 'model' || lastSource === 'solver') && (
        <Text variant="caption" color="textMuted" className="-mt-2 pl-9">
          {t(`tutor.notices.${lastSource}`)}
        </Text>
      )}
      {!canSend && !isSending && (
        <View className="grow justify-end gap-2">
          <QuotaCard quota="tutorMessages" />
          <SupportLink />
        </View>
      )}
    </ScrollView>
  );
}
