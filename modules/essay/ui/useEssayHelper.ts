import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { EssayMode } from '@/lib/api/generated';
import { useLocalValue } from '@/lib/storage/localValue';
import { playHaptic } from '@/lib/theme/haptics';
import { useQuotaGuard } from '@/modules/usage/ui/useQuotaGuard';

import { essayFormValue, useEssayMutation } from '../data/essay';
import { essayFormSchema, type EssayValues } from '../logic/essayForm';
import { buildRequest, isFreeFollowUp, type EssaySession } from '../logic/essaySession';

/** The state that the form, the refusal and the result share. Render `quotaSheet`. */
export function useEssayHelper(defaultValues: EssayValues, session: EssaySession) {
  const { saveValue, saveError } = useLocalValue(essayFormValue);
  const { sendRequest, error, isPending } = useEssayMutation();
  const { guardAction, handleQuotaError, quotaSheet } = useQuotaGuard('tutorMessages');
  const [isResultVisible, setIsResultVisible] = useState(false);
  const { control, handleSubmit, setValue, subscribe, trigger } = useForm({
    defaultValues,
    mode: 'onChange',
    resolver: zodResolver(essayFormSchema),
  });
  const showForm = () => setIsResultVisible(false);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // react-hook-form mutates `values`, so the cache needs a copy.
        callback: ({ values }) => saveValue({ ...values }),
      }),
    [saveValue, subscribe],
  );

  function showResult() {
    playHaptic('light');
    setIsResultVisible(true);
  }

  function submitValues(values: EssayValues) {
    const request = buildRequest(session, values, randomUUID());
    const startRequest = () =>
      sendRequest(request, { onSuccess: showResult, onError: handleQuotaError });
    Keyboard.dismiss();
    // A retry may already have been charged, so the server decides whether it needs quota.
    const isRetry = request === session.unansweredRequest;
    if (isRetry || isFreeFollowUp(session, values.prompt)) startRequest();
    else guardAction(startRequest);
  }

  function changeMode(mode: EssayMode) {
    setValue('mode', mode);
    // Only feedback requires a draft, so another mode clears that error.
    if (mode !== 'feedback') void trigger('draft');
  }

  function requestHelp(mode: EssayMode) {
    setValue('mode', mode);
    void handleSubmit(submitValues, showForm)();
  }

  return {
    control,
    session,
    error: error ?? saveError,
    isPending,
    isResultVisible,
    quotaSheet,
    changeMode,
    requestHelp,
    showForm,
    showResult,
  };
}

export type EssayHelper = ReturnType<typeof useEssayHelper>;
