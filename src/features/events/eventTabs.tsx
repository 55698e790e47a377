import type { ComponentType } from 'react';

import { DocsTab } from '@/features/documents';
import { ProfitTab } from '@/features/profit';

import { MenuTab } from './components/MenuTab';
import { OverviewTab } from './components/OverviewTab';

export type EventTab = 'overview' | 'menu' | 'profit' | 'allergens' | 'guests' | 'staff' | 'docs' | 'payments';
type EventTabProps = { eventId: string };

/** In display order. */
export const EVENT_TABS: Partial<Record<EventTab, ComponentType<EventTabProps>>> = {
  overview: OverviewTab,
  menu: MenuTab,
  profit: ProfitTab,
  docs: DocsTab,
};
