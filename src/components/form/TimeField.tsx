import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '@/i18n';

import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { PickerButton } from '../controls/PickerButton';
import { Sheet } from '../overlays/Sheet';
import { Row } from '../primitives/Stack';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './formContext';

const listTwoDigitValues = (length: number, step: number) =>
  Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));
const HOURS = listTwoDigitValues(24, 1);
const MINUTES = listTwoDigitValues(12, 5);

type ValueGridProps = {
  label: string;
  values: string[];
  selectedValue?: string;
  formatValue: (value: string) => string;
  onSelect: (value: string) => void;
};

function ValueGrid({ label, values, selectedValue, formatValue, onSelect }: ValueGridProps) {
  return (
    <FieldFrame label={label}>
      <Row gap="xs" wrap role="radiogroup" aria-label={label}>
        {values.map((value) => (
          <View key={value} style={{ flexGrow: 1, minWidth: '15%' }}>
            <Chip label={formatValue(value)} isSelected={value === selectedValue} onPress={() => onSelect(value)} />
          </View>
        ))}
      </Row>
    </FieldFrame>
  );
}

/** For an `HH:mm` time on the business's clock, or an empty string. */
export function TimeField(frameProps: FieldProps) {
  const { t } = useTranslation();
  const { value, setValue, error } = useField<string>();
  const { formatDecimalInput, formatHour, formatTime } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const [hour, minute] = value.split(':');
  return (
    <FieldFrame {...frameProps} error={error}>
      <PickerButton
        label={frameProps.label}
        icon={Clock}
        valueText={value && formatTime(value)}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={frameProps.label}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
        >
          <ValueGrid
            label={t('common.hour')}
            values={HOURS}
            selectedValue={hour}
            formatValue={formatHour}
            onSelect={(nextHour) => setValue(`${nextHour}:${minute ?? '00'}`)}
          />
          <ValueGrid
            label={t('common.minute')}
            values={MINUTES}
            selectedValue={minute}
            formatValue={formatDecimalInput}
            onSelect={(nextMinute) => setValue(`${hour || '12'}:${nextMinute}`)}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}
