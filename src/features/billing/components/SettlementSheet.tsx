import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { type EventBilling, hasErrorCode, useSettleCancellationMutation } from '@/api';
import { FormSheet, useApiForm, useFormValue, useOverlays } from '@/components';
import { useAccount } from '@/state/hooks';

import { SettlementPreview } from './SettlementPreview';
import { TaxNumberSheet } from './TaxNumberSheet';

const PREVIEW_DELAY_MS = 250;

type SettlementSheetProps = { eventId: string; billing: EventBilling; onClose: () => void };

export function SettlementSheet({ eventId, billing, onClose }: SettlementSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { taxLabel } = useAccount().business;
  const [settleCancellation] = useSettleCancellationMutation();
  const [isTaxNumberMissing, setIsTaxNumberMissing] = useState(false);
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { keptAmount: billing.paid, recipient: billing.payerEmail },
    async onSubmit(settlementOrderRequest) {
      const { error } = await settleCancellation({ id: eventId, settlementOrderRequest });
      if (error) {
        setIsTaxNumberMissing(hasErrorCode(error, 'tax_reg_no_missing'));
        throw error;
      }
      onClose();
      showToast(t('billing.settlement.settled'));
    },
  });
  const [keptAmount] = useDebounce(
    useFormValue(form, (values) => values.keptAmount),
    PREVIEW_DELAY_MS,
  );
  return (
    <FormSheet
      title={t('billing.actions.settle_cancellation')}
      message={t('billing.settlement.message')}
      submitLabel={t('billing.settlement.submit')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="keptAmount">
        {(field) => <field.MoneyField label={t('billing.settlement.keptAmount', { taxLabel })} />}
      </form.AppField>
      <SettlementPreview eventId={eventId} keptAmount={keptAmount || '0'} />
      <form.AppField name="recipient">
        {(field) => <field.TextField label={t('billing.settlement.recipient')} inputMode="email" />}
      </form.AppField>
      {isTaxNumberMissing && <TaxNumberSheet onClose={() => setIsTaxNumberMissing(false)} />}
    </FormSheet>
  );
}
