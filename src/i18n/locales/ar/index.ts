import accounting from './accounting.json';
import auth from './auth.json';
import billing from './billing.json';
import booker from './booker.json';
import common from './common.json';
import crm from './crm.json';
import documents from './documents.json';
import events from './events.json';
import guests from './guests.json';
import imports from './imports.json';
import inventory from './inventory.json';
import kitchen from './kitchen.json';
import library from './library.json';
import notifications from './notifications.json';
import profit from './profit.json';
import requests from './requests.json';
import settings from './settings.json';
import staffing from './staffing.json';
import team from './team.json';

export default {
  ...accounting,
  ...auth,
  ...billing,
  ...booker,
  ...common,
  ...crm,
  ...documents,
  ...events,
  ...guests,
  ...imports,
  ...inventory,
  ...kitchen,
  ...library,
  ...notifications,
  ...profit,
  ...requests,
  ...settings,
  ...staffing,
  ...team,
};
