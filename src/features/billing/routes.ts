import type { FeatureScreens } from '@/navigation';

export type BillingRoutes = {
  Invoices: undefined;
  InvoiceDetail: { invoiceId: string };
};

export const billingScreens: FeatureScreens = {};
