import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { radius, useTheme } from '@/theme';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { IconButton } from './IconButton';

type StepperProps = {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, valueText, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  useAnnouncement(valueText);
  return (
    <Row
      gap="none"
      justify="space-between"
      style={{ backgroundColor: useTheme().color.background, borderRadius: radius.pill }}
    >
      <IconButton
        icon={Minus}
        variant="plain"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="bodyStrong" isCentered>
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        variant="plain"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
