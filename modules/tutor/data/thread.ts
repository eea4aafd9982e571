import type { Api, TutorMessageCreate, TutorReply } from '@/lib/api/generated';
import type { LocalValue } from '@/lib/storage/localValue';
import type { StoredQuery } from '@/lib/sync/storedQuery';
import { QUESTION_KEY_ROOT } from '@/modules/solution/data/queries';

export type ThreadId = Pick<TutorMessageCreate, 'questionId' | 'stepIndex'>;

/** A message that is being sent or has failed. Its `id` makes a retry idempotent. */
export interface UnansweredMessage {
  id: string;
  text: string;
}

export function buildThreadKey({ questionId, stepIndex }: ThreadId, name: string): string[] {
  return [QUESTION_KEY_ROOT, questionId, 'tutor', String(stepIndex), name];
}

async function fetchReplies(api: Api, threadId: ThreadId, signal: AbortSignal) {
  const replies: TutorReply[] = [];
  for (;;) {
    const query = { ...threadId, offset: replies.length };
    const page = await api.listTutorReplies({ query, signal });
    replies.push(...page.replies);
    if (!page.hasMore) return replies;
  }
}

export function buildRepliesQuery(threadId: ThreadId): StoredQuery<TutorReply[]> {
  return {
    queryKey: buildThreadKey(threadId, 'replies'),
    fetchData: (api, { signal }) => fetchReplies(api, threadId, signal),
    meta: { refetchOnEvents: ['tutorReplied'] },
  };
}

export function buildUnansweredValue(threadId: ThreadId): LocalValue<UnansweredMessage[]> {
  return { key: buildThreadKey(threadId, 'unanswered').join('/'), defaultValue: [] };
}

export function buildDraftValue(threadId: ThreadId): LocalValue<string> {
  return { key: buildThreadKey(threadId, 'draft').join('/'), defaultValue: '' };
}
