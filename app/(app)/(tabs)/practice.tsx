import { useLocalSearchParams } from 'expo-router';

import { PracticeScreen } from '@/modules/practice/ui/PracticeScreen';

export default function PracticeRoute() {
  const { topicId } = useLocalSearchParams<{ topicId?: string }>();
  return <PracticeScreen topicId={topicId} />;
}
