import { SignInScreen } from '@/modules/onboarding/ui/SignInScreen';

export default function SignInRoute() {
  return <SignInScreen />;
}
