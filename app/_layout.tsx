import { Stack } from 'expo-router';

import { UiProviders } from '@/components/UiProviders';
import { useStartup } from '@/lib/useStartup';
import { useSessionStore } from '@/state/session';

export { CrashScreen as ErrorBoundary } from '@/modules/crash/ui/CrashScreen';

export default function RootLayout() {
  const isReady = useStartup();
  const isSignedIn = useSessionStore((session) => session.token !== null);
  if (!isReady) return null;

  return (
    <UiProviders>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
      </Stack>
    </UiProviders>
  );
}
