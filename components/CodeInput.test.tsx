import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from './CodeInput';

test.each(['482 713', '４８２７１３', '4827139'])('the input %j gives the code 482713', (text) => {
  const onChangeText = jest.fn();
  render(<CodeInput label="Code" value="" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Code'), text);

  expect(onChangeText).toHaveBeenCalledWith('482713');
});
