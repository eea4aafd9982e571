import { useLocalSearchParams } from 'expo-router';

import { TypeScreen } from '@/modules/ask/ui/TypeScreen';

export default function TypeRoute() {
  const { questionId } = useLocalSearchParams<{ questionId?: string }>();
  return <TypeScreen questionId={questionId} />;
}
