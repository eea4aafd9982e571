import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import type { Locale } from '@/lib/api/generated';
import { createAccountWrapper } from '@/tests/accountWrapper';
import { buildAccount } from '@/tests/factories/account';
import { mockEndpoint } from '@/tests/mockServer';

import type { StoredQuery } from './storedQuery';
import { useStoredQuery } from './useStoredQuery';

const localeQuery: StoredQuery<Locale> = {
  queryKey: ['locale'],
  fetchData: async (api, { signal }) => (await api.getAccount({ signal })).locale,
  applyEntry: (locale, { action }) => (action.kind === 'account.update' && action.locale) || locale,
};

async function renderLocaleQuery() {
  const { wrapper, scope } = await createAccountWrapper();
  const { result, unmount } = renderHook(() => useStoredQuery(localeQuery), { wrapper });
  await waitFor(() =>
    expect(result.current).toMatchObject({ data: expect.any(String), isFetching: false }),
  );
  return {
    result,
    unmount,
    enqueueLocale: (locale: Locale) =>
      act(() => scope.outbox.enqueueAction({ kind: 'account.update', locale })),
    flushOutbox: () => act(() => scope.outbox.flushEntries()),
    refetchQuery: () => act(() => scope.queryClient.refetchQueries({ queryKey: ['locale'] })),
  };
}

beforeEach(() => {
  mockEndpoint('get', '/account', buildAccount({ locale: 'en' }));
  mockEndpoint('post', '/sync', { results: [] });
});

test('fetched data opens offline after a cold start', async () => {
  (await renderLocaleQuery()).unmount();
  onlineManager.setOnline(false);

  const { result } = await renderLocaleQuery();

  expect(result.current.data).toBe('en');
});

test('a refetch does not undo an unsent change', async () => {
  const { result, enqueueLocale, refetchQuery } = await renderLocaleQuery();
  await enqueueLocale('zh-Hant');

  await refetchQuery();

  await waitFor(() => expect(result.current).toMatchObject({ data: 'zh-Hant', isFetching: false }));
});

test('a sent change is still shown offline before any refetch', async () => {
  const { enqueueLocale, flushOutbox, unmount } = await renderLocaleQuery();
  await enqueueLocale('zh-Hant');
  await flushOutbox();
  unmount();
  onlineManager.setOnline(false);

  const { result } = await renderLocaleQuery();

  expect(result.current.data).toBe('zh-Hant');
});

test('server data fetched after a sent change replaces it', async () => {
  const { result, enqueueLocale, flushOutbox, refetchQuery } = await renderLocaleQuery();
  await enqueueLocale('zh-Hant');
  await flushOutbox();
  mockEndpoint('get', '/account', buildAccount({ locale: 'zh-Hans' }));

  await refetchQuery();

  await waitFor(() => expect(result.current.data).toBe('zh-Hans'));
});
