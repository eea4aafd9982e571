import { PlansScreen } from '@/modules/plans/ui/PlansScreen';

export default function PlansRoute() {
  return <PlansScreen />;
}
