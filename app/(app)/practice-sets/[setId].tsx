import { useLocalSearchParams } from 'expo-router';

import { PracticeSetScreen } from '@/modules/practice/ui/PracticeSetScreen';

export default function PracticeSetRoute() {
  const { setId } = useLocalSearchParams<{ setId: string }>();
  return <PracticeSetScreen setId={setId} />;
}
