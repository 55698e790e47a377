import type { InvoiceSummary } from '@/api';
import { ListCard } from '@/components';

import { InvoiceRow } from './InvoiceRow';

export function InvoiceListCard({ invoices }: { invoices: InvoiceSummary[] }) {
  if (invoices.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {invoices.map((invoice) => (
        <InvoiceRow key={invoice.id} invoice={invoice} />
      ))}
    </ListCard>
  );
}
