import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AccountingRoutes } from '@/features/accounting/routes';
import type { AuthRoutes } from '@/features/auth/routes';
import type { BillingRoutes } from '@/features/billing/routes';
import type { BookerRoutes } from '@/features/booker/routes';
import type { CrmRoutes } from '@/features/crm/routes';
import type { DocumentsRoutes } from '@/features/documents/routes';
import type { EventsRoutes } from '@/features/events/routes';
import type { GuestsRoutes } from '@/features/guests/routes';
import type { ImportsRoutes } from '@/features/imports/routes';
import type { InventoryRoutes } from '@/features/inventory/routes';
import type { KitchenRoutes } from '@/features/kitchen/routes';
import type { LibraryRoutes } from '@/features/library/routes';
import type { NotificationsRoutes } from '@/features/notifications/routes';
import type { ProfitRoutes } from '@/features/profit/routes';
import type { RequestsRoutes } from '@/features/requests/routes';
import type { SettingsRoutes } from '@/features/settings/routes';
import type { StaffingRoutes } from '@/features/staffing/routes';
import type { TeamRoutes } from '@/features/team/routes';

export type TabParamList = {
  Requests: undefined;
  Events: undefined;
  Kitchen: undefined;
  Library: { section?: 'ingredients' | 'recipes' | 'packages' } | undefined;
  More: undefined;
  Today: undefined;
  Shifts: undefined;
  /** `eventId` prefills the form for "Book again". */
  NewRequest: { eventId?: string } | undefined;
  Profile: undefined;
};

export type RootStackParamList = { Tabs: NavigatorScreenParams<TabParamList> } & AccountingRoutes &
  AuthRoutes &
  BillingRoutes &
  BookerRoutes &
  CrmRoutes &
  DocumentsRoutes &
  EventsRoutes &
  GuestsRoutes &
  ImportsRoutes &
  InventoryRoutes &
  KitchenRoutes &
  LibraryRoutes &
  NotificationsRoutes &
  ProfitRoutes &
  RequestsRoutes &
  SettingsRoutes &
  StaffingRoutes &
  TeamRoutes;
