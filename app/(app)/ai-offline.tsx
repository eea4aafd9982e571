import { AiOfflineScreen } from '@/modules/offline/ui/AiOfflineScreen';

export default function AiOfflineRoute() {
  return <AiOfflineScreen />;
}
