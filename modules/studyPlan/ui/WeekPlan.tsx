import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion, type SharedValue } from 'react-native-reanimated';

import { BottomSheet } from '@/components/BottomSheet';
import { OfflineBanner } from '@/components/OfflineBanner';
import type { StudyPlanRead } from '@/lib/api/generated';

import { DayHeading } from './DayHeading';
import { MoveTaskOptions } from './MoveTaskOptions';
import { PositionedRow } from './PositionedRow';
import { TaskItem } from './TaskItem';
import { WeekGrid } from './WeekGrid';
import { useListScroll } from './useListScroll';
import { useRowDrag } from './useRowDrag';
import { useTaskActions } from './useTaskActions';
import { getRowOffset, listPlanRows, sumHeights, type PlanRow } from '../logic/rows';

interface WeekPlanProps {
  plan: StudyPlanRead;
  today: number;
  onEditSettings: () => void;
}

export function WeekPlan({ plan, today, onEditSettings }: WeekPlanProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const { openTask, setTaskDone, moveTask } = useTaskActions(plan);
  const [rowHeights, setRowHeights] = useState<Record<string, number>>({});
  const [movingTaskId, setMovingTaskId] = useState<string>();
  const rows = listPlanRows(plan.tasks, today, rowHeights);
  const movingTask = plan.tasks.find(({ id }) => id === movingTaskId);
  const { scrollViewRef, scrollViewProps, measureListHeader, scrollToOffset, ...scroll } =
    useListScroll();
  const drag = useRowDrag({ ...scroll, rows, today, onDrop: moveTask });

  function scrollToDay(day: number) {
    const heading = rows.find((row) => row.day === day);
    if (heading) scrollToOffset(getRowOffset(rows, heading.key), !isMotionReduced);
  }

  function saveRowHeight(key: string, height: number) {
    // A tab that is not shown measures 0.
    if (height > 0) setRowHeights((heights) => ({ ...heights, [key]: height }));
  }

  function renderRow(row: PlanRow, animatedOffset: SharedValue<number>) {
    const { task } = row;
    if (task === undefined) return <DayHeading plan={plan} day={row.day} today={today} />;
    return (
      <TaskItem
        task={task}
        isDragged={row.key === drag.draggedKey}
        onOpen={() => openTask(task)}
        onDoneChange={(done) => setTaskDone(task.id, done)}
        onRequestMove={() => setMovingTaskId(task.id)}
        onDragStart={() => drag.startDrag(row, animatedOffset)}
        onDragUpdate={drag.updateDrag}
        onDragEnd={drag.endDrag}
      />
    );
  }

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      scrollEnabled={drag.draggedKey === undefined}
      contentContainerClassName="px-4 pb-10"
    >
      <View className="gap-3 py-1" onLayout={measureListHeader}>
        <OfflineBanner message={t('studyPlan.offline')} />
        <WeekGrid
          plan={plan}
          today={today}
          onSelectDay={scrollToDay}
          onEditSettings={onEditSettings}
        />
      </View>
      <View style={{ height: sumHeights(rows) }}>
        {rows.map((row) => (
          <PositionedRow
            key={row.key}
            offset={getRowOffset(drag.previewRows, row.key)}
            isDragged={row.key === drag.draggedKey}
            onHeightChange={(height) => saveRowHeight(row.key, height)}
          >
            {(animatedOffset) => renderRow(row, animatedOffset)}
          </PositionedRow>
        ))}
      </View>
      <BottomSheet isVisible={movingTask !== undefined} onClose={() => setMovingTaskId(undefined)}>
        {movingTask && (
          <MoveTaskOptions
            plan={plan}
            task={movingTask}
            today={today}
            onMove={(position) => {
              setMovingTaskId(undefined);
              moveTask(movingTask.id, position);
            }}
          />
        )}
      </BottomSheet>
    </ScrollView>
  );
}
