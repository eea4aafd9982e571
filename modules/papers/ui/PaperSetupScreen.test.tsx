import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPaper } from '@/tests/factories/papers';
import { buildTopic } from '@/tests/factories/practice';
import { buildUsage } from '@/tests/factories/usage';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { PaperSetupScreen } from './PaperSetupScreen';

function renderSetup({ topicIds = 'fractions', itemCount = 40, usedCount = 0 } = {}) {
  mockEndpoint('get', '/practice/topics', { topics: [buildTopic({ itemCount })] });
  mockEndpoint('get', '/usage', buildUsage({ papers: usedCount }));
  return renderScreen(<PaperSetupScreen params={{ topicIds }} />);
}

async function pressStart() {
  fireEvent.press(await screen.findByRole('button', { name: 'Start paper' }));
}

test('starting without a topic asks for one', async () => {
  await renderSetup({ topicIds: '' });

  await pressStart();

  expect(await screen.findByText('Choose at least one topic.')).toBeOnTheScreen();
});

test('too few items disable the start', async () => {
  await renderSetup({ itemCount: 19 });

  expect(await screen.findByText(/don’t have enough verified questions/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start paper' })).toBeDisabled();
});

test('a spent quota blocks the start without a request', async () => {
  const requests = mockEndpoint('post', '/papers', buildPaper(), 201);
  await renderSetup({ usedCount: 1 });

  await pressStart();

  expect(await screen.findByText('That’s your paper for today')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a retry reuses the ID of a start that the server has not seen', async () => {
  const paper = buildPaper();
  const failedRequests = mockEndpoint('post', '/papers', {}, 503);
  mockEndpoint('post', '/papers/:paperId/recovery', { code: 'not_found', message: '' }, 404);
  const { getPathname } = await renderSetup();
  await pressStart();
  await screen.findByText('The paper didn’t start');
  const requests = mockEndpoint('post', '/papers', paper, 201);

  await pressStart();

  await waitFor(() => expect(getPathname()).toBe(`/papers/${paper.id}`));
  expect(await requests[0]!.json()).toEqual(await failedRequests[0]!.json());
});
