import { accountingScreens } from '@/features/accounting/routes';
import { billingScreens } from '@/features/billing/routes';
import { bookerScreens } from '@/features/booker/routes';
import { crmScreens } from '@/features/crm/routes';
import { documentsScreens } from '@/features/documents/routes';
import { eventsScreens } from '@/features/events/routes';
import { guestsScreens } from '@/features/guests/routes';
import { importsScreens } from '@/features/imports/routes';
import { inventoryScreens } from '@/features/inventory/routes';
import { kitchenScreens } from '@/features/kitchen/routes';
import { libraryScreens } from '@/features/library/routes';
import { notificationsScreens } from '@/features/notifications/routes';
import { profitScreens } from '@/features/profit/routes';
import { requestsScreens } from '@/features/requests/routes';
import { settingsScreens } from '@/features/settings/routes';
import { staffingScreens } from '@/features/staffing/routes';
import { teamScreens } from '@/features/team/routes';

export const featureScreens = [
  accountingScreens,
  billingScreens,
  bookerScreens,
  crmScreens,
  documentsScreens,
  eventsScreens,
  guestsScreens,
  importsScreens,
  inventoryScreens,
  kitchenScreens,
  libraryScreens,
  notificationsScreens,
  profitScreens,
  requestsScreens,
  settingsScreens,
  staffingScreens,
  teamScreens,
];
