import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type PurchaseOrder, useGetPurchaseOrderQuery, useReceivePurchaseOrderMutation } from '@/api';
import {
  Button,
  EditorLoader,
  Header,
  Screen,
  ScrollBody,
  StickyBar,
  Text,
  useApiForm,
  useDiscardGuard,
  useOverlays,
} from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { type ScreenProps, useAppNavigation } from '@/navigation';

import { LineFields } from '../components/LineFields';
import { buildLineRequest, buildOrderValues, hasNewPrice, type LineValues } from '../orderForm';

function ReceiptForm({ order }: { order: PurchaseOrder }) {
  const { t } = useTranslation();
  const { formatList, formatQuantity } = useLocale();
  const { confirm, showToast } = useOverlays();
  const navigation = useAppNavigation();
  const [receiveOrder] = useReceivePurchaseOrderMutation();
  // The form reads its values once, so its rows must not follow a refetch either.
  const [orderedLines] = useState(order.lines);

  async function confirmPriceUpdate(lines: LineValues[]): Promise<boolean> {
    const names = lines.filter(hasNewPrice).map((line) => line.ingredient.name);
    if (names.length === 0) {
      return false;
    }
    return confirm({
      title: t('inventory.order.updatePricesTitle'),
      message: t('inventory.order.updatePricesMessage', { names: formatList(names) }),
      confirmLabel: t('inventory.order.updatePrices'),
      cancelLabel: t('inventory.order.keepPrices'),
    });
  }

  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: buildOrderValues(order),
    async onSubmit({ lines }) {
      const receipt = { lines: lines.map(buildLineRequest), shouldUpdatePrices: await confirmPriceUpdate(lines) };
      await receiveOrder({ id: order.id, purchaseOrderReceiptRequest: receipt }).unwrap();
      showToast(t('inventory.order.addedToStock'));
      navigation.goBack();
    },
  });
  useDiscardGuard(hasUnsavedChanges);

  return (
    <Screen
      header={
        <Header title={t('inventory.order.receive')} subtitle={joinDetails(order.supplier, order.number)} isPlain />
      }
      footer={
        <StickyBar>
          <Button label={t('inventory.order.addToStock')} fill onPress={submit} />
        </StickyBar>
      }
    >
      <ScrollBody>
        <Text color="textSecondary">{t('inventory.order.receiveHelp')}</Text>
        {orderedLines.map(({ ingredient, qty }, index) => (
          <LineFields
            key={ingredient.id}
            form={form}
            index={index}
            ingredient={ingredient}
            detail={t('inventory.order.ordered', { quantity: formatQuantity(qty, ingredient.unit) })}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}

export function ReceiveOrderScreen({ route }: ScreenProps<'ReceiveOrder'>) {
  const { t } = useTranslation();
  return (
    <EditorLoader title={t('inventory.order.receive')} query={useGetPurchaseOrderQuery({ id: route.params.orderId })}>
      {(order) => <ReceiptForm order={order} />}
    </EditorLoader>
  );
}
