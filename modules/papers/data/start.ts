import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAccountScope, type AccountScope } from '@/lib/account/accountScope';
import { hasErrorCode } from '@/lib/api/errors';
import type { Api, PaperCreate, PaperRead } from '@/lib/api/generated';
import { updateLocalValue, useLocalValue, type LocalValue } from '@/lib/storage/localValue';
import { useInvalidateUsage } from '@/modules/usage/data/queries';
import { useLocale } from '@/state/preferences';

import { beginRun } from './activeRun';
import { invalidatePapers } from './queries';
import type { PaperSettings } from '../logic/settings';

/** The ID of a start request that got no response, and so may have been charged. */
const PENDING_PAPER_ID: LocalValue<string | null> = { key: 'pending-paper-id', defaultValue: null };
const REFUSAL_CODES = ['quota_exceeded', 'too_few_items'];

function savePendingPaperId(scope: AccountScope, paperId: string | null): Promise<void> {
  return updateLocalValue(scope, PENDING_PAPER_ID, () => paperId);
}

export function usePendingPaperId(): string | null {
  return useLocalValue(PENDING_PAPER_ID).value ?? null;
}

/** Resolves to undefined if the request for `paperId` never reached the server. */
async function recoverPaper(api: Api, paperId: string): Promise<PaperRead | undefined> {
  try {
    return await api.recoverPaper({ path: { paperId } });
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return undefined;
    throw error;
  }
}

async function createPaper(scope: AccountScope, body: PaperCreate): Promise<PaperRead> {
  await savePendingPaperId(scope, body.id);
  try {
    return await scope.api.startPaper({ body });
  } catch (error) {
    const isRefused = hasErrorCode(error, ...REFUSAL_CODES);
    if (isRefused) await savePendingPaperId(scope, null);
    throw error;
  }
}

async function recoverOrCreatePaper(scope: AccountScope, request: Omit<PaperCreate, 'id'>) {
  const pendingId = await scope.storage.readValue<string | null>(PENDING_PAPER_ID.key);
  const recoveredPaper = pendingId ? await recoverPaper(scope.api, pendingId) : undefined;
  if (recoveredPaper?.state === 'inProgress') return { paper: recoveredPaper, isRecovered: true };

  // An unknown pending ID is reused, because its request may still be in flight.
  const id = pendingId && !recoveredPaper ? pendingId : randomUUID();
  return { paper: await createPaper(scope, { id, ...request }), isRecovered: false };
}

/** Starts a new paper, unless an earlier start was charged and its response was lost. */
export function useStartPaperMutation() {
  const scope = useAccountScope();
  const locale = useLocale();
  const invalidateUsage = useInvalidateUsage();
  return useMutation({
    mutationFn: async (settings: PaperSettings) => {
      const result = await recoverOrCreatePaper(scope, { ...settings, locale });
      await beginRun(scope, result.paper);
      await savePendingPaperId(scope, null);
      return result;
    },
    onError: () => invalidatePapers(scope),
    onSettled: invalidateUsage,
  });
}

/** Runs an open paper that another device started, or whose start response was lost. */
export function useContinuePaperMutation(paperId: string) {
  const scope = useAccountScope();
  const isResponseLost = usePendingPaperId() === paperId;
  return useMutation({
    mutationFn: async () => {
      const { api } = scope;
      const options = { path: { paperId } };
      const paper = await (isResponseLost ? api.recoverPaper(options) : api.getPaper(options));
      await beginRun(scope, paper);
      if (isResponseLost) await savePendingPaperId(scope, null);
    },
  });
}
