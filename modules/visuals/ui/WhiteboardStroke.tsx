import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { EASE_OUT } from '@/lib/theme/motion';
import { useTheme } from '@/lib/theme/useTheme';

import { LabelText } from './LabelText';
import { buildPathProps } from './pathProps';
import type { Shape } from '../logic/drawing';
import type { Label } from '../logic/labels';
import type { Stroke } from '../logic/whiteboardLayout';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function TracedShape({ shape, progress }: { shape: Shape; progress: SharedValue<number> }) {
  const { colors } = useTheme();
  const { length } = shape;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    // A round cap would show as a dot before the stroke starts.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
    fillOpacity: progress.get(),
  }));
  return (
    <AnimatedPath
      {...buildPathProps(shape, colors)}
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  );
}

/** Reveals the label from left to right, behind a pen tip. */
function WrittenLabel({ label, progress }: { label: Label; progress: SharedValue<number> }) {
  const { left, top, width, height } = label.box;
  const revealStyle = useAnimatedStyle(() => ({
    width: width * progress.get(),
    overflow: progress.get() < 1 ? 'hidden' : 'visible',
  }));
  const penStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 && progress.get() < 1 ? 1 : 0,
    transform: [{ translateX: width * progress.get() }],
  }));

  return (
    <View className="absolute" style={{ left, top, width, height }}>
      <Animated.View style={revealStyle}>
        <LabelText label={label} />
      </Animated.View>
      <Animated.View style={penStyle}>
        <View className="-ml-2.5 -mt-3 h-5 w-5 items-center justify-center rounded-full bg-accent/25">
          <View className="h-2.5 w-2.5 rounded-full bg-primary" />
        </View>
      </Animated.View>
    </View>
  );
}

interface WhiteboardStrokeProps {
  stroke: Stroke;
  delayMs: number;
  durationMs: number;
}

export function WhiteboardStroke({ stroke, delayMs, durationMs }: WhiteboardStrokeProps) {
  const progress = useSharedValue(0);
  const { left, top, width, height } = stroke.bounds;

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs, easing: EASE_OUT })));
  }, [delayMs, durationMs, progress]);

  return (
    <>
      {stroke.shapes.length > 0 && (
        <View className="absolute" style={{ left, top }}>
          <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
            {stroke.shapes.map((shape, index) => (
              <TracedShape key={index} shape={shape} progress={progress} />
            ))}
          </Svg>
        </View>
      )}
      {stroke.labels.map((label, index) => (
        <WrittenLabel key={index} label={label} progress={progress} />
      ))}
    </>
  );
}
