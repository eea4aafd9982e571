import { HistoryScreen } from '@/modules/history/ui/HistoryScreen';

export default function HistoryRoute() {
  return <HistoryScreen />;
}
