import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentDetail, InvoiceDetail } from '@/api';
import { Button, Column, Row, StickyBar } from '@/components';
import { DeliveryNotice } from '@/features/documents';

import { useOpenInvoice } from '../hooks/useOpenInvoice';
import { isUnpaid } from '../invoiceAmounts';
import { RecordPaymentSheet } from './RecordPaymentSheet';

type InvoiceBarProps = InvoiceDetail & {
  document: DocumentDetail;
  /** A draft that is reloading may be about to get a new `contentVersion`, so its send waits. */
  isRefreshing: boolean;
  hasRecipients: boolean;
  onSend: () => Promise<void>;
};

export function InvoiceBar({
  invoice,
  corrections: { reissueKind },
  document,
  isRefreshing,
  hasRecipients,
  onSend,
}: InvoiceBarProps) {
  const { t } = useTranslation();
  const openInvoice = useOpenInvoice();
  const [isRecordingPayment, setIsRecordingPayment] = useState(false);
  const { isReleased } = document;
  const sendLabel = invoice.kind === 'credit_note' ? t('billing.credit.send') : t('documents.send.invoice');
  return (
    <StickyBar>
      <Column gap="sm" fill>
        <DeliveryNotice document={document} />
        <Row gap="sm" wrap>
          <Button
            label={isReleased ? t('documents.resend') : sendLabel}
            variant={isReleased || reissueKind ? 'secondary' : 'primary'}
            icon={Send}
            isDisabled={!hasRecipients}
            isLoading={document.deliveryState === 'sending' || (isRefreshing && !document.isFrozen)}
            onPress={onSend}
            fill
          />
          {isReleased && isUnpaid(invoice) && (
            <Button label={t('billing.actions.record_payment')} onPress={() => setIsRecordingPayment(true)} fill />
          )}
          {reissueKind && (
            <Button label={t('billing.reissue')} onPress={() => openInvoice(invoice.eventId, reissueKind)} fill />
          )}
        </Row>
      </Column>
      {isRecordingPayment && (
        <RecordPaymentSheet
          eventId={invoice.eventId}
          defaultAmount={invoice.amountDue}
          onClose={() => setIsRecordingPayment(false)}
        />
      )}
    </StickyBar>
  );
}
