import { captureScreen, LIST_STATES } from './capture.mjs';

captureScreen('notifications/list', { states: LIST_STATES, open: (app) => app.navigate('Notifications') });
captureScreen('notifications/crew-list', { role: 'crew', open: (app) => app.navigate('Notifications') });
