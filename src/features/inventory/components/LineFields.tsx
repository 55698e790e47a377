import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import type { StockIngredient } from '@/api';
import { type ApiForm, Card, FieldRow, IconButton, Row, Text } from '@/components';

import type { OrderValues } from '../orderForm';

type LineFieldsProps = {
  form: ApiForm<OrderValues>;
  index: number;
  ingredient: StockIngredient;
  detail: string | null;
  onRemove?: () => void;
};

export function LineFields({ form, index, ingredient: { name, unit }, detail, onRemove }: LineFieldsProps) {
  const { t } = useTranslation();
  return (
    <Card gap="sm" role="group" aria-label={name}>
      <Row>
        <Row gap="xs" justify="space-between" wrap fill>
          <Text variant="title">{name}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {detail}
          </Text>
        </Row>
        {onRemove && (
          <IconButton icon={X} variant="neutral" label={t('common.removeNamed', { name })} onPress={onRemove} />
        )}
      </Row>
      <FieldRow>
        <form.AppField name={`lines[${index}].qty`}>
          {(field) => <field.DecimalField label={t('common.quantity')} suffix={t(`units.name.${unit}`)} fill />}
        </form.AppField>
        <form.AppField name={`lines[${index}].unitPrice`}>
          {(field) => <field.MoneyField label={t('inventory.order.price')} suffix={t(`units.per.${unit}`)} fill />}
        </form.AppField>
      </FieldRow>
    </Card>
  );
}
