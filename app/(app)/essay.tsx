import { EssayScreen } from '@/modules/essay/ui/EssayScreen';

export default function EssayRoute() {
  return <EssayScreen />;
}
