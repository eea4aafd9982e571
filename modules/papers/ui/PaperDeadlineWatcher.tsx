import { focusManager } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { showErrorToast, showToast } from '@/components/Toast';
import { playHaptic } from '@/lib/theme/haptics';

import type { PaperRun } from '../data/PaperRun';
import { useActiveRun, useHasDeadlinePassed, useSubmitRunMutation } from '../data/activeRun';
import { computeOverdueMs, getUrgency } from '../logic/deadline';

/** Under a second, so that timer drift never makes the countdown skip a value. */
const TICK_INTERVAL_MS = 250;
/** A deadline noticed later than this passed while the app was closed or in the background. */
const MAX_FOREGROUND_DELAY_MS = 3_000;

function useClockTicks(run: PaperRun): void {
  useEffect(() => {
    const updateClock = () => run.updateClock();
    const intervalId = setInterval(updateClock, TICK_INTERVAL_MS);
    const unsubscribeFromFocus = focusManager.subscribe(updateClock);
    return () => {
      clearInterval(intervalId);
      unsubscribeFromFocus();
    };
  }, [run]);
}

function useTimeWarnings(run: PaperRun): void {
  const { t } = useTranslation();
  const urgency = useStore(run.store, () => getUrgency(run.getRemainingSeconds()));

  useEffect(() => {
    if (urgency === 'normal' || run.getRemainingSeconds() === 0) return;
    playHaptic('warning');
    AccessibilityInfo.announceForAccessibility(t(`papers.runner.timeWarnings.${urgency}`));
  }, [run, t, urgency]);
}

function useAutomaticSubmission(run: PaperRun): void {
  const { t } = useTranslation();
  const pathname = usePathname();
  const hasDeadlinePassed = useHasDeadlinePassed(run);
  const { mutateAsync: submitRun } = useSubmitRunMutation(run);

  const handleDeadline = useEffectEvent(async () => {
    const paperPath = `/papers/${run.paper.id}` as const;
    const openPaper = () => router.push(paperPath);
    const isElsewhere = pathname !== paperPath;
    const isReturning =
      computeOverdueMs(run.paper, run.store.getState().clock) > MAX_FOREGROUND_DELAY_MS;

    if (isElsewhere && isReturning) openPaper();
    try {
      await submitRun();
    } catch (error) {
      return showErrorToast(error);
    }
    // A student who is working on another screen is not navigated away from it.
    if (isElsewhere && !isReturning) {
      showToast({
        message: t('papers.timeUp.submitted'),
        action: { label: t('papers.timeUp.seeResults'), onPress: openPaper },
      });
    }
  });

  useEffect(() => {
    if (hasDeadlinePassed) void handleDeadline();
  }, [hasDeadlinePassed]);
}

function RunEffects({ run }: { run: PaperRun }) {
  useClockTicks(run);
  useTimeWarnings(run);
  useAutomaticSubmission(run);
  return null;
}

/** Advances the running paper's clock and submits it at the deadline, whichever screen is open. */
export function PaperDeadlineWatcher() {
  const run = useActiveRun();
  return run ? <RunEffects key={run.paper.id} run={run} /> : null;
}
