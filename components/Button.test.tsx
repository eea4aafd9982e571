import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/tests/renderScreen';

import { Button } from './Button';

test.each([
  [{}, 1],
  [{ isLoading: true }, 0],
  [{ isDisabled: true }, 0],
])('a button with %j handles %d presses', async (props, expectedCount) => {
  const onPress = jest.fn();
  await renderScreen(<Button label="Solve" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Solve' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
