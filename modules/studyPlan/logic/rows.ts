import type { PlanTaskRead } from '@/lib/api/generated';

import { listDayTasks, type TaskPosition } from './tasks';
import { DAYS } from './week';

const ESTIMATED_HEIGHTS = { heading: 42, task: 68 };

/** A task, or without `task` the heading of `day`. */
export interface PlanRow {
  key: string;
  day: number;
  height: number;
  task?: PlanTaskRead;
}

/** Lists the days from `today` on, then the past days that have tasks. */
export function listPlanRows(
  tasks: PlanTaskRead[],
  today: number,
  measuredHeights: Record<string, number>,
): PlanRow[] {
  function buildRow(day: number, task?: PlanTaskRead): PlanRow {
    const key = task?.id ?? `day-${day}`;
    const height = measuredHeights[key] ?? ESTIMATED_HEIGHTS[task ? 'task' : 'heading'];
    return { key, day, height, task };
  }

  const pastDays = DAYS.filter((day) => day < today && listDayTasks(tasks, day).length > 0);
  return [...DAYS.filter((day) => day >= today), ...pastDays].flatMap((day) => [
    buildRow(day),
    ...listDayTasks(tasks, day).map((task) => buildRow(day, task)),
  ]);
}

export function sumHeights(rows: PlanRow[]): number {
  return rows.reduce((sum, { height }) => sum + height, 0);
}

export function getRowOffset(rows: PlanRow[], key: string): number {
  const rowIndex = rows.findIndex((row) => row.key === key);
  return sumHeights(rows.slice(0, rowIndex));
}

export function moveRow(rows: PlanRow[], key: string, rowIndex: number): PlanRow[] {
  const movedRows = rows.filter((row) => row.key !== key);
  movedRows.splice(rowIndex, 0, ...rows.filter((row) => row.key === key));
  return movedRows;
}

/** Returns the position nearest to `offset` for `draggedRow`. No task moves into a past day. */
export function findDropTarget(
  rows: PlanRow[],
  draggedRow: PlanRow,
  offset: number,
  today: number,
): { rowIndex: number; position: TaskPosition } {
  const otherRows = rows.filter(({ key }) => key !== draggedRow.key);
  const { rowIndex, position } = otherRows
    .map(({ day }, previousIndex) => {
      const rowsAbove = otherRows.slice(0, previousIndex + 1);
      return {
        rowIndex: rowsAbove.length,
        position: { day, index: rowsAbove.filter((row) => row.task && row.day === day).length },
        distance: Math.abs(sumHeights(rowsAbove) - offset),
      };
    })
    .filter(({ position: { day } }) => day >= today || day === draggedRow.day)
    .reduce((nearest, target) => (target.distance < nearest.distance ? target : nearest));
  return { rowIndex, position };
}
