import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { renderScreen } from '@/tests/renderScreen';

import { QueryFallback } from './QueryFallback';

const pendingQuery = { error: null, isFetching: false, isPaused: false, refetch: jest.fn() };

test('a pending query shows a skeleton', async () => {
  await renderScreen(<QueryFallback query={pendingQuery} />);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  ['paused', { isPaused: true }],
  ['unreachable', { error: new ApiError({ code: 'offline', message: 'Network request failed' }) }],
])('a query that is %s shows the offline state', async (_state, overrides) => {
  await renderScreen(<QueryFallback query={{ ...pendingQuery, ...overrides }} />);

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

test('Retry refetches a failed query', async () => {
  const refetch = jest.fn();
  await renderScreen(<QueryFallback query={{ ...pendingQuery, error: new Error(), refetch }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});
