import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createAccountWrapper } from '@/tests/accountWrapper';
import { mockEndpoint } from '@/tests/mockServer';

import { useOutboxFlush } from './useOutboxFlush';
import { useStoredQuery } from './useStoredQuery';

test('a first fetch that started before a sync is repeated after it', async () => {
  mockEndpoint('post', '/sync', { results: [] });
  const fetchData = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('after sync');
  const query = { queryKey: ['mastery'], fetchData, meta: { refetchAfterSync: true } };
  const { wrapper, scope } = await createAccountWrapper();
  const { result } = renderHook(
    () => {
      useOutboxFlush();
      return useStoredQuery(query);
    },
    { wrapper },
  );
  await waitFor(() => expect(fetchData).toHaveBeenCalled());

  await act(() => scope.outbox.enqueueAction({ kind: 'account.update', locale: 'en' }));

  await waitFor(() => expect(result.current.data).toBe('after sync'));
});
