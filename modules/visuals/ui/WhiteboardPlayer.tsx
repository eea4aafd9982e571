import { useEffect, useReducer, type Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { PressableScale } from '@/components/PressableScale';
import { Screen } from '@/components/Screen';
import { SegmentedProgress } from '@/components/SegmentedProgress';
import { Text } from '@/components/Text';
import { InlineRichText } from '@/components/math/InlineRichText';
import { useLiveAnnouncement } from '@/components/useLiveAnnouncement';
import { convertToPlainText } from '@/lib/math/richText';

import { WhiteboardCanvas } from './WhiteboardCanvas';
import type { WhiteboardSpec } from '../logic/parseVisual';
import {
  FRAME_DURATION_MS,
  reducePlayback,
  startPlayback,
  type Playback,
  type PlaybackAction,
} from '../logic/playback';

function PlaybackControls({
  playback,
  dispatch,
}: {
  playback: Playback;
  dispatch: Dispatch<PlaybackAction>;
}) {
  const { t } = useTranslation();
  const { frameIndex, frameCount, isPlaying, speed } = playback;
  return (
    <View className="flex-row items-center justify-between pt-2">
      <IconButton
        icon="refresh"
        label={t('visuals.whiteboard.replay')}
        onPress={() => dispatch('replay')}
      />
      <IconButton
        icon="play-skip-back"
        variant="plain"
        size={48}
        label={t('visuals.whiteboard.previous')}
        isDisabled={frameIndex === 0}
        onPress={() => dispatch('previous')}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        variant="primary"
        size={66}
        label={t(isPlaying ? 'visuals.whiteboard.pause' : 'visuals.whiteboard.play')}
        onPress={() => dispatch('toggle')}
      />
      <IconButton
        icon="play-skip-forward"
        variant="plain"
        size={48}
        label={t('visuals.whiteboard.next')}
        isDisabled={frameIndex === frameCount - 1}
        onPress={() => dispatch('next')}
      />
      <PressableScale
        aria-label={t('visuals.whiteboard.speed', { speed })}
        hitSlop={2}
        onPress={() => dispatch('changeSpeed')}
        className="h-10 w-10 items-center justify-center rounded-full border border-border bg-surface"
      >
        <Text variant="footnote" weight="bold" allowFontScaling={false}>{`${speed}×`}</Text>
      </PressableScale>
    </View>
  );
}

interface WhiteboardPlayerProps {
  spec: WhiteboardSpec;
  subtitle: string;
  onClose: () => void;
}

export function WhiteboardPlayer({ spec, subtitle, onClose }: WhiteboardPlayerProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [playback, dispatch] = useReducer(
    reducePlayback,
    startPlayback(spec.frames.length, !isMotionReduced),
  );
  const { frameIndex, frameCount, isPlaying, speed, replayCount } = playback;
  const frame = spec.frames[frameIndex];
  const frameLabel = t('visuals.whiteboard.frame', { number: frameIndex + 1, total: frameCount });
  useLiveAnnouncement(frame && convertToPlainText(`${frame.title}\n${frame.caption}`));

  useEffect(() => {
    if (!isPlaying) return;
    const timeoutId = setTimeout(() => dispatch('finishFrame'), FRAME_DURATION_MS / speed);
    return () => clearTimeout(timeoutId);
  }, [frameIndex, isPlaying, replayCount, speed]);

  return (
    <Screen
      isScrollable={false}
      contentClassName="gap-4 px-4 pt-1"
      header={
        <Header
          navigation="close"
          onNavigate={onClose}
          title={t('visuals.whiteboard.title')}
          subtitle={subtitle}
        />
      }
      footer={
        <Footer className="px-5">
          <SegmentedProgress
            segmentCount={frameCount}
            filledCount={frameIndex + 1}
            label={frameLabel}
            className="h-1.5"
          />
          <PlaybackControls playback={playback} dispatch={dispatch} />
        </Footer>
      }
    >
      <WhiteboardCanvas spec={spec} playback={playback} />
      {/* A fixed height keeps the board from resizing with each caption. */}
      <ScrollView
        key={frameIndex}
        aria-live="polite"
        alwaysBounceVertical={false}
        className="h-[22%] min-h-[116px] shrink-0 grow-0"
        contentContainerClassName="gap-1 px-1"
      >
        <Text variant="overline" color="primary">
          {frameLabel}
        </Text>
        <InlineRichText text={frame?.title ?? ''} variant="title2" />
        <InlineRichText text={frame?.caption ?? ''} color="textSecondary" />
      </ScrollView>
    </Screen>
  );
}
