import { useTranslation } from 'react-i18next';

import { type CostedShift, usePagedQuery } from '@/api';
import { type ApiForm, type Option, RefreshErrorNotice } from '@/components';
import { useLocale } from '@/i18n';

import { useActiveStaff } from '../hooks/useActiveStaff';
import { getDefaultShiftTimes, type ShiftValues } from '../hooks/useShiftForm';

/** Choosing an event proposes hours around its service. */
export function EventPicker({ form }: { form: ApiForm<ShiftValues> }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = usePagedQuery('listEvents', { dateFrom: locale.getToday(), isCancelled: false, pageSize: 200 });
  const events = query.currentData ?? [];
  const options = events.map((event) => ({
    value: event.id,
    label: event.title,
    description: locale.formatDateTime(event.serviceAt),
  }));

  function proposeTimes(eventId: string): void {
    const event = events.find(({ id }) => id === eventId);
    if (event) {
      const { date, startTime, endTime } = getDefaultShiftTimes(event.serviceAt, locale);
      form.setFieldValue('date', date);
      form.setFieldValue('startTime', startTime);
      form.setFieldValue('endTime', endTime);
    }
  }

  return (
    <>
      <RefreshErrorNotice error={query.error} onRetry={query.refetch} />
      <form.AppField name="eventId" listeners={{ onChange: ({ value }) => proposeTimes(value) }}>
        {(field) => <field.SelectField label={t('staffing.event')} options={options} />}
      </form.AppField>
    </>
  );
}

/** Choosing a person fills in that person's hourly rate. */
export function PersonPicker({ form, shift }: { form: ApiForm<ShiftValues>; shift?: CostedShift }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const query = useActiveStaff();
  const staff = query.currentData ?? [];
  const options: Option<string | null>[] = [
    { value: null, label: t('staffing.unassigned') },
    ...staff.map(({ id, name, hourlyRate }) => ({
      value: id,
      label: name,
      description: hourlyRate ? t('staffing.ratePerHour', { rate: formatMoney(hourlyRate) }) : undefined,
    })),
  ];
  if (shift?.userName && !staff.some(({ id }) => id === shift.userId)) {
    options.push({ value: shift.userId, label: shift.userName });
  }

  function proposeRate(userId: string | null): void {
    const hourlyRate = staff.find(({ id }) => id === userId)?.hourlyRate;
    if (hourlyRate) {
      form.setFieldValue('hourlyRate', hourlyRate);
    }
  }

  return (
    <>
      <RefreshErrorNotice error={query.error} onRetry={query.refetch} />
      <form.AppField name="userId" listeners={{ onChange: ({ value }) => proposeRate(value) }}>
        {(field) => (
          <field.SelectField
            label={t('staffing.person')}
            help={field.state.value ? t('staffing.assignedHelp') : t('staffing.unassignedHelp')}
            options={options}
          />
        )}
      </form.AppField>
    </>
  );
}
