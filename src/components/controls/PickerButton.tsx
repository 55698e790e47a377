import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';

import { Icon, type LucideIcon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useControlBoxStyle } from './Input';

type PickerButtonProps = {
  label: string;
  valueText?: string;
  icon?: LucideIcon;
  hasError?: boolean;
  onPress: () => void;
};

/** Looks like an `Input` and opens a sheet. */
export function PickerButton({ label, valueText, icon, hasError, onPress }: PickerButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={label} aria-valuetext={valueText} onPress={onPress} style={useControlBoxStyle({ hasError })}>
      {icon && <Icon icon={icon} />}
      <Text variant="bodyLarge" color={valueText ? 'textPrimary' : 'textTertiary'} fill>
        {valueText || t('common.choose')}
      </Text>
      {!icon && <Icon icon={ChevronDown} size="inline" />}
    </Touchable>
  );
}
