import { useIsFocused } from '@react-navigation/native';

import { type PrepTask, useAllPagesQuery } from '@/api';
import { addDays, addMinutes, useLocale } from '@/i18n';

import { useNow } from './useNow';

/** Brings in the ticks that other cooks make. */
const POLLING_INTERVAL_MS = 60_000;

/** Assigns tasks to days on the phone, so that a plan cached yesterday is still right today. */
export function usePrepPlan({ refetchOnMountOrArgChange = true } = {}) {
  const { toLocalDate } = useLocale();
  const pollingInterval = useIsFocused() ? POLLING_INTERVAL_MS : 0;
  const query = useAllPagesQuery('listPrepTasks', {}, { pollingInterval, refetchOnMountOrArgChange });
  const now = useNow();
  const today = toLocalDate(now);

  function isListedOn(task: PrepTask, date: string): boolean {
    if (date < task.firstListedDate) {
      return false;
    }
    const isCarriedOver = date === today && (task.doneAt === null || toLocalDate(task.doneAt) === today);
    return isCarriedOver || date <= toLocalDate(task.startAt);
  }

  /**
   * `tasks` also has the overnight tasks of the next day, which are listed as advance notice. Pages arrive by start
   * time, and a day has no tasks until all of its own have arrived, so that no count is too low.
   */
  function getDayPlan(date: string): { isLoaded: boolean; tasks: PrepTask[]; dueTasks: PrepTask[] } {
    const loadedTasks = query.currentData ?? [];
    const lastTask = loadedTasks.at(-1);
    const isLoaded = query.isComplete || (lastTask !== undefined && toLocalDate(lastTask.startAt) > addDays(date, 1));
    const tasks = isLoaded ? loadedTasks.filter((task) => isListedOn(task, date)) : [];
    return { isLoaded, tasks, dueTasks: tasks.filter((task) => toLocalDate(task.startAt) <= date) };
  }

  function isPastDue(task: PrepTask): boolean {
    return addMinutes(task.startAt, task.durationMin) < now;
  }

  return { query, now, today, getDayPlan, isPastDue };
}
