import { dragByTouch } from '../support/touch.mjs';
import { captureScreen, DETAIL_STATES, LIST_STATES } from './capture.mjs';
import { findId } from './steps.mjs';

function capturePipeline(name, interact, states) {
  captureScreen(`crm/${name}`, {
    states,
    async open(app) {
      await app.navigate('Pipeline');
      await interact(app);
    },
  });
}

capturePipeline('leads', () => {}, LIST_STATES);
capturePipeline('lead-drag', (app) => dragByTouch(app.getByText('Kestrel Cycles product launch'), 195));
capturePipeline('lead-actions', (app) => app.press(/Kestrel Cycles/));
capturePipeline('lead-form', (app) => app.press(app.t('crm.addLead')));
capturePipeline('clients', (app) => app.press(app.t('crm.sections.clients'), 'tab'), ['loaded', 'empty']);
capturePipeline('bookers', (app) => app.press(app.t('crm.sections.bookers'), 'tab'));

async function openClient(app, session) {
  await app.navigate('ClientDetail', { clientId: await findId(session, 'clients', 'Halden') });
}

captureScreen('crm/client', { states: DETAIL_STATES, open: openClient });

const openClientRow = (labelKey) => async (app, session) => {
  await openClient(app, session);
  await app.press(new RegExp(app.t(labelKey)));
};

captureScreen('crm/client-form', { open: openClientRow('crm.documentLanguage') });
captureScreen('crm/client-billing', { open: openClientRow('crm.billingDetails') });
