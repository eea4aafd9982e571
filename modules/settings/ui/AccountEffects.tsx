import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useBillingEvents } from '@/modules/plans/data/queries';
import { useSessionStore } from '@/state/session';

import { useReminderSchedule } from '../data/reminder';

/** Explains the return to Welcome, which a 401 causes without any action by the student. */
function useSignOutToast(): void {
  const { t } = useTranslation();
  useEffect(
    () =>
      useSessionStore.subscribe(({ token }) => {
        if (token === null) showToast({ message: t('settings.signOut.done') });
      }),
    [t],
  );
}

/** A separate component, so that these subscriptions do not re-render the navigator. */
export function AccountEffects() {
  useBillingEvents();
  useReminderSchedule();
  useSignOutToast();
  return null;
}
