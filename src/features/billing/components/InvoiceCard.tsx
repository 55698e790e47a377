import { useTranslation } from 'react-i18next';

import { type InvoiceSummary } from '@/api';
import { Button, Card, Column, Row, Text } from '@/components';
import { DocumentStatusBadge, DocumentThumbnail, useDocument } from '@/features/documents';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { InvoiceStatusBadge } from './InvoiceStatusBadge';

export function InvoiceCard({ invoice }: { invoice: InvoiceSummary }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useLocale();
  const navigation = useAppNavigation();
  const document = useDocument(invoice.documentId).currentData;
  const isUnpaid = Number(invoice.amountDue) > 0;
  const needsSending = invoice.status === 'draft' || document?.deliveryState === 'failed';
  return (
    <Card gap="lg">
      <Row gap="lg">
        <DocumentThumbnail documentId={invoice.documentId} />
        <Column gap="xs" fill>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="heading3" role="heading">
              {t(`billing.kinds.${invoice.kind}`)}
            </Text>
            {document?.deliveryState ? (
              <DocumentStatusBadge document={document} />
            ) : (
              <InvoiceStatusBadge status={invoice.status} />
            )}
          </Row>
          <Text color="textSecondary">{invoice.number || t('billing.numberedOnSend')}</Text>
          <Row gap="sm" align="baseline" wrap>
            <Text variant="heading2" isNumeric>
              {formatMoney(isUnpaid ? invoice.amountDue : invoice.gross)}
            </Text>
            {isUnpaid && (
              <Text variant="bodySmall" color="textSecondary">
                {t('billing.dueOn', { date: formatDate(invoice.dueDate) })}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
      <Button
        label={needsSending ? t('billing.review') : t('billing.viewDetails')}
        variant={needsSending ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
      />
    </Card>
  );
}
