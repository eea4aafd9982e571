import { registerRootComponent } from 'expo';
import { z } from 'zod';

import { Root } from '@/lib/Root';
import { createSessionApi } from '@/lib/api/sessionApi';
import { unavailableBilling } from '@/lib/services/billing';
import { startCrashReporting } from '@/lib/services/crashReports';
import { nativeServices } from '@/lib/services/nativeServices';
import type { Services } from '@/lib/services/services';

const apiUrl = z
  .url({ protocol: /^https$/ })
  .parse(process.env.EXPO_PUBLIC_API_URL)
  .replace(/\/$/, '');

const services: Services = {
  ...nativeServices,
  apiUrl,
  api: createSessionApi(apiUrl, nativeServices.tokenStorage),
  billing: unavailableBilling,
  reportError: startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN),
};

registerRootComponent(() => <Root services={services} />);
