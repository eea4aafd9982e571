import { useLocalSearchParams } from 'expo-router';

import { TutorScreen } from '@/modules/tutor/ui/TutorScreen';

export default function TutorRoute() {
  const { questionId, stepIndex = '0' } = useLocalSearchParams<{
    questionId: string;
    stepIndex?: string;
  }>();
  return <TutorScreen questionId={questionId} stepIndex={Number(stepIndex)} />;
}
