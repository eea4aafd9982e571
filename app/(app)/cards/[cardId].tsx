import { useLocalSearchParams } from 'expo-router';

import { CardEditorScreen } from '@/modules/review/ui/CardEditorScreen';

export default function CardEditorRoute() {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  return <CardEditorScreen key={cardId} cardId={cardId} />;
}
