import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PurchaseOrder, PurchaseOrderLine } from '@/api';
import { Card, Column, Divider, Row, SummaryRow, Text } from '@/components';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { OrderRow } from './OrderRow';

function OrderLine({ line: { ingredient, qty, orderedQty, unitPrice, amount } }: { line: PurchaseOrderLine }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatUnitCost } = useLocale();
  const quantityText = formatQuantity(qty, ingredient.unit);
  return (
    <Row gap="sm" align="flex-start" justify="flex-end" wrap accessible>
      <Column gap="none" style={styles.name}>
        <Text>{ingredient.name}</Text>
        {orderedQty !== null && orderedQty !== qty && (
          <Text variant="caption" color="warning">
            {t('inventory.order.ordered', { quantity: formatQuantity(orderedQty, ingredient.unit) })}
          </Text>
        )}
      </Column>
      <Text color="textSecondary" isNumeric>
        {unitPrice === null ? quantityText : `${quantityText} × ${formatUnitCost(unitPrice)}`}
      </Text>
      <Column align="flex-end" style={styles.amount}>
        <Text variant="bodyStrong" color={amount === null ? 'warning' : 'textPrimary'} isNumeric>
          {amount === null ? t('library.noPrice') : formatMoney(amount)}
        </Text>
      </Column>
    </Row>
  );
}

export function OrderCard({ order, onPress }: { order: PurchaseOrder; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const isFullyPriced = order.lines.every(({ amount }) => amount !== null);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Column gap="none">
        <OrderRow order={order} detail={t('inventory.order.destination', { name: order.locationName })} />
        <Divider />
      </Column>
      <Column gap="sm">
        {order.lines.map((line) => (
          <OrderLine key={line.ingredient.id} line={line} />
        ))}
      </Column>
      <Divider />
      <SummaryRow
        label={isFullyPriced ? t('inventory.order.total') : t('inventory.order.partialTotal')}
        value={formatMoney(order.total)}
        isTotal
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '25%' },
  amount: { minWidth: '20%' },
});
