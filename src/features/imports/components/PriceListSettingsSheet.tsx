import { useTranslation } from 'react-i18next';

import type { PriceListMapping } from '@/api';
import { Divider, FormSheet, useApiForm } from '@/components';

import type { PriceListSettings, ReviewedPriceList } from '../hooks/usePriceListImport';

const COLUMNS = [
  'nameColumn',
  'packPriceColumn',
  'packSizeColumn',
  'unitColumn',
  'packCountColumn',
  'unitCostColumn',
  'supplierColumn',
] as const satisfies (keyof PriceListMapping)[];

type PriceListSettingsSheetProps = {
  priceList: ReviewedPriceList;
  onChange: (settings: PriceListSettings) => Promise<void>;
  onClose: () => void;
};

export function PriceListSettingsSheet({
  priceList: { review, settings },
  onChange,
  onClose,
}: PriceListSettingsSheetProps) {
  const { t } = useTranslation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: {
      ...review.mapping,
      decimalSeparator: settings.decimalSeparator ?? null,
      defaultSupplier: settings.defaultSupplier ?? '',
      skipNew: settings.skipNew ?? false,
    },
    async onSubmit(values) {
      // A query string has no null.
      await onChange(Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)));
      onClose();
    },
  });
  const columnOptions = [
    { value: null, label: t('imports.noColumn') },
    ...review.columns.map(({ heading, example }, index) => ({
      value: index,
      label: heading || t('imports.columnNumber', { number: index + 1 }),
      description: example,
    })),
  ];
  const separatorOptions = [
    { value: null, label: t('imports.automatic') },
    { value: '.', label: t('imports.decimalPoint') },
    { value: ',', label: t('imports.decimalComma') },
  ];
  return (
    <FormSheet
      title={t('imports.settings')}
      message={t('imports.mappingHelp')}
      submitLabel={t('common.done')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      {COLUMNS.map((name) => (
        <form.AppField key={name} name={name}>
          {(field) => <field.SelectField<number | null> label={t(`imports.columns.${name}`)} options={columnOptions} />}
        </form.AppField>
      ))}
      <Divider />
      <form.AppField name="decimalSeparator">
        {(field) => <field.ChipField<string | null> label={t('imports.decimalSeparator')} options={separatorOptions} />}
      </form.AppField>
      <form.AppField name="defaultSupplier">
        {(field) => <field.TextField label={t('imports.defaultSupplier')} />}
      </form.AppField>
      <form.AppField name="skipNew">{(field) => <field.SwitchField label={t('imports.skipNew')} />}</form.AppField>
    </FormSheet>
  );
}
