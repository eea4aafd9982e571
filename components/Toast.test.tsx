import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/tests/renderScreen';

import { showToast } from './Toast';

test('a toast disappears after four seconds', async () => {
  await renderScreen(<></>);
  await act(async () => showToast({ message: 'Saved' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(4_000));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('pressing the action runs it and hides the toast', async () => {
  const onPress = jest.fn();
  await renderScreen(<></>);
  await act(async () => showToast({ message: 'Deleted', action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});
