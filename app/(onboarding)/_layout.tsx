import { Stack } from 'expo-router';

import { SignedOutProvider } from '@/modules/onboarding/ui/SignedOutProvider';

export const unstable_settings = { anchor: 'welcome' };

export default function OnboardingLayout() {
  return (
    <SignedOutProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </SignedOutProvider>
  );
}
