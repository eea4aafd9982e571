import { useQuery } from '@tanstack/react-query';

import { getDeviceTimezone } from '@/lib/i18n/timezone';
import { useServices } from '@/lib/services/services';

/** Reports the phone's time zone at start-up and on each return to the foreground. */
export function useTimezoneSync(): void {
  const { api } = useServices();
  useQuery({
    queryKey: ['timezone-sync'],
    queryFn: ({ signal }) => api.updateAccount({ body: { timezone: getDeviceTimezone() }, signal }),
  });
}
