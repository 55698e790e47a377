import { useTranslation } from 'react-i18next';

import { useGetLibrarySummaryQuery } from '@/api';
import { Card, ChipRow, Column, SectionHeader, Text, useFormValue } from '@/components';

import type { IngredientForm } from '../hooks/useIngredientForm';
import { UNITS } from '../units';
import { AllergenFields } from './AllergenFields';
import { PriceFields } from './PriceFields';
import { WeightFields } from './WeightFields';

const MAX_SUPPLIER_SUGGESTIONS = 6;

export function IngredientFields({ form, isInSheet }: { form: IngredientForm; isInSheet?: boolean }) {
  const { t } = useTranslation();
  const supplier = useFormValue(form, (values) => values.supplier);
  const supplierOptions = (useGetLibrarySummaryQuery().data?.suppliers ?? [])
    .filter((name) => name !== supplier && name.toLowerCase().includes(supplier.toLowerCase()))
    .slice(0, MAX_SUPPLIER_SUGGESTIONS)
    .map((name) => ({ value: name, label: name }));
  const Section = isInSheet ? Column : Card;
  return (
    <>
      <form.AppField name="name">{(field) => <field.TextField label={t('common.name')} />}</form.AppField>
      <form.AppField name="supplier">{(field) => <field.TextField label={t('library.supplier')} />}</form.AppField>
      {supplierOptions.length > 0 && (
        <ChipRow options={supplierOptions} value={supplier} onChange={(name) => form.setFieldValue('supplier', name)} />
      )}
      <Section>
        <PriceFields form={form} />
      </Section>
      <Section>
        <AllergenFields form={form} />
      </Section>
      <Section>
        <SectionHeader title={t('library.conversions')} />
        <Text variant="bodySmall" color="textSecondary">
          {t('library.conversionsHelp')}
        </Text>
        <WeightFields form={form} units={UNITS} />
      </Section>
    </>
  );
}
