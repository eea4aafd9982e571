import type { PlanTaskKind, PlanTaskRead, SyncAction, TopicId } from '@/lib/api/generated';

export interface Activity {
  kind: PlanTaskKind;
  topicId?: TopicId;
}

export interface TaskPosition {
  day: number;
  /** The index among the tasks of `day`. */
  index: number;
}

/** Returns `tasks`, in display order, after `action`. Repeating an action is harmless. */
export function applyTaskAction(tasks: PlanTaskRead[], action: SyncAction): PlanTaskRead[] {
  switch (action.kind) {
    case 'task.setDone':
      return tasks.map((task) =>
        task.id === action.taskId ? { ...task, done: action.done } : task,
      );
    case 'task.reorder':
      return tasks
        .map((task) => {
          const order = action.taskIds.indexOf(task.id);
          return order < 0 ? task : { ...task, day: action.day, order };
        })
        .sort((left, right) => left.day - right.day || left.order - right.order);
    default:
      return tasks;
  }
}

export function listDayTasks(tasks: PlanTaskRead[], day: number): PlanTaskRead[] {
  return tasks.filter((task) => task.day === day);
}

export function buildMoveAction(
  tasks: PlanTaskRead[],
  taskId: string,
  { day, index }: TaskPosition,
): SyncAction {
  const taskIds = listDayTasks(tasks, day)
    .map(({ id }) => id)
    .filter((id) => id !== taskId);
  taskIds.splice(index, 0, taskId);
  return { kind: 'task.reorder', day, taskIds };
}

export function sumMinutes(tasks: PlanTaskRead[]): { done: number; total: number } {
  return {
    done: tasks.reduce((sum, task) => sum + (task.done ? task.estMin : 0), 0),
    total: tasks.reduce((sum, task) => sum + task.estMin, 0),
  };
}

/** Returns the first unfinished task from `today` on, or else the first missed one. */
export function findNextTask(tasks: PlanTaskRead[], today: number): PlanTaskRead | undefined {
  const openTasks = tasks.filter((task) => !task.done);
  return openTasks.find((task) => task.day >= today) ?? openTasks[0];
}

/** Returns the tasks that finishing `activity` completes. `openedTaskId` has priority. */
export function findCompletedTasks(
  tasks: PlanTaskRead[],
  { kind, topicId }: Activity,
  today: number,
  openedTaskId?: string,
): PlanTaskRead[] {
  const matchingTasks = tasks.filter(
    (task) => !task.done && task.kind === kind && task.topic?.id === topicId,
  );
  // The due cards include those of missed days, so one review catches up on all of them.
  if (kind === 'review') {
    return matchingTasks.filter(({ id, day }) => day <= today || id === openedTaskId);
  }
  const task =
    matchingTasks.find(({ id }) => id === openedTaskId) ??
    matchingTasks.find(({ day }) => day === today) ??
    matchingTasks.find(({ day }) => day < today || kind === 'paper');
  return task ? [task] : [];
}
