import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';

/** Intercepts the close button, Android's back button and the swipe-back gesture. */
export function LeaveDialog() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  function leavePaper() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== undefined}
      icon="timer-outline"
      title={t('papers.leave.title')}
      message={t('papers.leave.message')}
      confirmLabel={t('papers.leave.confirm')}
      cancelLabel={t('papers.keepWorking')}
      onConfirm={leavePaper}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
