import { StudyPlanScreen } from '@/modules/studyPlan/ui/StudyPlanScreen';

export default function StudyPlanRoute() {
  return <StudyPlanScreen />;
}
