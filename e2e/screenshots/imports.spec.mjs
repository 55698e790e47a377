import { openRecipeSource, pasteRecipe, uploadPriceList, uploadRecipePhoto } from '../support/imports.mjs';
import { captureScreen } from './capture.mjs';

const PHOTO_ROUTE = '**/recipes/import-photo';
const RECIPE = [
  'Leek and Gruyère tart',
  'Serves 8',
  '9 oz plain flour',
  '3-4 eggs',
  '1½ cups grated Gruyère cheese',
  '1 stick unsalted butter',
  'Nutmeg, to taste',
  'Rub the butter into the flour and line the tin.',
  'Fill with the leeks, eggs and cheese, then bake.',
];
const PRICE_LIST = [
  'Item;Pack size;Price',
  'Butter;20 x 250 g;52,00',
  'Beef short rib;5 kg;149,50',
  'Flour, plain;25 kg;46,25',
  'Eggs;30 pcs;10,20',
  'Tahini;6 x 400 g;21,60',
  'Winter truffle;50 g;ask',
  'Lemons;crate;18,00',
].join('\n');

function captureImport(name, open) {
  captureScreen(`imports/${name}`, { open });
}

for (const source of ['url', 'photo', 'text']) {
  captureImport(`source-${source}`, (app) => openRecipeSource(app, source));
}
captureImport('photo-failed', async (app) => {
  await app.page.route(PHOTO_ROUTE, (route) => route.abort());
  await uploadRecipePhoto(app, RECIPE);
});
captureScreen('imports/photo', { states: ['loading'], open: (app) => uploadRecipePhoto(app, RECIPE) });
captureImport('review', (app) => pasteRecipe(app, RECIPE));
captureImport('review-errors', async (app) => {
  await pasteRecipe(app, RECIPE);
  await app.press(app.t('common.save'));
  await app.getByText(app.t('errors.checkFields')).waitFor();
  await app.getByRole('textbox', app.t('library.method')).scrollIntoViewIfNeeded();
});
captureImport('price-list', (app) => app.navigate('PriceListImport'));
captureImport('price-changes', (app) => uploadPriceList(app, PRICE_LIST));
captureImport('price-rejections', async (app) => {
  await uploadPriceList(app, PRICE_LIST);
  await app.press(new RegExp(app.t('imports.statuses.rejected')), 'radio');
});
captureImport('price-settings', async (app) => {
  await uploadPriceList(app, PRICE_LIST);
  await app.press(new RegExp(app.t('imports.settings')));
});
