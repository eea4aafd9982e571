import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { createAccountWrapper } from '@/tests/accountWrapper';

import { CrashScreen } from './CrashScreen';

test('a render error is reported, and Try again renders the screen again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Render failed');
  let isFailing = true;
  function UnstableScreen() {
    if (isFailing) throw error;
    return <Text>Recovered</Text>;
  }
  const { wrapper, services } = await createAccountWrapper();
  renderRouter({ index: { default: UnstableScreen, ErrorBoundary: CrashScreen } }, { wrapper });
  expect(services.reportError).toHaveBeenCalledWith(error);

  isFailing = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
