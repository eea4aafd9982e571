import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTopic } from '@/tests/factories/practice';
import { buildUsage } from '@/tests/factories/usage';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { SourceSheet } from './SourceSheet';

async function renderSheet(topic = buildTopic()) {
  mockEndpoint('get', '/usage', buildUsage());
  const view = await renderScreen(<SourceSheet topic={topic} onClose={jest.fn()} />);
  await screen.findByText('3 left');
  return view;
}

test.each([
  [0, 'Every answer was recalculated by an automatic check.'],
  [1, 'Some answers were checked automatically, the rest by a reviewer.'],
  [40, 'Questions and answers checked by a reviewer.'],
])('with %i of 40 items reviewed, the bank says %j', async (reviewedItemCount, expectedText) => {
  await renderSheet(buildTopic({ itemCount: 40, reviewedItemCount }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed AI set is requested again with the same ID', async () => {
  const requests = mockEndpoint('post', '/practice/ai-sets', {}, 504);
  await renderSheet();
  fireEvent.press(screen.getByText('AI-generated'));
  fireEvent.press(screen.getByRole('button', { name: 'Start 5 questions' }));
  await screen.findByText('We couldn’t get your questions');

  fireEvent.press(screen.getByRole('button', { name: 'Start 5 questions' }));

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(await requests[1]?.json()).toEqual(await requests[0]?.json());
});

test('starting an AI set offline opens the offline screen', async () => {
  const { getPathname } = await renderSheet();
  await act(async () => onlineManager.setOnline(false));
  fireEvent.press(screen.getByText('AI-generated'));

  fireEvent.press(screen.getByRole('button', { name: 'Start 5 questions' }));

  expect(getPathname()).toBe('/ai-offline');
});
