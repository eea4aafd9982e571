import { Redirect, useLocalSearchParams } from 'expo-router';

import { CodeScreen } from '@/modules/onboarding/ui/CodeScreen';

export default function CodeRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeScreen email={email} /> : <Redirect href="/sign-in" />;
}
