import { WelcomeScreen } from '@/modules/onboarding/ui/WelcomeScreen';

export default function WelcomeRoute() {
  return <WelcomeScreen />;
}
