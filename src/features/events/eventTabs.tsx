import type { ComponentType } from 'react';

import { EventInvoices, PaymentsTab } from '@/features/billing';
import { DocsTab } from '@/features/documents';
import { ProfitTab } from '@/features/profit';
import { StaffTab } from '@/features/staffing';

import { MenuTab } from './components/MenuTab';
import { OverviewTab } from './components/OverviewTab';

export type EventTab = 'overview' | 'menu' | 'profit' | 'allergens' | 'guests' | 'staff' | 'docs' | 'payments';
type EventTabProps = { eventId: string };

function DocsWithInvoicesTab({ eventId }: EventTabProps) {
  return <DocsTab eventId={eventId} invoices={<EventInvoices eventId={eventId} />} />;
}

/** In display order. */
export const EVENT_TABS: Partial<Record<EventTab, ComponentType<EventTabProps>>> = {
  overview: OverviewTab,
  menu: MenuTab,
  profit: ProfitTab,
  staff: StaffTab,
  docs: DocsWithInvoicesTab,
  payments: PaymentsTab,
};
