import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/tests/renderScreen';

import { ScanScreen } from './ScanScreen';

jest.mock('expo-camera', () => ({ useCameraPermissions: () => [{ granted: false }] }));

test('with camera permission denied, Open Settings opens the system settings', async () => {
  const openSystemSettings = jest.fn();
  await renderScreen(<ScanScreen />, { openSystemSettings });

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('with camera permission denied, the question can be typed', async () => {
  const { getPathname } = await renderScreen(<ScanScreen />);

  fireEvent.press(await screen.findByText('Type it instead'));

  expect(getPathname()).toBe('/type');
});

test('offline, Scan offers what still works', async () => {
  onlineManager.setOnline(false);
  const { getPathname } = await renderScreen(<ScanScreen />);
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Review cards'));

  expect(getPathname()).toBe('/review');
});
