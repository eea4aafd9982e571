import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/Icon';

/** Below the distance at which the enclosing ScrollView takes the touch. */
const MIN_DRAG_DISTANCE = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export interface DragHandleProps {
  label: string;
  isDragged: boolean;
  onDragStart: () => void;
  onDragUpdate: (translationY: number) => void;
  /** `isDropped` is false when the system cancelled the gesture. */
  onDragEnd: (isDropped: boolean) => void;
  /** Called for a tap or a screen reader's activation. */
  onRequestMove: () => void;
}

export function DragHandle({
  label,
  isDragged,
  onDragStart,
  onDragUpdate,
  onDragEnd,
  onRequestMove,
}: DragHandleProps) {
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onStart(() => onDragStart())
    .onUpdate(({ translationY }) => onDragUpdate(translationY))
    .onEnd((_event, isDropped) => onDragEnd(isDropped));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onRequestMove());

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onRequestMove()}
        className="w-12 items-center justify-center self-stretch"
      >
        <Icon name="menu" size={22} color={isDragged ? 'primary' : 'borderStrong'} />
      </View>
    </GestureDetector>
  );
}
