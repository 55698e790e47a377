import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { type EventBilling, hasErrorCode, usePreviewSettlementQuery, useSettleCancellationMutation } from '@/api';
import {
  Card,
  FormSheet,
  Notice,
  Skeleton,
  SummaryRow,
  Text,
  useApiForm,
  useDescribeError,
  useFormValue,
  useOverlays,
} from '@/components';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

import { TaxNumberSheet } from './TaxNumberSheet';
import { TaxRows } from './TaxRows';

const PREVIEW_DELAY_MS = 250;
const PREVIEW_SKELETON_HEIGHT = 106;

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

function SettlementPreview({ eventId, keptAmount }: { eventId: string; keptAmount: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const describeError = useDescribeError();
  const { data: settlement, error } = usePreviewSettlementQuery({
    id: eventId,
    settlementTermsRequest: { keptAmount },
  });
  if (error) {
    return <Notice tone="warning" icon={CircleAlert} message={describeError(error)} />;
  }
  if (!settlement) {
    return <Skeleton height={PREVIEW_SKELETON_HEIGHT} />;
  }
  const { creditedInvoices, keptTotals, amountDue, refundAmount, manualRefundAmount } = settlement;
  return (
    <>
      <Card tone="neutral" gap="xs">
        <TaxRows totals={keptTotals} />
        {Number(amountDue) > 0 ? (
          <SummaryRow label={t('billing.stillToCollect')} value={formatMoney(amountDue)} isTotal />
        ) : (
          <SummaryRow label={t('billing.toRefund')} value={formatMoney(refundAmount)} isTotal />
        )}
        {creditedInvoices.map(({ id, number }) => (
          <Text key={id} variant="bodySmall" color="textSecondary">
            {t('billing.settlement.credits', { invoiceNumber: number })}
          </Text>
        ))}
      </Card>
      {Number(manualRefundAmount) > 0 && (
        <Notice
          tone="info"
          icon={Landmark}
          message={t('billing.settlement.manualRefund', { amount: formatMoney(manualRefundAmount) })}
        />
      )}
    </>
  );
}
