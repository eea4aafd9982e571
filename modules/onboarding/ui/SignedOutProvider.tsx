import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { createQueryClient } from '@/lib/api/queryClient';
import { useServices } from '@/lib/services/services';

/** Wraps the signed-out screens, which have no account scope. */
export function SignedOutProvider({ children }: PropsWithChildren) {
  const { reminders, reportError } = useServices();
  const [queryClient] = useState(createQueryClient);

  // Cancelling here covers every way that a session ends, including a 401.
  useEffect(() => {
    reminders.cancelReminder().catch(reportError);
  }, [reminders, reportError]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
