import type { EssayCreate, EssayRead } from '@/lib/api/generated';

import type { EssayValues } from './essayForm';

export interface EssaySession {
  /** The last request, until it is answered. Sending it again cannot be charged twice. */
  unansweredRequest?: EssayCreate;
  result?: EssayRead;
  refusal?: { id: string; prompt: string; isFollowedUp: boolean };
}

function findRefusal({ refusal }: EssaySession, prompt: string) {
  return refusal?.prompt === prompt ? refusal : undefined;
}

export function isFreeFollowUp(session: EssaySession, prompt: string): boolean {
  return findRefusal(session, prompt)?.isFollowedUp === false;
}

/** Returns the unanswered request if it has the same `values`, or else one with `newId`. */
export function buildRequest(
  session: EssaySession,
  values: EssayValues,
  newId: string,
): EssayCreate {
  const request = session.unansweredRequest;
  const isRetry =
    request?.mode === values.mode &&
    request.prompt === values.prompt &&
    request.draft === values.draft;
  if (isRetry) return request;
  return { ...values, id: newId, refusalId: findRefusal(session, values.prompt)?.id };
}

export function applyResult(
  { refusal }: EssaySession,
  request: EssayCreate,
  result: EssayRead,
): EssaySession {
  if (result.refused) {
    return { result, refusal: { id: result.id, prompt: request.prompt, isFollowedUp: false } };
  }
  const isFollowUp = refusal !== undefined && refusal.id === request.refusalId;
  return { result, refusal: isFollowUp ? { ...refusal, isFollowedUp: true } : refusal };
}

export function hasNotes({ sections, comments }: EssayRead): boolean {
  return sections.length > 0 || comments.length > 0;
}
