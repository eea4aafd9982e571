import type { EssayRead } from '@/lib/api/generated';

import type { EssayValues } from './essayForm';
import { applyResult, buildRequest, isFreeFollowUp } from './essaySession';

const values: EssayValues = { mode: 'plan', prompt: 'Write my essay', draft: '' };
const refusal: EssayRead = {
  ...values,
  id: 'refusal',
  refused: true,
  needsSupport: false,
  uncertain: false,
  sections: [],
  comments: [],
};
const refusedSession = applyResult({}, values, refusal);

test.each([
  ['', 'first'],
  ['An edit', 'second'],
])('after a failure, draft "%s" is sent with ID "%s"', (draft, expectedId) => {
  const session = { unansweredRequest: buildRequest({}, values, 'first') };

  expect(buildRequest(session, { ...values, draft }, 'second').id).toBe(expectedId);
});

test.each([
  ['Write my essay', 'refusal'],
  ['Write my story', undefined],
])('after a refusal, prompt "%s" has refusalId %s', (prompt, expectedId) => {
  expect(buildRequest(refusedSession, { ...values, prompt }, 'id').refusalId).toBe(expectedId);
});

test('only the first follow-up is free', () => {
  const request = buildRequest(refusedSession, values, 'id');

  const session = applyResult(refusedSession, request, { ...refusal, id: 'id', refused: false });

  expect(isFreeFollowUp(refusedSession, values.prompt)).toBe(true);
  expect(isFreeFollowUp(session, values.prompt)).toBe(false);
});
