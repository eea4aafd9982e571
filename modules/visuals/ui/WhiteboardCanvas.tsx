import { max } from 'd3-array';
import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { Card } from '@/components/Card';
import { DURATIONS_MS } from '@/lib/theme/motion';
import { useTheme } from '@/lib/theme/useTheme';

import { WhiteboardStroke } from './WhiteboardStroke';
import type { WhiteboardSpec } from '../logic/parseVisual';
import { MAX_DRAWING_DURATION_MS, type Playback } from '../logic/playback';
import { layOutWhiteboard } from '../logic/whiteboardLayout';

const DOT_SPACING = 20;
const INITIAL_SIZE = { width: 286, height: 240 };

function DotGrid() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id="dots" width={DOT_SPACING} height={DOT_SPACING} patternUnits="userSpaceOnUse">
          <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1} fill={colors.border} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#dots)" />
    </Svg>
  );
}

export function WhiteboardCanvas({ spec, playback }: { spec: WhiteboardSpec; playback: Playback }) {
  const { frameIndex, speed, replayCount } = playback;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [{ width, height }, setSize] = useState(INITIAL_SIZE);
  const { bounds, strokes } = useMemo(
    () => layOutWhiteboard(spec, width, height),
    [spec, width, height],
  );

  const newStrokes = strokes.filter((stroke) => stroke.frameIndex === frameIndex);
  const durationMs =
    Math.min(DURATIONS_MS.stroke, MAX_DRAWING_DURATION_MS / newStrokes.length) / speed;
  const newestTop = max(newStrokes, (stroke) => stroke.bounds.top);

  useEffect(() => {
    if (newestTop === undefined || bounds.height <= height) return;
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, newestTop - height / 2),
      animated: !isMotionReduced,
    });
  }, [bounds.height, height, isMotionReduced, newestTop]);

  return (
    <Card
      accessible
      role="img"
      aria-label={spec.alt}
      className="flex-1 overflow-hidden rounded-hero p-0"
    >
      <DotGrid />
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        contentContainerClassName="grow items-center justify-center"
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width > 0) setSize(layout);
        }}
      >
        <View key={replayCount} style={{ width: bounds.width, height: bounds.height }}>
          {strokes.map((stroke, index) => {
            if (stroke.frameIndex > frameIndex) return null;
            const order = newStrokes.indexOf(stroke);
            return (
              <WhiteboardStroke
                key={index}
                stroke={stroke}
                delayMs={Math.max(0, order) * durationMs}
                durationMs={order < 0 ? 0 : durationMs}
              />
            );
          })}
        </View>
      </ScrollView>
    </Card>
  );
}
