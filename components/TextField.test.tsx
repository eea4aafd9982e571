import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/tests/renderScreen';

import { TextField } from './TextField';

test('the counter counts code points', async () => {
  await renderScreen(<TextField label="Question" value="𝑥=1" characterLimit={2000} />);

  expect(screen.getByText('3 / 2,000')).toBeOnTheScreen();
});

test('an error is announced as an alert', async () => {
  await renderScreen(<TextField label="E-mail" error="Enter a full e-mail address." />);

  expect(screen.getByRole('alert', { name: 'Enter a full e-mail address.' })).toBeOnTheScreen();
});
