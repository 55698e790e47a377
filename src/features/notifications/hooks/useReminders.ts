import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAllPagesQuery, usePagedQuery } from '@/api';
import { useDeviceServices } from '@/device/DeviceServices';
import { joinDetails, useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

import type { PressData } from '../targets';

const HOUR_MS = 60 * 60 * 1000;
const SHIFT_LEAD_MS = 2 * HOUR_MS;
const PREP_LEAD_MS = HOUR_MS;

/** Keeps the device's scheduled reminders equal to the user's shifts and the unfinished overnight prep tasks. */
export function useReminders(isPermitted: boolean): void {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const { notifications } = useDeviceServices();
  const { id: userId, role } = useAccount();
  const skip = !isPermitted || role === 'booker';
  const shifts = usePagedQuery('listShifts', { userId }, { skip }).currentData;
  const tasksQuery = useAllPagesQuery('listPrepTasks', {}, { skip });
  const prepTasks = tasksQuery.isComplete && tasksQuery.currentData;

  useEffect(() => {
    if (!shifts || !prepTasks) {
      return;
    }
    const shiftReminders = shifts.map(({ id, start, event }) => ({
      id,
      title: t('notifications.shiftReminder', { time: formatTime(start) }),
      body: joinDetails(event.title, event.venue),
      timestamp: Date.parse(start) - SHIFT_LEAD_MS,
      data: { userId, kind: 'shift_reminder', targetId: event.id } satisfies PressData,
    }));
    const prepReminders = prepTasks
      .filter((task) => task.overnight && !task.done)
      .map(({ id, startAt, dish, event }) => ({
        id,
        title: t('notifications.prepReminder', { time: formatTime(startAt) }),
        body: joinDetails(dish.name, event.title, t(`status.event.${event.status}`)),
        timestamp: Date.parse(startAt) - PREP_LEAD_MS,
        data: { userId, kind: 'prep_reminder', targetId: id } satisfies PressData,
      }));
    notifications.replaceScheduled([...shiftReminders, ...prepReminders]);
  }, [formatTime, notifications, prepTasks, shifts, t, userId]);
}
