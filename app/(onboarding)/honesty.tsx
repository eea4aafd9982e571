import { HonestyScreen } from '@/modules/onboarding/ui/HonestyScreen';

export default function HonestyRoute() {
  return <HonestyScreen />;
}
