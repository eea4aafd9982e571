import { WorkingScreen } from '@/modules/working/ui/WorkingScreen';

export default function WorkingRoute() {
  return <WorkingScreen />;
}
