import { useTranslation } from 'react-i18next';

import type { InvoiceSummary } from '@/api';
import { Badge, statusAppearances } from '@/components';

const APPEARANCES = {
  draft: { ...statusAppearances['document.draft'], labelKey: 'status.document.draft' },
  outstanding: { ...statusAppearances['payment.pending'], labelKey: 'billing.outstanding' },
  overdue: { ...statusAppearances['payment.failed'], labelKey: 'billing.overdue' },
  paid: { ...statusAppearances['payment.paid'], labelKey: 'status.payment.paid' },
  credited: { ...statusAppearances['payment.refunded'], labelKey: 'billing.credited' },
  issued: { ...statusAppearances['document.sent'], labelKey: 'billing.issued' },
} as const;

export function InvoiceStatusBadge({ status }: Pick<InvoiceSummary, 'status'>) {
  const { t } = useTranslation();
  const { labelKey, ...appearance } = APPEARANCES[status];
  return <Badge label={t(labelKey)} {...appearance} />;
}
