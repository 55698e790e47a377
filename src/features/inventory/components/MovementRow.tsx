import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';

import type { StockIngredient, StockMovement } from '@/api';
import { IconTile, ListRow, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { useStockFormats } from '../hooks/useStockFormats';

const APPEARANCES_BY_KIND = {
  count: { icon: ClipboardCheck, tone: 'neutral' },
  waste: { icon: Trash, tone: 'danger' },
  transfer: { icon: ArrowLeftRight, tone: 'neutral' },
  delivery: { icon: Truck, tone: 'success' },
  event: { icon: Utensils, tone: 'warning' },
} as const;

export function MovementRow({ movement, unit }: { movement: StockMovement; unit: StockIngredient['unit'] }) {
  const { t } = useTranslation();
  const { formatElapsed } = useLocale();
  const { formatStock } = useStockFormats();
  const isIncrease = Number(movement.qty) > 0;
  const otherLocation = { name: movement.otherLocationName };
  const titlesByKind = {
    count: t('inventory.stock.actions.count'),
    waste: t('inventory.stock.actions.waste'),
    transfer: isIncrease ? t('inventory.stock.movedFrom', otherLocation) : t('inventory.stock.movedTo', otherLocation),
    delivery: joinDetails(t('status.purchaseOrder.received'), movement.orderNumber),
    event: movement.eventTitle ?? '',
  };
  return (
    <ListRow
      title={titlesByKind[movement.kind]}
      subtitle={joinDetails(formatElapsed(movement.createdAt), movement.userName)}
      leading={<IconTile {...APPEARANCES_BY_KIND[movement.kind]} />}
      trailing={
        <Text variant="title" color={isIncrease ? 'success' : 'textPrimary'} isNumeric>
          {`${isIncrease ? '+' : ''}${formatStock(movement.qty, unit)}`}
        </Text>
      }
    >
      {Boolean(movement.note) && <Text variant="bodySmall">{movement.note}</Text>}
    </ListRow>
  );
}
