import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '@/state/session';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((session) => session.token !== null);
  return (
    <Screen>
      <EmptyState
        illustration="search"
        title={t('components.notFound.title')}
        message={t('components.notFound.message')}
        action={{
          label: t('components.notFound.action'),
          onPress: () => router.replace(isSignedIn ? '/' : '/welcome'),
        }}
      />
    </Screen>
  );
}
