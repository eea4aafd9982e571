import { PapersScreen } from '@/modules/papers/ui/PapersScreen';

export default function PapersRoute() {
  return <PapersScreen />;
}
