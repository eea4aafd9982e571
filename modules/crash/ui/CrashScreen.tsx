import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { UiProviders } from '@/components/UiProviders';
import { useServices } from '@/lib/services/services';

/** Replaces the root layout after a render error, so it supplies its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { reportError } = useServices();

  useEffect(() => reportError(error), [error, reportError]);

  return (
    <UiProviders>
      <Screen>
        <EmptyState
          illustration="error"
          title={t('settings.crash.title')}
          message={t('settings.crash.message')}
          action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: () => void retry() }}
        />
      </Screen>
    </UiProviders>
  );
}
