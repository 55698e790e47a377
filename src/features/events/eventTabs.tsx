import { EventInvoices, PaymentsTab } from '@/features/billing';
import { DocsTab } from '@/features/documents';
import { AllergensTab, GuestsTab } from '@/features/guests';
import { ProfitTab } from '@/features/profit';
import { StaffTab } from '@/features/staffing';

import { MenuTab } from './components/MenuTab';
import { OverviewTab } from './components/OverviewTab';

function DocsWithInvoicesTab({ eventId }: { eventId: string }) {
  return <DocsTab eventId={eventId} invoices={<EventInvoices eventId={eventId} />} />;
}

/** In display order. */
export const EVENT_TABS = {
  overview: OverviewTab,
  menu: MenuTab,
  profit: ProfitTab,
  allergens: AllergensTab,
  guests: GuestsTab,
  staff: StaffTab,
  docs: DocsWithInvoicesTab,
  payments: PaymentsTab,
};

export type EventTab = keyof typeof EVENT_TABS;
