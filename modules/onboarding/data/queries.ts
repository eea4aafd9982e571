import { useMutation, useQuery } from '@tanstack/react-query';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import type { ProviderName } from '@/lib/api/generated';
import { getDeviceTimezone } from '@/lib/i18n/timezone';
import { useServices } from '@/lib/services/services';
import { useLocale } from '@/state/preferences';
import { startSession } from '@/state/session';

export function useRequestCodeMutation() {
  const { api } = useServices();
  const locale = useLocale();
  return useMutation({
    mutationFn: (email: string) => api.requestCode({ body: { email, locale } }),
  });
}

export function useVerifyCodeMutation(email: string) {
  const { api, tokenStorage } = useServices();
  const locale = useLocale();
  return useMutation({
    mutationFn: async (code: string) => {
      const body = { email, code, locale, timezone: getDeviceTimezone() };
      const { token, account } = await api.verifyCode({ body });
      await startSession(tokenStorage, token, account);
    },
  });
}

export function useProvidersQuery() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['sign-in-providers'],
    queryFn: async ({ signal }) => (await api.listProviders({ signal })).providers,
  });
}

/** Runs the provider's sign-in in the system browser. Resolves to null if the student leaves it. */
async function requestGrant(apiUrl: string, provider: ProviderName) {
  // Android also hands the redirect to the router, so its path is the screen that is already open.
  const redirectUri = makeRedirectUri({ path: 'sign-in' });
  const request = new AuthRequest({ clientId: 'stepwell', redirectUri });
  const result = await request.promptAsync({
    authorizationEndpoint: `${apiUrl}/auth/providers/${provider}/authorize`,
  });

  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`Provider sign-in failed: error=${result.error?.code}`);
  }
  const code = result.type === 'success' ? result.params.code : undefined;
  return code && request.codeVerifier ? { code, codeVerifier: request.codeVerifier } : null;
}

export function useProviderSignInMutation() {
  const { api, apiUrl, tokenStorage } = useServices();
  const locale = useLocale();
  return useMutation({
    mutationFn: async (provider: ProviderName) => {
      const grant = await requestGrant(apiUrl, provider);
      if (grant === null) return;
      const body = { ...grant, locale, timezone: getDeviceTimezone() };
      const { token, account } = await api.redeemGrant({ body });
      await startSession(tokenStorage, token, account);
    },
  });
}
