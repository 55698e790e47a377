import type { FeatureScreens } from '@/navigation';

import { InvoiceDetailScreen } from './screens/InvoiceDetailScreen';
import { InvoicesScreen } from './screens/InvoicesScreen';
import { TaxSummaryScreen } from './screens/TaxSummaryScreen';

export type BillingRoutes = {
  Invoices: undefined;
  InvoiceDetail: { invoiceId: string };
  TaxSummary: undefined;
};

export const billingScreens: FeatureScreens = {
  management: { Invoices: InvoicesScreen, InvoiceDetail: InvoiceDetailScreen, TaxSummary: TaxSummaryScreen },
};
