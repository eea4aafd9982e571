import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

export const FRAME_INTERVAL_MS = 16;
const EDGE_HEIGHT = 72;
const MAX_SCROLL_STEP = 14;

/** Scrolls the ScrollView around a list. Every `offset` is measured from the top of the list. */
export function useListScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const metricsRef = useRef({ scrollY: 0, viewportHeight: 0, listY: 0 });

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: FRAME_INTERVAL_MS,
    onScroll: ({ nativeEvent }) => {
      metricsRef.current.scrollY = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      metricsRef.current.viewportHeight = nativeEvent.layout.height;
    },
  };

  /** For the `onLayout` of the one view that precedes the list. */
  function measureListHeader({ nativeEvent }: LayoutChangeEvent) {
    metricsRef.current.listY = nativeEvent.layout.height;
  }

  function getViewportOffset(): number {
    return metricsRef.current.scrollY - metricsRef.current.listY;
  }

  function scrollToOffset(offset: number, animated: boolean) {
    scrollViewRef.current?.scrollTo({ y: metricsRef.current.listY + offset, animated });
  }

  /** Scrolls one step if `offset` is near the edge that `direction` (-1 or 1) points to. */
  function scrollNearEdge(offset: number, direction: number) {
    const viewportY = offset - getViewportOffset();
    const edgeDistance = direction < 0 ? viewportY : metricsRef.current.viewportHeight - viewportY;
    if (edgeDistance >= EDGE_HEIGHT) return;
    const step = MAX_SCROLL_STEP * Math.min(1, 1 - edgeDistance / EDGE_HEIGHT);
    scrollToOffset(getViewportOffset() + direction * step, false);
  }

  return {
    scrollViewRef,
    scrollViewProps,
    measureListHeader,
    getViewportOffset,
    scrollToOffset,
    scrollNearEdge,
  };
}
