import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import type { PriceListRow } from '@/api';
import { Amount, Badge, Column, ListRow, Row, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

export function PriceChangeRow({ row: { name, rowNumber, before, after, error } }: { row: PriceListRow }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatUnitCost } = useLocale();
  if (!after?.unitCost) {
    return (
      <ListRow title={joinDetails(t('imports.rowNumber', { number: rowNumber }), name)}>
        <Text variant="bodySmall" color="danger">
          {error}
        </Text>
      </ListRow>
    );
  }
  const { packPrice, packSize, supplier, unit, unitCost } = after;
  const pack =
    packPrice &&
    packSize &&
    t('imports.packPrice', { price: formatMoney(packPrice), quantity: formatQuantity(packSize, unit) });
  const previousCost = before?.unitCost !== unitCost ? before?.unitCost : null;
  const previousSupplier = before?.supplier !== supplier ? before?.supplier || null : null;
  const isIncrease = Number(unitCost) > Number(previousCost);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(pack, supplier)}
      trailing={
        <Column gap="none" align="flex-end">
          <Amount variant="button" amount={formatUnitCost(unitCost)} caption={t(`units.per.${unit}`)} />
        </Column>
      }
    >
      {(previousCost ?? previousSupplier) && (
        <Row gap="xs" wrap>
          {previousCost && (
            <Badge
              tone={isIncrease ? 'warning' : 'success'}
              icon={isIncrease ? TrendingUp : TrendingDown}
              label={t('imports.previousValue', { value: formatUnitCost(previousCost) })}
            />
          )}
          {previousSupplier && <Badge label={t('imports.previousValue', { value: previousSupplier })} />}
        </Row>
      )}
    </ListRow>
  );
}
