import type { SolutionCreate } from '@/lib/api/generated';

export type QuestionContent = Required<Omit<SolutionCreate, 'questionId'>>;

export interface QuestionSource extends QuestionContent {
  kind: 'question';
  questionId: string;
  /** Unless "new", the question has already used its scan. */
  stage: 'new' | 'checked' | 'solved';
}

export type WorkingSource = QuestionSource | { kind: 'item'; itemId: string; prompt: string };

export interface WorkingDraft {
  source: WorkingSource;
  text: string;
}

function getQuestionText(source: WorkingSource): string {
  return source.kind === 'item' ? source.prompt : source.finalText;
}

export function needsScan(source: WorkingSource): boolean {
  return source.kind === 'question' && source.stage === 'new';
}

/** Keeps the working of the same question, and of an unchecked one that is being corrected. */
export function openDraft(draft: WorkingDraft | null, source: WorkingSource): WorkingDraft {
  if (draft === null) return { source, text: '' };
  const isSameQuestion = getQuestionText(draft.source) === getQuestionText(source);
  const isCorrection = needsScan(draft.source) && needsScan(source);
  return { source, text: isSameQuestion || isCorrection ? draft.text : '' };
}

/** Moves the draft's question from stage `from` to stage `to`, if its ID is `questionId`. */
export function advanceStage(
  draft: WorkingDraft | null,
  questionId: string,
  { from, to }: Record<'from' | 'to', QuestionSource['stage']>,
): WorkingDraft | null {
  if (draft?.source.kind !== 'question') return draft;
  const isMatch = draft.source.questionId === questionId && draft.source.stage === from;
  return isMatch ? { ...draft, source: { ...draft.source, stage: to } } : draft;
}

export function getContentKey({ finalText, subject, scanId }: QuestionContent): string {
  return JSON.stringify([finalText, subject, scanId]);
}
