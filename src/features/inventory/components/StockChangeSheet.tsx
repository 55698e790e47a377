import { useTranslation } from 'react-i18next';

import {
  type Location,
  type StockIngredient,
  useRecordStockCountMutation,
  useRecordStockTransferMutation,
  useRecordStockWasteMutation,
} from '@/api';
import { FormSheet, useApiForm, useOverlays } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

export type StockChangeKind = 'count' | 'waste' | 'transfer';
type StockChangeSheetProps = {
  kind: StockChangeKind;
  locationId: string;
  ingredient: StockIngredient;
  stockQty?: string;
  targetLocations?: Location[];
  onClose: () => void;
};

export function StockChangeSheet({
  kind,
  locationId,
  ingredient,
  stockQty,
  targetLocations = [],
  onClose,
}: StockChangeSheetProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useLocale();
  const { showToast } = useOverlays();
  const [recordCount] = useRecordStockCountMutation();
  const [recordWaste] = useRecordStockWasteMutation();
  const [recordTransfer] = useRecordStockTransferMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { qty: '', note: '', targetLocationId: targetLocations[0]?.id ?? '' },
    async onSubmit({ targetLocationId, ...values }) {
      const change = { ...values, locationId, ingredientId: ingredient.id, unit: ingredient.unit };
      const mutationsByKind = {
        count: () => recordCount({ stockCountRequest: change }),
        waste: () => recordWaste({ stockRemovalRequest: change }),
        transfer: () => recordTransfer({ stockTransferRequest: { ...change, targetLocationId } }),
      };
      await mutationsByKind[kind]().unwrap();
      onClose();
      showToast(t('common.saved'));
    },
  });
  const targetOptions = targetLocations.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormSheet title={ingredient.name} submit={submit} hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
      <form.AppField name="qty">
        {(field) => (
          <field.DecimalField
            label={t(`inventory.stock.quantityLabels.${kind}`)}
            suffix={t(`units.name.${ingredient.unit}`)}
            help={stockQty && joinDetails(t('inventory.stock.inStock'), formatQuantity(stockQty, ingredient.unit))}
            autoFocus
          />
        )}
      </form.AppField>
      {kind === 'transfer' && (
        <form.AppField name="targetLocationId">
          {(field) => <field.SelectField label={t('inventory.stock.targetLocation')} options={targetOptions} />}
        </form.AppField>
      )}
      <form.AppField name="note">{(field) => <field.TextField label={t('common.notes')} />}</form.AppField>
    </FormSheet>
  );
}
