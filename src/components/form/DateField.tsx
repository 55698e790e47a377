import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import { useLocale } from '@/i18n';

import { MonthCalendar } from '../controls/MonthCalendar';
import { PickerButton } from '../controls/PickerButton';
import { Sheet } from '../overlays/Sheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './formContext';

/** For a `YYYY-MM-DD` date, or an empty string. */
export function DateField(frameProps: FieldProps) {
  const { value, setValue, error } = useField<string>();
  const { formatDate, getToday } = useLocale();
  const [visibleMonth, setVisibleMonth] = useState<string | null>(null);

  function selectDate(date: string): void {
    setValue(date);
    setVisibleMonth(null);
  }

  return (
    <FieldFrame {...frameProps} error={error}>
      <PickerButton
        label={frameProps.label}
        icon={CalendarDays}
        valueText={value && formatDate(value, 'medium')}
        hasError={Boolean(error)}
        onPress={() => setVisibleMonth(value || getToday())}
      />
      {visibleMonth !== null && (
        <Sheet title={frameProps.label} onClose={() => setVisibleMonth(null)}>
          <MonthCalendar
            month={visibleMonth}
            onChangeMonth={setVisibleMonth}
            selectedDate={value}
            onSelectDate={selectDate}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}
