import { useTranslation } from 'react-i18next';

import {
  type CostedShift,
  type EventReference,
  hasErrorCode,
  useCreateShiftMutation,
  useUpdateShiftMutation,
} from '@/api';
import { useApiForm, useDescribeError, useOverlays } from '@/components';
import { addMinutes, type Locale, useLocale } from '@/i18n';

const DEFAULT_MINUTES_AROUND_SERVICE = 180;

export function getDefaultShiftTimes(serviceAt: string, { toLocalDate, toLocalTime }: Locale) {
  const start = addMinutes(serviceAt, -DEFAULT_MINUTES_AROUND_SERVICE);
  const end = addMinutes(serviceAt, DEFAULT_MINUTES_AROUND_SERVICE);
  return { date: toLocalDate(start), startTime: toLocalTime(start), endTime: toLocalTime(end) };
}

function getDefaultValues({ shift, event }: ShiftTarget, locale: Locale) {
  const times = shift && {
    date: locale.toLocalDate(shift.start),
    startTime: locale.toLocalTime(shift.start),
    endTime: locale.toLocalTime(shift.end),
  };
  return {
    eventId: event?.id ?? '',
    userId: shift?.userId ?? null,
    duty: shift?.duty ?? '',
    hourlyRate: shift?.hourlyRate ?? '',
    count: 1,
    ...(times ?? (event ? getDefaultShiftTimes(event.serviceAt, locale) : { date: '', startTime: '', endTime: '' })),
  };
}

/** `shift` is edited. Without it, a shift is added to `event`, or to an event that the user chooses. */
export type ShiftTarget = { shift?: CostedShift; event?: EventReference };
export type ShiftValues = ReturnType<typeof getDefaultValues>;

export function useShiftForm(target: ShiftTarget, onSaved: () => void) {
  const { t } = useTranslation();
  const { confirm, showToast } = useOverlays();
  const describeError = useDescribeError();
  const [createShift] = useCreateShiftMutation();
  const [updateShift] = useUpdateShiftMutation();

  function saveShift({ eventId, count, ...values }: ShiftValues, allowOverlap: boolean): Promise<unknown> {
    const details = { ...values, hourlyRate: values.hourlyRate || null, allowOverlap };
    return target.shift
      ? updateShift({ id: target.shift.id, shiftDetailsRequest: details }).unwrap()
      : createShift({ shiftCreationRequest: { ...details, eventId, count: values.userId ? 1 : count } }).unwrap();
  }

  function confirmOverlap(error: unknown): Promise<boolean> {
    const confirmLabel = t('staffing.assignAnyway');
    return confirm({ title: t('staffing.overlapTitle'), message: describeError(error), confirmLabel });
  }

  return useApiForm({
    defaultValues: getDefaultValues(target, useLocale()),
    async onSubmit(values) {
      try {
        await saveShift(values, false);
      } catch (error) {
        if (!hasErrorCode(error, 'shift_overlap') || !(await confirmOverlap(error))) {
          throw error;
        }
        await saveShift(values, true);
      }
      showToast(t('common.saved'));
      onSaved();
    },
  });
}
