import type { QuestionDetail } from '@/lib/api/generated';
import type { HistoryItem } from '@/modules/history/logic/history';

/** With "unconfirmed", the phone does not know whether the server solved the question. */
export type UnsolvedReason = 'timeout' | 'error' | 'unconfirmed';

type SolutionView =
  | { kind: 'ready'; question: QuestionDetail }
  | { kind: 'solving' }
  | { kind: 'unsolved'; reason: UnsolvedReason }
  | { kind: 'unloaded' };

interface SolutionSources {
  detail: QuestionDetail | undefined;
  historyItem: HistoryItem | undefined;
  isSolving: boolean;
  hasRequestError: boolean;
}

export function selectSolutionView({
  detail,
  historyItem,
  isSolving,
  hasRequestError,
}: SolutionSources): SolutionView {
  if (detail?.solution.status === 'ready') return { kind: 'ready', question: detail };
  const status = detail?.solution.status ?? historyItem?.status;
  if (isSolving || status === 'pending') return { kind: 'solving' };
  if (status === undefined || status === 'ready') return { kind: 'unloaded' };
  if (hasRequestError || status === 'unconfirmed') {
    return { kind: 'unsolved', reason: 'unconfirmed' };
  }
  return { kind: 'unsolved', reason: detail?.solution.failureReason ?? 'error' };
}
