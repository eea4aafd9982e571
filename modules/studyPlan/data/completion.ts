import type { AccountScope } from '@/lib/account/accountScope';
import { readCurrentData } from '@/lib/sync/storedQuery';
import { homeQuery } from '@/modules/home/data/queries';

import { findCompletedTasks, type Activity } from '../logic/tasks';
import { getDayIndex, hasWeekEnded } from '../logic/week';

const OPENED_TASK_KEY = 'study-plan/opened-task';

export function saveOpenedTask({ storage }: AccountScope, taskId: string): Promise<void> {
  return storage.writeValue(OPENED_TASK_KEY, taskId);
}

/** Ticks the plan task, if there is one, of an activity that has just finished. Works offline. */
export async function completePlanTask(scope: AccountScope, activity: Activity): Promise<void> {
  const { outbox, storage } = scope;
  const plan = (await readCurrentData(scope, homeQuery))?.plan;
  const now = new Date();
  if (!plan || hasWeekEnded(plan.weekStart, now)) return;

  const openedTaskId = await storage.readValue<string>(OPENED_TASK_KEY);
  const today = getDayIndex(plan.weekStart, now);
  for (const task of findCompletedTasks(plan.tasks, activity, today, openedTaskId)) {
    await outbox.enqueueAction({ kind: 'task.setDone', taskId: task.id, done: true });
  }
}
