import { shallowEqual } from 'react-redux';

import type { PrepTask, PrepTaskTickRequest } from '@/api';
import { type QueuedAction, selectQueuedAction } from '@/offline/actionQueueSlice';
import { enqueueAction } from '@/offline/replay';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

export type Tick = { isDone: boolean; isPending: boolean; missingPortions: number; setDone: (done: boolean) => void };

function isTaskDone(task: PrepTask, queuedAction?: QueuedAction): boolean {
  return queuedAction ? (queuedAction.body as PrepTaskTickRequest).done : task.done;
}

/** The state of `task` with its queued tick applied. Only this task's own ticks re-render the caller. */
export function useTick(task: PrepTask): Tick {
  const dispatch = useAppDispatch();
  const queuedAction = useAppSelector((state) => selectQueuedAction(state, task.id));
  return {
    isDone: isTaskDone(task, queuedAction),
    isPending: queuedAction?.isAccepted === false,
    missingPortions: queuedAction ? 0 : task.missingPortions,
    setDone(done) {
      const body: PrepTaskTickRequest = { done, portions: task.dish.portions };
      const url = `/prep-tasks/${task.id}`;
      dispatch(enqueueAction({ targetId: task.id, url, method: 'PUT', body, listName: 'listPrepTasks' }));
    },
  };
}

export function useDoneTasks(tasks: readonly PrepTask[]): PrepTask[] {
  return useAppSelector(
    (state) => tasks.filter((task) => isTaskDone(task, selectQueuedAction(state, task.id))),
    shallowEqual,
  );
}
