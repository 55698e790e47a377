import { PaymentsTab } from '@/features/billing';
import { AllergensTab, GuestsTab } from '@/features/guests';
import { ProfitTab } from '@/features/profit';
import { StaffTab } from '@/features/staffing';

import { EventDocsTab } from './components/EventDocsTab';
import { MenuTab } from './components/MenuTab';
import { OverviewTab } from './components/OverviewTab';

/** In display order. */
export const EVENT_TABS = {
  overview: OverviewTab,
  menu: MenuTab,
  profit: ProfitTab,
  allergens: AllergensTab,
  guests: GuestsTab,
  staff: StaffTab,
  docs: EventDocsTab,
  payments: PaymentsTab,
};

export type EventTab = keyof typeof EVENT_TABS;
