import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { clamp, type SharedValue } from 'react-native-reanimated';

import { playHaptic } from '@/lib/theme/haptics';

import { FRAME_INTERVAL_MS } from './useListScroll';
import { findDropTarget, getRowOffset, moveRow, sumHeights, type PlanRow } from '../logic/rows';
import type { TaskPosition } from '../logic/tasks';

interface RowDragOptions {
  rows: PlanRow[];
  today: number;
  getViewportOffset: () => number;
  scrollNearEdge: (offset: number, direction: number) => void;
  onDrop: (taskId: string, position: TaskPosition, onSettled: () => void) => void;
}

interface Drag {
  row: PlanRow;
  animatedOffset: SharedValue<number>;
  /** The row's distance from the top of the viewport when the drag started. */
  startViewportY: number;
  translationY: number;
}

/** Follows a dragged row, previews its drop and scrolls while it is near an edge. */
export function useRowDrag(options: RowDragOptions) {
  const { rows, today, getViewportOffset, scrollNearEdge, onDrop } = options;
  const dragRef = useRef<Drag>(null);
  const [gestureKey, setGestureKey] = useState<string>();
  // A refetch can remove the row, whose gesture then never ends.
  const draggedKey = rows.find(({ key }) => key === gestureKey)?.key;
  const [dropIndex, setDropIndex] = useState(0);

  function positionRow({ row, animatedOffset, startViewportY, translationY }: Drag) {
    const maxOffset = sumHeights(rows) - row.height;
    const offset = clamp(getViewportOffset() + startViewportY + translationY, 0, maxOffset);
    const target = findDropTarget(rows, row, offset, today);
    animatedOffset.set(offset);
    setDropIndex(target.rowIndex);
    return { offset, position: target.position };
  }

  const advanceFrame = useEffectEvent(() => {
    const drag = dragRef.current;
    if (drag === null) return;
    scrollNearEdge(positionRow(drag).offset + drag.row.height / 2, Math.sign(drag.translationY));
  });

  useEffect(() => {
    if (draggedKey === undefined) return;
    const intervalId = setInterval(() => advanceFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [draggedKey]);

  function startDrag(row: PlanRow, animatedOffset: SharedValue<number>) {
    const startViewportY = getRowOffset(rows, row.key) - getViewportOffset();
    dragRef.current = { row, animatedOffset, startViewportY, translationY: 0 };
    playHaptic('medium');
    positionRow(dragRef.current);
    setGestureKey(row.key);
  }

  function updateDrag(translationY: number) {
    if (dragRef.current === null) return;
    dragRef.current.translationY = translationY;
    positionRow(dragRef.current);
  }

  function endDrag(isDropped: boolean) {
    const drag = dragRef.current;
    dragRef.current = null;
    // The preview stays until the move is stored, so that the row does not jump back meanwhile.
    const clearPreview = () => setGestureKey(dragRef.current?.row.key);
    if (drag && isDropped) onDrop(drag.row.key, positionRow(drag).position, clearPreview);
    else clearPreview();
  }

  const previewRows = draggedKey === undefined ? rows : moveRow(rows, draggedKey, dropIndex);
  return { draggedKey, previewRows, startDrag, updateDrag, endDrag };
}
