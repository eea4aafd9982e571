import { PlanSettingsScreen } from '@/modules/studyPlan/ui/PlanSettingsScreen';

export default function PlanSettingsRoute() {
  return <PlanSettingsScreen />;
}
