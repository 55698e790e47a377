import { expect, test } from '../support/fixtures.mjs';
import { dragByTouch } from '../support/touch.mjs';

const LAYOUTS = [
  { locale: 'en-IE', secondColumnX: 280, endEdgeX: 380 },
  { locale: 'ar-EG', secondColumnX: 110, endEdgeX: 10 },
];

for (const { locale, secondColumnX, endEdgeX } of LAYOUTS) {
  test.describe(locale, () => {
    test.use({ locale });

    test.beforeEach(async ({ app, caterer: { owner } }) => {
      await owner.api.post('/leads', { name: 'Club gala', value: '5800' });
      await app.open(owner);
      await app.navigate('Pipeline');
    });

    const getStage = async ({ api }) => (await api.get('/leads')).results[0].stage;
    const findDropZone = (app, stage) => app.getByText(app.t('crm.moveTo', { stage: app.t(`status.lead.${stage}`) }));

    test('a touch drag moves a lead to the next column', async ({ app, caterer: { owner } }) => {
      const endTouch = await dragByTouch(app.getByText('Club gala'), secondColumnX);
      await findDropZone(app, 'contacted').waitFor();
      await endTouch();
      await expect.poll(() => getStage(owner)).toBe('contacted');
    });

    test('holding a lead at the edge scrolls to the last column', async ({ app, caterer: { owner } }) => {
      const endTouch = await dragByTouch(app.getByText('Club gala'), endEdgeX);
      await findDropZone(app, 'lost').waitFor();
      await endTouch();
      await expect.poll(() => getStage(owner)).toBe('lost');
    });
  });
}
