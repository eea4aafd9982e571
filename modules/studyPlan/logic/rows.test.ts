import { buildTask } from '@/tests/factories/study';

import { findDropTarget, listPlanRows } from './rows';

const SATURDAY = 5;
const tasks = [
  buildTask({ id: 'missed', day: 1 }),
  buildTask({ id: 'first', day: SATURDAY }),
  buildTask({ id: 'second', day: SATURDAY }),
];
const rows = listPlanRows(tasks, SATURDAY, { 'day-5': 40, first: 60, second: 60, 'day-6': 40 });

test('the list starts at today and ends with the past days that have tasks', () => {
  expect(rows.map(({ key }) => key)).toEqual([
    'day-5',
    'first',
    'second',
    'day-6',
    'day-1',
    'missed',
  ]);
});

test.each([
  ['above the first heading', 0, { day: 5, index: 0 }],
  ['past the next task', 90, { day: 5, index: 1 }],
  ['under an empty day', 140, { day: 6, index: 0 }],
  ['over a past day', 900, { day: 6, index: 0 }],
])('a task dragged %s drops at the nearest allowed position', (_description, offset, expected) => {
  expect(findDropTarget(rows, rows[1]!, offset, SATURDAY).position).toEqual(expected);
});
