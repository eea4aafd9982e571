import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUsage } from '@/tests/factories/usage';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { TypeScreen } from './TypeScreen';

async function submitText(text: string, usedScanCount = 0) {
  mockEndpoint('get', '/usage', buildUsage({ scans: usedScanCount }));
  const requests = mockEndpoint('post', '/solutions', null, 503);
  const { scope } = await renderScreen(<TypeScreen />);
  await screen.findByText(/\d left/);
  fireEvent.changeText(await screen.findByLabelText('Your question'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Solve' }));
  return { requests, scope };
}

test.each([
  [' 7×8  ', /at least 5 characters/],
  ['x'.repeat(2001), /over 2,000 characters/],
])('text outside the length limits is kept, with a message (%#)', async (text, expectedMessage) => {
  await submitText(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question').props.value).toBe(text);
});

test('with no scan left, Solve shows the quota and sends nothing', async () => {
  const { requests } = await submitText('2x+5=7', 3);

  expect(await screen.findByText('That’s all 3 scans for today')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('Solve sends the cleaned text and clears the draft', async () => {
  const { requests, scope } = await submitText(' 2x+5\u200b=7\r\n');

  await waitFor(() => expect(requests).toHaveLength(1));

  expect(await requests[0]!.json()).toMatchObject({ finalText: '2x+5=7', subject: 'math' });
  expect(await scope.storage.listKeys('drafts/')).toEqual([]);
});
