import { type InvoiceOpeningRequest, useOpenInvoiceMutation } from '@/api';
import { useAppNavigation } from '@/navigation';

/** Returns a function that opens the event's current invoice of `kind`, creating its draft if needed. */
export function useOpenInvoice() {
  const navigation = useAppNavigation();
  const [openInvoice] = useOpenInvoiceMutation();
  return async (eventId: string, kind: InvoiceOpeningRequest['kind']): Promise<void> => {
    const { invoice } = await openInvoice({ id: eventId, invoiceOpeningRequest: { kind } }).unwrap();
    navigation.navigate('InvoiceDetail', { invoiceId: invoice.id });
  };
}
