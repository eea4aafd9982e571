import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderScreen } from '@/tests/renderScreen';

import { BottomSheet } from './BottomSheet';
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

test('a toast is drawn inside an open modal, which would otherwise cover it', async () => {
  await renderScreen(<BottomSheet isVisible onClose={jest.fn()} />);

  await act(async () => showToast({ message: 'Report sent' }));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Report sent')).toBeOnTheScreen();
});
