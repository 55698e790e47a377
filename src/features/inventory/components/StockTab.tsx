import Boxes from 'lucide-react-native/icons/boxes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  extendRefetch,
  type Ingredient,
  type StockItem,
  type StockSummary,
  useGetStockSummaryQuery,
  usePagedQuery,
} from '@/api';
import {
  Button,
  Card,
  Column,
  IconTile,
  ListRow,
  QueryList,
  Row,
  SearchInput,
  StickyBar,
  Text,
  useSearch,
} from '@/components';
import { IngredientPickerSheet } from '@/features/library';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { useStockFormats } from '../hooks/useStockFormats';
import { StockChangeSheet } from './StockChangeSheet';

function StockValueCard({ summary }: { summary: StockSummary }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  return (
    <Card>
      <Row>
        <Column gap="xxs" fill>
          <Text variant="label" color="textSecondary">
            {t('inventory.stock.value')}
          </Text>
          <Text variant="heading1" isNumeric>
            {formatMoney(summary.value)}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {joinDetails(
              t('library.ingredientCount', { count: summary.itemCount }),
              summary.unpricedCount > 0 && t('inventory.stock.unpriced', { number: summary.unpricedCount }),
            )}
          </Text>
        </Column>
        <IconTile icon={Boxes} />
      </Row>
    </Card>
  );
}

function StockRow({ item }: { item: StockItem }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const { formatStock } = useStockFormats();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={item.ingredient.name}
      subtitle={item.ingredient.supplier}
      onPress={() => navigation.navigate('StockItem', { itemId: item.id })}
      trailing={
        <>
          <Text variant="title" color={Number(item.qty) > 0 ? 'textPrimary' : 'textTertiary'} isNumeric>
            {formatStock(item.qty, item.ingredient.unit)}
          </Text>
          <Text variant="bodySmall" color="textSecondary" isNumeric>
            {item.value === null ? t('library.noPrice') : formatMoney(item.value)}
          </Text>
        </>
      }
    />
  );
}

export function StockTab({ locationId }: { locationId: string }) {
  const { t } = useTranslation();
  const { search, searchInputProps } = useSearch();
  const itemsQuery = usePagedQuery('listStockItems', { locationId, search });
  const { currentData: summary, refetch: refetchSummary } = useGetStockSummaryQuery({ id: locationId });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [countedIngredient, setCountedIngredient] = useState<Ingredient | null>(null);
  const isEmpty = !search && itemsQuery.currentData?.length === 0;
  return (
    <>
      <QueryList
        query={extendRefetch(itemsQuery, refetchSummary)}
        search={search}
        variant="rows"
        header={
          <>
            {summary && summary.itemCount > 0 && <StockValueCard summary={summary} />}
            {!isEmpty && <SearchInput label={t('library.searchIngredients')} {...searchInputProps} />}
          </>
        }
        renderItem={(item) => <StockRow item={item} />}
        emptyState={{ icon: Boxes, title: t('inventory.stock.emptyTitle'), message: t('inventory.stock.emptyMessage') }}
      />
      <StickyBar>
        <Button label={t('inventory.stock.countIngredient')} fill onPress={() => setIsPickerOpen(true)} />
      </StickyBar>
      {isPickerOpen && (
        <IngredientPickerSheet
          title={t('inventory.stock.countIngredient')}
          onSelect={setCountedIngredient}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {countedIngredient && (
        <StockChangeSheet
          kind="count"
          locationId={locationId}
          ingredient={countedIngredient}
          onClose={() => setCountedIngredient(null)}
        />
      )}
    </>
  );
}
