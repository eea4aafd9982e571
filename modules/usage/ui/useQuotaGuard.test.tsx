import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';

import { Button } from '@/components/Button';
import { buildUsage } from '@/tests/factories/usage';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { QuotaBadge } from './QuotaBadge';
import { useQuotaGuard } from './useQuotaGuard';

function GuardedButton({ onScan }: { onScan: () => void }) {
  const { guardAction, quotaSheet } = useQuotaGuard('scans');
  return (
    <>
      <Button label="Scan" onPress={() => guardAction(onScan)} />
      {quotaSheet}
    </>
  );
}

async function renderAndPressScan() {
  const onScan = jest.fn();
  const { getPathname } = await renderScreen(<GuardedButton onScan={onScan} />);
  fireEvent.press(screen.getByRole('button', { name: 'Scan' }));
  return { onScan, getPathname };
}

test('the action runs while a scan is left', async () => {
  mockEndpoint('get', '/usage', buildUsage({ scans: 2 }));

  const { onScan } = await renderAndPressScan();

  await waitFor(() => expect(onScan).toHaveBeenCalledTimes(1));
});

test('the action runs when usage cannot be loaded', async () => {
  const { onScan } = await renderAndPressScan();

  await waitFor(() => expect(onScan).toHaveBeenCalledTimes(1));
});

test('a spent quota blocks the action and leads to Plans', async () => {
  mockEndpoint('get', '/usage', buildUsage({ scans: 3 }));
  const { onScan, getPathname } = await renderAndPressScan();

  fireEvent.press(await screen.findByRole('button', { name: 'See plans' }));

  expect(getPathname()).toBe('/plans');
  expect(onScan).not.toHaveBeenCalled();
});

test('a Plus student sees the reset time and no link to Plans', async () => {
  mockEndpoint('get', '/usage', buildUsage({ tier: 'plus', scans: 100 }));

  await renderAndPressScan();

  expect(await screen.findByText('Resets at 00:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
});

test('usage is fetched again at resetAt', async () => {
  mockEndpoint(
    'get',
    '/usage',
    buildUsage({ scans: 3, resetAt: addMinutes(new Date(), 5).toISOString() }),
  );
  await renderScreen(<QuotaBadge quota="scans" />);
  await screen.findByText('0 left');
  mockEndpoint(
    'get',
    '/usage',
    buildUsage({ scans: 1, resetAt: addMinutes(new Date(), 600).toISOString() }),
  );

  await act(() => jest.advanceTimersByTimeAsync(303_000));

  expect(await screen.findByText('2 left')).toBeOnTheScreen();
});
