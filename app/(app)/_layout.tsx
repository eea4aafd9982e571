import { Stack } from 'expo-router';

import { AccountProvider } from '@/lib/account/AccountProvider';
import { BackgroundSync } from '@/lib/sync/BackgroundSync';
import { PaperDeadlineWatcher } from '@/modules/papers/ui/PaperDeadlineWatcher';
import { AccountEffects } from '@/modules/settings/ui/AccountEffects';
import { SolutionCacheSync } from '@/modules/solution/ui/SolutionCacheSync';
import { useSessionStore } from '@/state/session';

// A deep link opens above the tabs, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  const { account, token } = useSessionStore();
  if (account === null || token === null) return null;

  return (
    <AccountProvider key={token} accountId={account.id} token={token}>
      <BackgroundSync />
      <AccountEffects />
      <SolutionCacheSync />
      <PaperDeadlineWatcher />
      {/* iOS 26 starts the back swipe anywhere by default, which would take a slider's drag. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
    </AccountProvider>
  );
}
