import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ExponentialBackoff, WebsocketBuilder } from 'websocket-ts';

import { useIsOnline } from '@/lib/api/connectivity';
import { zLiveEvent } from '@/lib/api/generated/zod.gen';
import { useServices } from '@/lib/services/services';
import { useSessionStore } from '@/state/session';

const BACKOFF_BASE_MS = 1_000;
const BACKOFF_MAX_EXPONENT = 6;

/** Refetches each query whose `meta.refetchOnEvents` lists an event that the server sends. */
export function useLiveEvents(): void {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const token = useSessionStore((session) => session.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || token === null) return;

    const socket = new WebsocketBuilder(`${apiUrl.replace(/^http/, 'ws')}/live`)
      .withBackoff(new ExponentialBackoff(BACKOFF_BASE_MS, BACKOFF_MAX_EXPONENT))
      .onOpen((openSocket) => openSocket.send(JSON.stringify({ token })))
      .onMessage((_socket, message) => {
        // A newer server may send kinds that this version does not know.
        const { data: event } = zLiveEvent.safeParse(JSON.parse(message.data));
        if (event === undefined) return;
        void queryClient.invalidateQueries({
          predicate: ({ meta }) =>
            meta?.refetchOnEvents?.some(
              (kind) => kind === event.kind || event.kind === 'subscribed',
            ) ?? false,
        });
      })
      .build();
    return () => socket.close();
  }, [apiUrl, isOnline, queryClient, token]);
}
