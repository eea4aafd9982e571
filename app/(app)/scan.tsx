import { ScanScreen } from '@/modules/scan/ui/ScanScreen';

export default function ScanRoute() {
  return <ScanScreen />;
}
