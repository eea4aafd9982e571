import { useQuery } from '@tanstack/react-query';

import { getDeviceTimezone } from '@/lib/i18n/timezone';
import { useServices } from '@/lib/services/services';
import { useLocale } from '@/state/preferences';

/** Reports the phone's language and time zone at start-up and on return to the foreground. */
export function useDeviceSettingsSync(): void {
  const { api } = useServices();
  const locale = useLocale();
  useQuery({
    queryKey: ['device-settings-sync', locale],
    queryFn: ({ signal }) =>
      api.updateAccount({ body: { locale, timezone: getDeviceTimezone() }, signal }),
  });
}
