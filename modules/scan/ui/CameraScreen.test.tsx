import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';

import { renderScreen } from '@/tests/renderScreen';

import { CameraScreen } from './CameraScreen';
import { PhotoStage } from './PhotoStage';
import { loadPhoto } from '../data/photos';
import type { Size } from '../logic/crop';

jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///photo.jpg' });
    render = () => null;
  },
}));
jest.mock('../data/photos', () => ({ loadPhoto: jest.fn() }));

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 300, height: 400 } } };

async function captureCropRect(photoSize: Size) {
  jest
    .mocked(loadPhoto)
    .mockResolvedValue({ ...photoSize, uri: 'file:///photo.jpg', mayBeTransparent: false });
  const onCapture = jest.fn();
  await renderScreen(
    <CameraScreen
      isPermitted
      title="Scan"
      cameraHint="Aim"
      onCapture={onCapture}
      onClose={jest.fn()}
      onMountError={jest.fn()}
      onOpenGallery={jest.fn()}
      onType={jest.fn()}
    />,
  );
  fireEvent(
    screen.UNSAFE_getByType(PhotoStage).find(({ props }) => 'onLayout' in props),
    'layout',
    LAYOUT_EVENT,
  );
  fireEvent(screen.UNSAFE_getByType(CameraView), 'layout', LAYOUT_EVENT);
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');

  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  await waitFor(() => expect(onCapture).toHaveBeenCalled());
  return onCapture.mock.lastCall[0].crop.rect;
}

test('the crop starts at the viewfinder frame', async () => {
  const rect = await captureCropRect({ width: 3000, height: 4000 });

  expect(rect).toMatchObject({ w: expect.closeTo(0.86), h: expect.closeTo(0.26) });
});

test('only Android turns the frame with a landscape photo', async () => {
  const rect = await captureCropRect({ width: 4000, height: 3000 });

  expect(rect.h).toBeCloseTo(Platform.OS === 'android' ? 0.86 : 0.26);
});
