import { useLocalSearchParams } from 'expo-router';

import type { SetupParams } from '@/modules/papers/logic/settings';
import { PaperSetupScreen } from '@/modules/papers/ui/PaperSetupScreen';

export default function PaperSetupRoute() {
  const params = useLocalSearchParams<SetupParams>();
  return <PaperSetupScreen params={params} />;
}
