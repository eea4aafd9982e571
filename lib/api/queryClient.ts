import { QueryClient } from '@tanstack/react-query';

import type { LiveEventKind } from './generated';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Refetch when the server acknowledges outbox entries. */
      refetchAfterSync?: boolean;
      /** Refetch when the live socket delivers one of these events. */
      refetchOnEvents?: LiveEventKind[];
    };
  }
}

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Retrying would keep a spinner on screen past the request timeout.
      queries: { retry: false, staleTime: STALE_TIME_MS },
      // A mutation fails at once when offline. Writes that must wait go through the outbox.
      mutations: { networkMode: 'always' },
    },
  });
}
