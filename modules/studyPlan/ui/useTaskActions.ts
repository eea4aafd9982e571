import { useMutation } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';

import { showErrorToast } from '@/components/Toast';
import { useAccountScope } from '@/lib/account/accountScope';
import type { PlanTaskRead, StudyPlanRead } from '@/lib/api/generated';
import { useEnqueueMutation } from '@/lib/sync/useEnqueueMutation';

import { saveOpenedTask } from '../data/completion';
import { buildMoveAction, type TaskPosition } from '../logic/tasks';

function getTaskHref({ settings }: StudyPlanRead, { kind, topic, estMin }: PlanTaskRead): Href {
  switch (kind) {
    case 'review':
      return '/review';
    case 'practice':
      return { pathname: '/practice', params: { topicId: topic?.id } };
    case 'paper':
      return {
        pathname: '/papers/new',
        params: { topicIds: settings.topicIds.join(','), durationMin: estMin },
      };
  }
}

export function useTaskActions(plan: StudyPlanRead) {
  const scope = useAccountScope();
  const { mutate: enqueueAction } = useEnqueueMutation();
  const { mutate: markOpened } = useMutation({
    mutationFn: (taskId: string) => saveOpenedTask(scope, taskId),
  });

  function openTask(task: PlanTaskRead) {
    markOpened(task.id);
    router.navigate(getTaskHref(plan, task));
  }

  function setTaskDone(taskId: string, done: boolean) {
    enqueueAction({ kind: 'task.setDone', taskId, done }, { onError: showErrorToast });
  }

  function moveTask(taskId: string, position: TaskPosition, onSettled?: () => void) {
    enqueueAction(buildMoveAction(plan.tasks, taskId, position), {
      onError: showErrorToast,
      onSettled,
    });
  }

  return { openTask, setTaskDone, moveTask };
}
