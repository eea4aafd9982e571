import { SettingsScreen } from '@/modules/settings/ui/SettingsScreen';

export default function SettingsRoute() {
  return <SettingsScreen />;
}
