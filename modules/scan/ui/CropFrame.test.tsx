import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/tests/renderScreen';

import { CropFrame } from './CropFrame';
import { WHOLE_PHOTO } from '../logic/crop';

test('a screen reader action moves a corner by 5%', async () => {
  const onChange = jest.fn();
  await renderScreen(
    <CropFrame
      size={{ width: 300, height: 400 }}
      rect={WHOLE_PHOTO}
      isDisabled={false}
      onChange={onChange}
    />,
  );

  fireEvent(await screen.findByLabelText('Top left corner'), 'accessibilityAction', {
    nativeEvent: { actionName: 'down' },
  });

  expect(onChange).toHaveBeenCalledWith({ x: 0, y: expect.closeTo(0.05), w: 1, h: 0.95 });
});
