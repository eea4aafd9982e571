import { Tabs } from 'expo-router/js-tabs';

import { AppTabBar } from '@/modules/navigation/ui/AppTabBar';

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />} />
  );
}
