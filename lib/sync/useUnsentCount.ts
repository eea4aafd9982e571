import { useStore } from 'zustand';

import { useAccountScope } from '@/lib/account/accountScope';

import { getUnsentEntries } from './Outbox';

export function useUnsentCount(): number {
  const { outbox } = useAccountScope();
  return useStore(outbox.store, (state) => getUnsentEntries(state).length);
}
