import { useMutation, useMutationState } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';
import { updateLocalValue, useLocalValue } from '@/lib/storage/localValue';
import { readStoredData, saveStoredData } from '@/lib/sync/storedQuery';
import { useStoredQuery } from '@/lib/sync/useStoredQuery';
import { useInvalidateUsage } from '@/modules/usage/data/queries';

import {
  buildRepliesQuery,
  buildThreadKey,
  buildUnansweredValue,
  type ThreadId,
  type UnansweredMessage,
} from './thread';

function removeById<T extends { id: string }>(items: T[], id: string): T[] {
  return items.filter((item) => item.id !== id);
}

async function postMessage(scope: AccountScope, threadId: ThreadId, message: UnansweredMessage) {
  const unansweredValue = buildUnansweredValue(threadId);
  const repliesQuery = buildRepliesQuery(threadId);
  await updateLocalValue(scope, unansweredValue, (messages) => [
    ...removeById(messages, message.id),
    message,
  ]);

  const reply = await scope.api.sendTutorMessage({ body: { ...threadId, ...message } });

  const replies = (await readStoredData(scope, repliesQuery)) ?? [];
  await saveStoredData(scope, repliesQuery, [...removeById(replies, reply.id), reply]);
  await updateLocalValue(scope, unansweredValue, (messages) => removeById(messages, message.id));
}

/** A step's thread and its actions. A send continues after its screen closes. */
export function useThread(threadId: ThreadId) {
  const scope = useAccountScope();
  const invalidateUsage = useInvalidateUsage();
  const repliesQuery = useStoredQuery(buildRepliesQuery(threadId), { staleTime: 0 });
  const { value: storedMessages = [], saveValue } = useLocalValue(buildUnansweredValue(threadId));
  const mutationKey = buildThreadKey(threadId, 'send');
  const sendStates = useMutationState({ filters: { mutationKey } });
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (message: UnansweredMessage) => postMessage(scope, threadId, message),
    onSettled: invalidateUsage,
  });

  // After a lost response, the reply arrives with the next refresh of the thread.
  const answeredIds = new Set(repliesQuery.data?.map((reply) => reply.userMessage.id));
  const unansweredMessages = storedMessages.filter(({ id }) => !answeredIds.has(id));

  return {
    repliesQuery,
    unansweredMessages,
    isSending: sendStates.some(({ status }) => status === 'pending'),
    getSendState: (id: string) =>
      sendStates
        .filter(({ variables }) => (variables as UnansweredMessage | undefined)?.id === id)
        .at(-1),
    sendText: (text: string) => mutate({ id: randomUUID(), text }),
    retryMessage: (message: UnansweredMessage) => mutate(message),
    deleteMessage: (id: string) => saveValue(removeById(unansweredMessages, id)),
  };
}

export type Thread = ReturnType<typeof useThread>;
