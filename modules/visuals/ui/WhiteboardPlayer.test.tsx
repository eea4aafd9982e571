import { act, fireEvent, screen } from '@testing-library/react-native';

import { zWhiteboardSpec } from '@/lib/api/generated/zod.gen';
import { renderScreen } from '@/tests/renderScreen';

import { WhiteboardButton } from './WhiteboardButton';

const spec = zWhiteboardSpec.parse({
  alt: 'Solving 2x = 6',
  frames: ['Start', 'Divide', 'Finish'].map((title) => ({ title, caption: '' })),
  blocks: ['2x = 6', 'x = 6 ÷ 2', 'x = 3'].map((text, frame) => ({
    frame,
    spans: [{ text }],
    arrow: frame > 0,
  })),
});

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function advanceTime(durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

async function openPlayer({ isMotionReduced = false } = {}) {
  jest
    .spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion')
    .mockReturnValue(isMotionReduced);
  await renderScreen(<WhiteboardButton spec={spec} subtitle="Step 1" />);
  pressButton('Whiteboard');
}

test('the board plays by itself, one frame at a time', async () => {
  await openPlayer();

  await advanceTime(4_500);

  expect(screen.getByText('x = 6 ÷ 2')).toBeOnTheScreen();
  expect(screen.queryByText('x = 3')).toBeNull();
});

test('reduced motion disables autoplay', async () => {
  await openPlayer({ isMotionReduced: true });

  await advanceTime(4_500);

  expect(screen.getByText('Frame 1 of 3')).toBeOnTheScreen();
});

test('Pause holds the frame', async () => {
  await openPlayer();

  pressButton('Pause');
  await advanceTime(4_500);

  expect(screen.getByText('Frame 1 of 3')).toBeOnTheScreen();
});

test('a higher speed shortens the frame', async () => {
  await openPlayer();

  pressButton('Speed 1×');
  await advanceTime(3_000);

  expect(screen.getByText('Frame 2 of 3')).toBeOnTheScreen();
});

test.each([
  ['Previous frame', 'Divide'],
  ['Replay', 'Start'],
  ['Play', 'Start'],
])('"%s" on the last frame returns to "%s"', async (name, expectedTitle) => {
  await openPlayer();
  pressButton('Next frame');
  pressButton('Next frame');

  pressButton(name);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('x = 3')).toBeNull();
});
