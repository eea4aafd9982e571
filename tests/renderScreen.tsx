import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { UiProviders } from '@/components/UiProviders';
import type { Services } from '@/lib/services/services';

import { createAccountWrapper } from './accountWrapper';

/** Renders `element` as the index route of a signed-in app whose other routes are blank. */
export async function renderScreen(element: ReactElement, serviceOverrides?: Partial<Services>) {
  const { wrapper, scope, services } = await createAccountWrapper(serviceOverrides);
  const view = renderRouter(
    { index: () => <UiProviders>{element}</UiProviders>, '[...path]': () => null },
    { wrapper },
  );
  return { scope, services, getPathname: () => view.getPathnameWithParams() };
}
