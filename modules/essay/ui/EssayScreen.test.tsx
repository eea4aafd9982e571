import { fireEvent, screen } from '@testing-library/react-native';

import { buildUsage } from '@/tests/factories/usage';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { EssayScreen } from './EssayScreen';

async function requestPlan(draft: string, usedCount = 0) {
  mockEndpoint('get', '/usage', buildUsage({ tutorMessages: usedCount }));
  const requests = mockEndpoint('post', '/essays', null, 503);
  await renderScreen(<EssayScreen />);
  fireEvent.changeText(await screen.findByLabelText('Essay prompt'), 'Should cities ban cars?');
  fireEvent.changeText(screen.getByLabelText('Your draft'), draft);
  await screen.findByText(/\d left/);
  fireEvent.press(screen.getByRole('button', { name: 'Get a plan' }));
  return requests;
}

test('a draft over 8,000 characters is kept whole, with a message', async () => {
  await requestPlan('x'.repeat(8001));

  expect(await screen.findByText(/over 8,000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your draft').props.value).toHaveLength(8001);
});

test('with no message left, the quota is shown and nothing is sent', async () => {
  const requests = await requestPlan('', 5);

  expect(await screen.findByText('You’ve used today’s 5 messages')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
