import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/tests/renderScreen';

import { RichText } from './RichText';

test('inline maths is native text in the sentence', async () => {
  await renderScreen(<RichText text="Add **both** $x^{2}$ terms." />);

  expect(screen.getByText('Add both x² terms.')).toBeOnTheScreen();
  expect(screen.queryByRole('math')).toBeNull();
});

test.each([
  ['Solve\n$$x = 1$$', 'x = 1'],
  ['So $e^{x^2}$ grows.', 'e^(x²)'],
])('%j has a display formula', async (text, expectedName) => {
  await renderScreen(<RichText text={text} />);

  expect(screen.getByRole('math', { name: expectedName })).toBeOnTheScreen();
});

test.each(['[tap](https://stepwell.test)', '![x](https://stepwell.test/a.png)', '<b>x</b>'])(
  '%s stays plain text',
  async (text) => {
    await renderScreen(<RichText text={text} />);

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('a numbered list keeps its first number', async () => {
  await renderScreen(<RichText text={'6. Expand\n7. Factorise'} />);

  expect(screen.getByText('6.')).toBeOnTheScreen();
});
