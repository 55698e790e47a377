import { useIsFocused } from '@react-navigation/native';

import { type PrepTask, useListPrepTasksQuery } from '@/api';
import { addMinutes, useLocale } from '@/i18n';

import { useNow } from './useNow';

/** Brings in the ticks that other cooks make. */
const POLLING_INTERVAL_MS = 60_000;

/** Assigns tasks to days on the phone, so that a plan cached yesterday is still right today. */
export function usePrepPlan() {
  const { toLocalDate } = useLocale();
  const query = useListPrepTasksQuery(undefined, { pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0 });
  const now = useNow();
  const today = toLocalDate(now);

  function isListedOn(task: PrepTask, date: string): boolean {
    if (date < task.firstListedDate) {
      return false;
    }
    const isCarriedOver = date === today && (task.doneAt === null || toLocalDate(task.doneAt) === today);
    return isCarriedOver || date <= toLocalDate(task.startAt);
  }

  /** `tasks` also has the overnight tasks of the next day, which are listed as advance notice. */
  function getDayPlan(date: string): { tasks: PrepTask[]; dueTasks: PrepTask[] } {
    const tasks = (query.currentData ?? []).filter((task) => isListedOn(task, date));
    return { tasks, dueTasks: tasks.filter((task) => toLocalDate(task.startAt) <= date) };
  }

  function isPastDue(task: PrepTask): boolean {
    return addMinutes(task.startAt, task.durationMin) < now;
  }

  return { query, now, today, getDayPlan, isPastDue };
}
