import { Tabs } from 'expo-router/js-tabs';

import { AppTabBar } from '@/modules/navigation/ui/AppTabBar';
import { QuestCelebration } from '@/modules/quests/ui/QuestCelebration';

export default function TabsLayout() {
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />} />
      <QuestCelebration />
    </>
  );
}
