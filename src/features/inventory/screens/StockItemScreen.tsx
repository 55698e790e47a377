import Boxes from 'lucide-react-native/icons/boxes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { extendRefetch, type StockItem, useGetStockItemQuery, useListLocationsQuery, usePagedQuery } from '@/api';
import {
  Button,
  Card,
  Header,
  QueryBoundary,
  QueryList,
  Screen,
  SectionHeader,
  StickyBar,
  SummaryRow,
} from '@/components';
import { useLocale } from '@/i18n';
import type { ScreenProps } from '@/navigation';

import { MovementRow } from '../components/MovementRow';
import { type StockChangeKind, StockChangeSheet } from '../components/StockChangeSheet';
import { useStockFormats } from '../hooks/useStockFormats';

function StockItemActions({ item }: { item: StockItem }) {
  const { t } = useTranslation();
  const { data: locations = [] } = useListLocationsQuery();
  const [changeKind, setChangeKind] = useState<StockChangeKind | null>(null);
  const targetLocations = locations.filter(({ id }) => id !== item.locationId);
  return (
    <>
      <StickyBar>
        <Button
          label={t('inventory.stock.actions.waste')}
          variant="secondary"
          onPress={() => setChangeKind('waste')}
          fill
        />
        {targetLocations.length > 0 && (
          <Button
            label={t('inventory.stock.actions.transfer')}
            variant="secondary"
            onPress={() => setChangeKind('transfer')}
            fill
          />
        )}
        <Button label={t('inventory.stock.actions.count')} fill onPress={() => setChangeKind('count')} />
      </StickyBar>
      {changeKind && (
        <StockChangeSheet
          kind={changeKind}
          locationId={item.locationId}
          ingredient={item.ingredient}
          stockQty={item.qty}
          targetLocations={targetLocations}
          onClose={() => setChangeKind(null)}
        />
      )}
    </>
  );
}

export function StockItemScreen({ route }: ScreenProps<'StockItem'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const { formatStock } = useStockFormats();
  const itemQuery = useGetStockItemQuery({ id: itemId });
  const movementsQuery = usePagedQuery('listStockMovements', { itemId });
  const title = itemQuery.currentData?.ingredient.name ?? t('inventory.sections.stock');
  return (
    <Screen header={<Header title={title} subtitle={itemQuery.currentData?.locationName} />}>
      <QueryBoundary query={itemQuery}>
        {(item) => (
          <>
            <QueryList
              query={extendRefetch(movementsQuery, itemQuery.refetch)}
              variant="rows"
              header={
                <>
                  <Card gap="sm">
                    <SummaryRow
                      label={t('inventory.stock.inStock')}
                      value={formatStock(item.qty, item.ingredient.unit)}
                      isTotal
                    />
                    <SummaryRow
                      label={t('inventory.stock.value')}
                      value={item.value === null ? t('library.noPrice') : formatMoney(item.value)}
                    />
                  </Card>
                  <SectionHeader title={t('inventory.stock.history')} />
                </>
              }
              renderItem={(movement) => <MovementRow movement={movement} unit={item.ingredient.unit} />}
              emptyState={{ icon: Boxes, title: t('inventory.stock.emptyTitle') }}
            />
            <StockItemActions item={item} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
