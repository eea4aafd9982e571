import { useIsMutating, useMutation } from '@tanstack/react-query';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';
import type { EssayCreate } from '@/lib/api/generated';
import { updateLocalValue, type LocalValue } from '@/lib/storage/localValue';
import { useInvalidateUsage } from '@/modules/usage/data/queries';

import type { EssayValues } from '../logic/essayForm';
import { applyResult, type EssaySession } from '../logic/essaySession';

const ESSAY_MUTATION_KEY = ['essay'];

export const essayFormValue: LocalValue<EssayValues> = {
  key: 'drafts/essay',
  defaultValue: { mode: 'plan', prompt: '', draft: '' },
};

export const essaySessionValue: LocalValue<EssaySession> = {
  key: 'essay/session',
  defaultValue: {},
};

async function postRequest(scope: AccountScope, request: EssayCreate): Promise<void> {
  await updateLocalValue(scope, essaySessionValue, (session) => ({
    ...session,
    unansweredRequest: request,
  }));
  const result = await scope.api.requestEssayHelp({ body: request });
  await updateLocalValue(scope, essaySessionValue, (session) =>
    applyResult(session, request, result),
  );
}

/** The request continues after its screen closes, and its result is stored in the session. */
export function useEssayMutation() {
  const scope = useAccountScope();
  const invalidateUsage = useInvalidateUsage();
  const { mutate: sendRequest, error } = useMutation({
    mutationKey: ESSAY_MUTATION_KEY,
    mutationFn: (request: EssayCreate) => postRequest(scope, request),
    onSettled: invalidateUsage,
  });
  const isPending = useIsMutating({ mutationKey: ESSAY_MUTATION_KEY }) > 0;
  return { sendRequest, error, isPending };
}
