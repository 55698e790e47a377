import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Shortfall } from '@/api';
import { Badge, Column, ProgressBar, Row, SplitRow, Text, Touchable } from '@/components';
import { useLocale } from '@/i18n';
import { spacing } from '@/theme';

import { selectDisplayUnit, useStockFormats } from '../hooks/useStockFormats';

const BAR_HEIGHT = 6;

export function ShortfallRow({ shortfall, onPress }: { shortfall: Shortfall; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { formatStock } = useStockFormats();
  const { name, unit, requiredQty, stockQty, orderedQty, shortQty } = shortfall;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="title">{name}</Text>
        <Badge
          label={t('inventory.shortfalls.short', { quantity: formatStock(shortQty, unit) })}
          tone="warning"
          icon={ArrowDown}
        />
      </Row>
      <SplitRow gap="sm">
        <Column fill>
          <ProgressBar
            ratio={Number(stockQty) / Number(requiredQty)}
            label={t('inventory.stock.inStock')}
            height={BAR_HEIGHT}
          />
        </Column>
        <Column gap="none" align="flex-end" style={styles.figures}>
          <Text variant="bodySmall" color="textSecondary">
            {t('inventory.shortfalls.have', {
              stock: formatNumber(Number(stockQty) * selectDisplayUnit(requiredQty, unit).factor),
              required: formatStock(requiredQty, unit),
            })}
          </Text>
          {Number(orderedQty) > 0 && (
            <Text variant="bodySmall" color="textSecondary">
              {t('inventory.shortfalls.onOrderQuantity', { quantity: formatStock(orderedQty, unit) })}
            </Text>
          )}
        </Column>
      </SplitRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  figures: { minWidth: '43%', maxWidth: '75%' },
});
