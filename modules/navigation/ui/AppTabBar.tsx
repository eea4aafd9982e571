import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/TabBar';
import { useQuotaGuard } from '@/modules/usage/ui/useQuotaGuard';

const TABS = [
  { routeName: 'index', labelKey: 'home', icon: 'home' },
  { routeName: 'practice', labelKey: 'practice', icon: 'barbell' },
  { routeName: 'plan', labelKey: 'plan', icon: 'calendar' },
  { routeName: 'history', labelKey: 'history', icon: 'time' },
] as const;

/** The four tabs, and the Scan action behind its quota. */
export function AppTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { guardAction, quotaSheet } = useQuotaGuard('scans');
  const selectedRoute = state.routes[state.index];

  const tabs = TABS.map(({ routeName, labelKey, icon }) => {
    const isSelected = selectedRoute?.name === routeName;
    return {
      label: t(`components.tabs.${labelKey}`),
      icon: isSelected ? icon : (`${icon}-outline` as const),
      isSelected,
      onPress: () => navigation.navigate(routeName),
    };
  });

  return (
    <>
      <TabBar
        tabs={tabs}
        action={{
          label: t('components.tabs.scan'),
          icon: 'scan',
          onPress: () => guardAction(() => router.navigate('/scan')),
        }}
      />
      {quotaSheet}
    </>
  );
}
