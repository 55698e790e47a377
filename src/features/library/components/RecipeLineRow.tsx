import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CostedLine } from '@/api';
import { Column, FieldErrorText, Icon, Row, Text, Touchable, useIsLargeText, useIsNarrowWindow } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { radius, size, spacing, useTheme } from '@/theme';

import type { LineValues } from '../hooks/useRecipeForm';
import type { Unit } from '../units';
import { FixLineSheet } from './FixLineSheet';
import { QuantityInput } from './QuantityInput';
import { type RowActions, RowActionSheet } from './RowActionSheet';

type RecipeLineRowProps = RowActions & {
  line: LineValues;
  /** Undefined until the server has costed `line`. */
  costedLine?: CostedLine;
  onChangeUnit: (unit: Unit) => void;
};

/** Render it inside the `form.AppField` of the line's quantity. */
export function RecipeLineRow({ line, costedLine, onChangeUnit, ...rowActions }: RecipeLineRowProps) {
  const { t } = useTranslation();
  const { tone } = useTheme();
  const { formatMoney, formatUnitCost } = useLocale();
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'actions' | 'fix' | null>(null);
  const { id, name, unit, unitCost } = (costedLine ?? line).ingredient;
  const reason = costedLine?.incompleteReason;
  const isNarrowWindow = useIsNarrowWindow();
  const nameBasis = useIsLargeText() || isNarrowWindow ? '100%' : '30%';
  const priceUnit = t(`units.name.${unit}`);
  return (
    <Column gap="xs" style={[styles.line, reason && [styles.incomplete, { backgroundColor: tone.warning.background }]]}>
      <Row gap="sm" justify="space-between" wrap>
        <Touchable
          aria-label={name}
          onPress={() => setOpenSheet('actions')}
          style={[styles.name, { flexBasis: nameBasis }]}
        >
          <Text variant="title">{name}</Text>
          {reason && (
            <Row gap="xs">
              <Icon icon={CircleAlert} color="warning" size="badge" />
              <Text variant="badge" color="warning">
                {t('status.flag.costIncomplete')}
              </Text>
            </Row>
          )}
          {!reason && unitCost !== null && (
            <Text variant="caption" color="textSecondary">
              {t('library.unitPrice', { price: formatUnitCost(unitCost), unit: priceUnit })}
            </Text>
          )}
        </Touchable>
        <QuantityInput
          name={name}
          unit={line.unit}
          onChangeUnit={onChangeUnit}
          hasWarning={reason === 'unconvertible_unit'}
        />
        {reason ? (
          <Touchable aria-label={t('library.fixNamed', { name })} onPress={() => setOpenSheet('fix')}>
            <Row gap="xxs" justify="flex-end" style={styles.cost}>
              <Text variant="buttonSmall" color="warning">
                {t('library.fix')}
              </Text>
              <Icon icon={ChevronRight} color="warning" size="inline" />
            </Row>
          </Touchable>
        ) : (
          <Row justify="flex-end" style={styles.cost}>
            <Text variant="title" isNumeric>
              {costedLine?.cost && formatMoney(costedLine.cost)}
            </Text>
          </Row>
        )}
      </Row>
      {reason && (
        <Text variant="bodySmall" color="warning">
          {t(`library.incompleteReasons.${reason}`, { lineUnit: t(`units.name.${line.unit}`), priceUnit })}
        </Text>
      )}
      <FieldErrorText />
      {openSheet === 'fix' && costedLine && <FixLineSheet line={costedLine} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'actions' && (
        <RowActionSheet
          {...rowActions}
          title={name}
          editLabel={t('library.editIngredient')}
          onEdit={() => navigation.navigate('IngredientEditor', { ingredientId: id })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  incomplete: { paddingVertical: spacing.sm, borderRadius: radius.control },
  name: { flexGrow: 1, justifyContent: 'center', minHeight: size.touchTargetMin },
  cost: { minWidth: size.touchTargetMin + spacing.lg, minHeight: size.touchTargetMin },
});
