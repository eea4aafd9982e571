import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderScreen } from '@/tests/renderScreen';

import { TextCheckScreen } from './TextCheckScreen';

async function renderTextCheck(ocrConfidence: number) {
  const reading = { ocrText: '2x+3=7', ocrConfidence, lowConfidenceSpans: [] };
  const onRecrop = jest.fn();
  await renderScreen(
    <TextCheckScreen
      scan={{ ...reading, id: 'scan-id', questions: [reading] }}
      image={{ uri: 'file:///crop.jpg', width: 800, height: 200 }}
      reading={reading}
      onBack={onRecrop}
      onRecrop={onRecrop}
      onSubmitted={jest.fn()}
    />,
  );
  return { onRecrop, textBox: await screen.findByLabelText('Recognised text') };
}

test('a confident reading can be solved at once', async () => {
  await renderTextCheck(0.7);

  expect(screen.queryByText('This was hard to read')).toBeNull();
  expect(screen.getByRole('button', { name: 'Solve' })).toBeEnabled();
});

test('a low-confidence reading can be solved only after its text box is in view', async () => {
  const { textBox } = await renderTextCheck(0.69);
  const scrollView = screen.UNSAFE_getAllByType(ScrollView)[0]!;
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 400 } } });
  fireEvent(textBox, 'layout', { nativeEvent: { layout: { y: 450 } } });
  expect(screen.getByText('This was hard to read')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Solve' })).toBeDisabled();

  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 200 } } });

  expect(screen.getByRole('button', { name: 'Solve' })).toBeEnabled();
});

test('Recrop asks before it discards edits', async () => {
  const { textBox, onRecrop } = await renderTextCheck(0.9);
  fireEvent.changeText(textBox, '2x+5=7');

  fireEvent.press(screen.getByRole('button', { name: 'Recrop' }));

  expect(await screen.findByText('Discard your edits?')).toBeOnTheScreen();
  expect(onRecrop).not.toHaveBeenCalled();
});
