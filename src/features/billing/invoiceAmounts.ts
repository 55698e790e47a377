import type { InvoiceSummary } from '@/api';

export function isUnpaid(invoice: InvoiceSummary): boolean {
  return Number(invoice.amountDue) > 0;
}

/** Returns the amount due, or the total once nothing is due. */
export function getDisplayAmount(invoice: InvoiceSummary): string {
  return isUnpaid(invoice) ? invoice.amountDue : invoice.gross;
}
