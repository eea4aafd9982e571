import { CardListScreen } from '@/modules/review/ui/CardListScreen';

export default function CardListRoute() {
  return <CardListScreen />;
}
