import type { PlanTaskRead } from '@/lib/api/generated';
import { buildTask } from '@/tests/factories/study';

import { applyTaskAction, buildMoveAction, findCompletedTasks, findNextTask } from './tasks';

const TODAY = 2;
const FRACTIONS = { kind: 'practice', topicId: 'fractions' } as const;

function buildTasks(days: number[], overrides: Partial<PlanTaskRead> = {}) {
  return days.map((day) => buildTask({ id: `task-${day}`, day, ...overrides }));
}

function getDays(tasks: PlanTaskRead[]) {
  return tasks.map(({ day }) => day);
}

test.each([1, 2])('a move applied %i times puts the task at its new position', (count) => {
  const tasks = buildTasks([2, 3, 4]);
  const action = buildMoveAction(tasks, 'task-4', { day: 2, index: 0 });

  const movedTasks = Array.from({ length: count }, () => action).reduce(applyTaskAction, tasks);

  expect(movedTasks.map(({ id, day }) => [id, day])).toEqual([
    ['task-4', 2],
    ['task-2', 2],
    ['task-3', 3],
  ]);
});

test.each([
  [[1, 2, 3], 2],
  [[1, 3], 3],
  [[0, 1], 0],
])('the next task among days %j is on day %i', (days, expected) => {
  expect(findNextTask(buildTasks(days), TODAY)?.day).toBe(expected);
});

test.each([
  ['the opened task', [1, 2, 3], 'task-3', [3]],
  ['today’s task', [1, 2, 3], undefined, [2]],
  ['a missed task', [1, 3], undefined, [1]],
  ['no unopened future task', [3], undefined, []],
])('a finished set completes %s', (_description, days, openedTaskId, expected) => {
  const tasks = findCompletedTasks(buildTasks(days), FRACTIONS, TODAY, openedTaskId);

  expect(getDays(tasks)).toEqual(expected);
});

test('a set in another topic completes nothing', () => {
  const activity = { kind: 'practice', topicId: 'ratio' } as const;

  expect(findCompletedTasks(buildTasks([2]), activity, TODAY, 'task-2')).toEqual([]);
});

test.each([
  ['review', [1, 2, 3], [1, 2]],
  ['paper', [5], [5]],
] as const)('a finished %s with tasks on days %j completes days %j', (kind, days, expected) => {
  const tasks = buildTasks([...days], { kind, topic: null });

  expect(getDays(findCompletedTasks(tasks, { kind }, TODAY))).toEqual(expected);
});
