import { useLocalSearchParams } from 'expo-router';

import { PaperScreen } from '@/modules/papers/ui/PaperScreen';

export default function PaperRoute() {
  const { paperId } = useLocalSearchParams<{ paperId: string }>();
  return <PaperScreen paperId={paperId} />;
}
