import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CropRect } from '@/lib/api/generated';
import { DURATIONS_MS } from '@/lib/theme/motion';

import { moveCorner, moveRect, type Corner, type Size } from '../logic/crop';

/** The frame is this much wider and taller than its photo, so that handles stay inside it. */
export const HANDLE_SIZE = 44;

const ACTION_STEP = 0.05;
const CORNERS = [
  { name: 'topLeft', isRight: false, isBottom: false },
  { name: 'topRight', isRight: true, isBottom: false },
  { name: 'bottomLeft', isRight: false, isBottom: true },
  { name: 'bottomRight', isRight: true, isBottom: true },
] as const;
const MOVE_ACTIONS = [
  { name: 'left', deltaX: -ACTION_STEP, deltaY: 0 },
  { name: 'right', deltaX: ACTION_STEP, deltaY: 0 },
  { name: 'up', deltaX: 0, deltaY: -ACTION_STEP },
  { name: 'down', deltaX: 0, deltaY: ACTION_STEP },
] as const;

interface CropFrameProps {
  /** The displayed size of the photo. */
  size: Size;
  rect: CropRect;
  isDisabled: boolean;
  onChange: (rect: CropRect) => void;
}

interface DragProps extends CropFrameProps {
  /** Follows a drag on the UI thread. `onChange` reports it when the drag ends. */
  liveRect: SharedValue<CropRect>;
}

/** Drags `corner`, or the whole frame when there is none. */
function useDragGesture({ size, liveRect, isDisabled, onChange }: DragProps, corner?: Corner) {
  const dragStart = useSharedValue<{ rect: CropRect; x: number; y: number } | null>(null);
  const gesture = Gesture.Pan()
    .enabled(!isDisabled)
    .minDistance(0)
    .onBegin((event) =>
      dragStart.set({ rect: liveRect.get(), x: event.absoluteX, y: event.absoluteY }),
    )
    .onUpdate((event) => {
      const start = dragStart.get();
      if (start === null) return;
      const deltaX = (event.absoluteX - start.x) / size.width;
      const deltaY = (event.absoluteY - start.y) / size.height;
      liveRect.set(
        corner
          ? moveCorner(start.rect, corner, deltaX, deltaY)
          : moveRect(start.rect, deltaX, deltaY),
      );
    })
    .onFinalize(() => {
      dragStart.set(null);
      scheduleOnRN(onChange, liveRect.get());
    });
  return { gesture, dragStart };
}

function CornerHandle({ corner, ...dragProps }: DragProps & { corner: (typeof CORNERS)[number] }) {
  const { t } = useTranslation();
  const { size, rect, liveRect, isDisabled, onChange } = dragProps;
  const { gesture, dragStart } = useDragGesture(dragProps, corner);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = liveRect.get();
    return {
      left: (corner.isRight ? x + w : x) * size.width,
      top: (corner.isBottom ? y + h : y) * size.height,
    };
  });
  const haloStyle = useAnimatedStyle(() => ({
    opacity: withTiming(dragStart.get() ? 1 : 0, { duration: DURATIONS_MS.press }),
  }));

  function applyMoveAction(actionName: string) {
    const action = MOVE_ACTIONS.find(({ name }) => name === actionName);
    if (action && !isDisabled) onChange(moveCorner(rect, corner, action.deltaX, action.deltaY));
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={t(`scan.crop.corners.${corner.name}`)}
        aria-valuetext={t('scan.crop.position', {
          x: Math.round((rect.x + (corner.isRight ? rect.w : 0)) * 100),
          y: Math.round((rect.y + (corner.isBottom ? rect.h : 0)) * 100),
        })}
        accessibilityActions={MOVE_ACTIONS.map(({ name }) => ({
          name,
          label: t(`scan.crop.moves.${name}`),
        }))}
        onAccessibilityAction={(event) => applyMoveAction(event.nativeEvent.actionName)}
        style={[styles.handle, positionStyle]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, haloStyle]}>
          <View className="flex-1 rounded-full bg-primary/40" />
        </Animated.View>
        <View className="h-[22px] w-[22px] rounded-full border-[3px] border-accent bg-white" />
      </Animated.View>
    </GestureDetector>
  );
}

/** Four panels that extend from the edges of their parent past the edges of the photo. */
function OuterScrim({ size: { width, height } }: { size: Size }) {
  const panelStyles = [
    { bottom: '100%', left: -width, right: -width, height },
    { top: '100%', left: -width, right: -width, height },
    { right: '100%', top: 0, bottom: 0, width },
    { left: '100%', top: 0, bottom: 0, width },
  ] as const;
  return panelStyles.map((style, index) => (
    <View
      key={index}
      className="absolute bg-scrim/[0.56]"
      style={[style, { pointerEvents: 'none' }]}
    />
  ));
}

export function CropFrame(props: CropFrameProps) {
  const { size, rect } = props;
  const liveRect = useSharedValue(rect);
  const { gesture } = useDragGesture({ ...props, liveRect });
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = liveRect.get();
    return {
      left: x * size.width,
      top: y * size.height,
      width: w * size.width,
      height: h * size.height,
    };
  });

  useEffect(() => liveRect.set(rect), [liveRect, rect]);

  return (
    <View className="absolute" style={{ padding: HANDLE_SIZE / 2 }}>
      <View className="overflow-hidden" style={size}>
        <GestureDetector gesture={gesture}>
          <Animated.View style={[styles.frame, frameStyle]}>
            <OuterScrim size={size} />
            <View className="absolute inset-x-1/3 inset-y-0 border-x border-primary/30" />
            <View className="absolute inset-x-0 inset-y-1/3 border-y border-primary/30" />
            <View className="flex-1 border-2 border-primary" />
          </Animated.View>
        </GestureDetector>
      </View>
      {CORNERS.map((corner) => (
        <CornerHandle key={corner.name} {...props} corner={corner} liveRect={liveRect} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
