import { accountingRoutes, createAccountingState } from './routes/accounting';
import { authRoutes, createAuthState } from './routes/auth';
import { billingRoutes, createBillingState } from './routes/billing';
import { bookerRoutes, createBookerState } from './routes/booker';
import { createCrmState, crmRoutes } from './routes/crm';
import { createDocumentsState, documentsRoutes } from './routes/documents';
import { createEventsState, eventsRoutes } from './routes/events';
import { createGuestsState, guestsRoutes } from './routes/guests';
import { createImportsState, importsRoutes } from './routes/imports';
import { createInventoryState, inventoryRoutes } from './routes/inventory';
import { createKitchenState, kitchenRoutes } from './routes/kitchen';
import { createLibraryState, libraryRoutes } from './routes/library';
import { createNotificationsState, notificationsRoutes } from './routes/notifications';
import { createProfitState, profitRoutes } from './routes/profit';
import { createRequestsState, requestsRoutes } from './routes/requests';
import { createSettingsState, settingsRoutes } from './routes/settings';
import { createStaffingState, staffingRoutes } from './routes/staffing';
import { createTeamState, teamRoutes } from './routes/team';
import type { FakeRoutes } from './routing';

export function createInitialState() {
  return {
    /** While false, every request fails without a response. */
    isReachable: true,
    ...createAccountingState(),
    ...createAuthState(),
    ...createBillingState(),
    ...createBookerState(),
    ...createCrmState(),
    ...createDocumentsState(),
    ...createEventsState(),
    ...createGuestsState(),
    ...createImportsState(),
    ...createInventoryState(),
    ...createKitchenState(),
    ...createLibraryState(),
    ...createNotificationsState(),
    ...createProfitState(),
    ...createRequestsState(),
    ...createSettingsState(),
    ...createStaffingState(),
    ...createTeamState(),
  };
}

export type FakeState = ReturnType<typeof createInitialState>;

export const routes: FakeRoutes = {
  ...accountingRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...bookerRoutes,
  ...crmRoutes,
  ...documentsRoutes,
  ...eventsRoutes,
  ...guestsRoutes,
  ...importsRoutes,
  ...inventoryRoutes,
  ...kitchenRoutes,
  ...libraryRoutes,
  ...notificationsRoutes,
  ...profitRoutes,
  ...requestsRoutes,
  ...settingsRoutes,
  ...staffingRoutes,
  ...teamRoutes,
};
