import { useLocalSearchParams } from 'expo-router';

import { PaperAnswersScreen } from '@/modules/papers/ui/PaperAnswersScreen';

export default function PaperAnswersRoute() {
  const { paperId } = useLocalSearchParams<{ paperId: string }>();
  return <PaperAnswersScreen paperId={paperId} />;
}
