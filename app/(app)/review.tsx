import { ReviewScreen } from '@/modules/review/ui/ReviewScreen';

export default function ReviewRoute() {
  return <ReviewScreen />;
}
