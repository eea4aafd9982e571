import type { PaperRead, PaperSummary, SubmitPaperAction, SyncAction } from '@/lib/api/generated';

export function isSubmissionOf(action: SyncAction, paperId: string): action is SubmitPaperAction {
  return action.kind === 'paper.submit' && action.paperId === paperId;
}

/** A result that the server already holds, which may be another device's, is kept. */
export function applySummaryAction(paper: PaperSummary, action: SyncAction): PaperSummary {
  if (paper.state === 'submitted' || !isSubmissionOf(action, paper.id)) return paper;
  const { submittedAt, scoreByTopic } = action;
  return { ...paper, state: 'submitted', submittedAt, scoreByTopic };
}

export function applyPaperAction(paper: PaperRead, action: SyncAction): PaperRead {
  if (paper.state === 'submitted' || !isSubmissionOf(action, paper.id)) return paper;
  return { ...paper, ...applySummaryAction(paper, action), answers: action.answers };
}
