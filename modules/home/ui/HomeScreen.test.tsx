import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildHome } from '@/tests/factories/study';
import { buildUsage } from '@/tests/factories/usage';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { HomeScreen } from './HomeScreen';

test('one request supplies the counters, due cards, plan and quests', async () => {
  mockEndpoint('get', '/home', buildHome({ usage: buildUsage({ scans: 1 }), dueCardCount: 4 }));

  await renderScreen(<HomeScreen />);

  for (const text of ['2 scans left', '4 due', 'Plan your week', '0 of 3 done']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('activities still open when Home fails to load', async () => {
  mockEndpoint('get', '/home', { code: 'internal_error', message: '' }, 500);
  const { getPathname } = await renderScreen(<HomeScreen />);
  await screen.findByRole('button', { name: 'Retry' });

  fireEvent.press(screen.getByRole('button', { name: 'Type' }));

  await waitFor(() => expect(getPathname()).toBe('/type'));
});

test.each(['Scan a question', 'Type'])('"%s" is blocked once the scans are spent', async (name) => {
  mockEndpoint('get', '/usage', buildUsage({ scans: 3 }));
  await renderScreen(<HomeScreen />);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(await screen.findByText('That’s all 3 scans for today')).toBeOnTheScreen();
});
