import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

import { StudentBubble } from './Bubbles';
import { TypingIndicator } from './TypingIndicator';
import { getSendErrorMessage } from './errorMessages';
import type { UnansweredMessage } from '../data/thread';
import type { Thread } from '../data/useThread';

interface UnansweredExchangeProps {
  thread: Thread;
  message: UnansweredMessage;
  canSend: boolean;
}

export function UnansweredExchange({ thread, message, canSend }: UnansweredExchangeProps) {
  const { t } = useTranslation();
  const sendState = thread.getSendState(message.id);

  if (sendState && sendState.status !== 'error') {
    return (
      <>
        <StudentBubble text={message.text} />
        <TypingIndicator />
      </>
    );
  }
  return (
    <StudentBubble text={message.text}>
      <Text role="alert" variant="footnote" color="danger" className="text-right">
        {sendState ? getSendErrorMessage(sendState.error, t) : t('tutor.unanswered')}
      </Text>
      <View className="flex-row items-center gap-2">
        <Button
          variant="text"
          size="small"
          label={t('common.delete')}
          onPress={() => thread.deleteMessage(message.id)}
        />
        <Button
          variant="soft"
          size="small"
          icon="refresh"
          label={t('common.retry')}
          isDisabled={!canSend}
          onPress={() => thread.retryMessage(message)}
        />
      </View>
    </StudentBubble>
  );
}
