export const MAX_DRAWING_DURATION_MS = 2_400;
/** The time to draw a frame and then read its caption, at normal speed. */
export const FRAME_DURATION_MS = 4_500;

const NEXT_SPEEDS = { 1: 1.5, 1.5: 2, 2: 0.5, 0.5: 1 } as const;

export interface Playback {
  frameCount: number;
  frameIndex: number;
  isPlaying: boolean;
  speed: keyof typeof NEXT_SPEEDS;
  /** Changes whenever the board must be cleared and drawn again. */
  replayCount: number;
}

export type PlaybackAction =
  'toggle' | 'next' | 'previous' | 'replay' | 'changeSpeed' | 'finishFrame';

export function startPlayback(frameCount: number, isPlaying: boolean): Playback {
  return { frameCount, frameIndex: 0, isPlaying, speed: 1, replayCount: 0 };
}

export function reducePlayback(playback: Playback, action: PlaybackAction): Playback {
  const { frameCount, frameIndex, isPlaying } = playback;
  const isLastFrame = frameIndex === frameCount - 1;
  const nextFrameIndex = isLastFrame ? frameIndex : frameIndex + 1;

  switch (action) {
    case 'toggle':
      return !isPlaying && isLastFrame
        ? reducePlayback(playback, 'replay')
        : { ...playback, isPlaying: !isPlaying };
    case 'next':
      return { ...playback, frameIndex: nextFrameIndex, isPlaying: false };
    case 'previous':
      return { ...playback, frameIndex: Math.max(0, frameIndex - 1), isPlaying: false };
    case 'replay':
      return { ...playback, frameIndex: 0, isPlaying: true, replayCount: playback.replayCount + 1 };
    case 'changeSpeed':
      return { ...playback, speed: NEXT_SPEEDS[playback.speed] };
    case 'finishFrame':
      return { ...playback, frameIndex: nextFrameIndex, isPlaying: !isLastFrame };
  }
}
