import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DecimalInput, Icon, SelectSheet, Text, Touchable, useField } from '@/components';
import { borderWidth, size, spacing, useColor } from '@/theme';

import { type Unit, UNITS } from '../units';

const BOX_WIDTH = 104;

type QuantityInputProps = {
  name: string;
  unit: Unit | null;
  onChangeUnit: (unit: Unit) => void;
  hasWarning: boolean;
  /** Defaults to true for an empty quantity. */
  autoFocus?: boolean;
};

/** The quantity of the enclosing `form.AppField`, with a unit selector in the same box. */
export function QuantityInput({ name, unit, onChangeUnit, hasWarning, autoFocus }: QuantityInputProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { value, setValue, error } = useField<string>();
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  const warningBorder = { borderColor: useColor('warning'), borderWidth: borderWidth.emphasis };
  const unitName = unit ? t(`units.name.${unit}`) : t('common.unit');
  const unitLabel = t('library.unitOf', { name });
  return (
    <>
      <DecimalInput
        label={t('library.quantityOf', { name })}
        value={value}
        onChange={setValue}
        autoFocus={autoFocus ?? value === ''}
        hasError={Boolean(error)}
        boxStyle={{ ...styles.box, width: BOX_WIDTH * Math.max(fontScale, 1), ...(hasWarning && warningBorder) }}
        accessory={
          <Touchable
            aria-label={unitLabel}
            aria-valuetext={unitName}
            onPress={() => setIsUnitSheetOpen(true)}
            style={styles.unit}
          >
            <Text variant="bodyStrong">{unitName}</Text>
            <Icon icon={ChevronDown} size="badge" />
          </Touchable>
        }
      />
      {isUnitSheetOpen && (
        <SelectSheet
          title={unitLabel}
          options={UNITS.map((option) => ({ value: option, label: t(`units.name.${option}`) }))}
          value={unit}
          onChange={(option) => option && onChangeUnit(option)}
          onClose={() => setIsUnitSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.none, minHeight: size.touchTargetMin, paddingStart: spacing.md, paddingEnd: spacing.none },
  unit: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    minWidth: size.touchTargetMin,
    minHeight: size.touchTargetMin,
    paddingEnd: spacing.sm,
  },
});
