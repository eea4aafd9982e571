import { useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The field's label and its first two lines. */
const MIN_VISIBLE_HEIGHT = 88;

/** Tracks whether a field that is a direct child of a Screen has ever been in its viewport. */
export function useFieldVisibility() {
  const [hasBeenSeen, setHasBeenSeen] = useState(false);
  const metricsRef = useRef({ fieldTop: Infinity, viewportHeight: 0, scrollOffset: 0 });

  function updateMetrics(changes: Partial<typeof metricsRef.current>) {
    const { fieldTop, viewportHeight, scrollOffset } = Object.assign(metricsRef.current, changes);
    if (fieldTop + MIN_VISIBLE_HEIGHT <= scrollOffset + viewportHeight) setHasBeenSeen(true);
  }

  return {
    hasBeenSeen,
    onFieldLayout: (event: LayoutChangeEvent) =>
      updateMetrics({ fieldTop: event.nativeEvent.layout.y }),
    scrollViewProps: {
      onLayout: (event: LayoutChangeEvent) =>
        updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
      onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
        updateMetrics({ scrollOffset: event.nativeEvent.contentOffset.y }),
    },
  };
}
