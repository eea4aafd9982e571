import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { MathKeyRow } from './MathKeyRow';
import { TextField } from './TextField';
import { useMathInput } from './useMathInput';

function MathField() {
  const [text, setText] = useState('x+9');
  const { inputProps, insertKey } = useMathInput(text, setText);
  return (
    <>
      <TextField label="Question" {...inputProps} />
      <MathKeyRow onKeyPress={insertKey} />
    </>
  );
}

test.each([
  ['inserts at the cursor', { start: 1, end: 1 }, ['Squared'], 'x^2+9'],
  ['replaces the selection', { start: 2, end: 3 }, ['Pi'], 'x+π'],
  ['wraps a backwards selection', { start: 3, end: 0 }, ['Brackets', 'Squared'], '(x+9)^2'],
  ['leaves the cursor inside brackets', { start: 3, end: 3 }, ['Square root', 'Pi'], 'x+9√(π)'],
])('a key %s', (_behavior, selection, keyNames, expectedText) => {
  render(<MathField />);
  fireEvent(screen.getByLabelText('Question'), 'selectionChange', { nativeEvent: { selection } });

  for (const name of keyNames) fireEvent.press(screen.getByRole('button', { name }));

  expect(screen.getByLabelText('Question')).toHaveDisplayValue(expectedText);
});

test('two minus signs that iOS merges into a dash stay two minus signs', () => {
  render(<MathField />);
  fireEvent.changeText(screen.getByLabelText('Question'), '5-');

  fireEvent.changeText(screen.getByLabelText('Question'), '5—');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('5--');
});
