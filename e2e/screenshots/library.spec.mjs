import { captureScreen, DETAIL_STATES, LIST_STATES } from './capture.mjs';
import { findId, scrollToTop } from './steps.mjs';

const openSection = (section) => (app) => app.navigate('Tabs', { screen: 'Library', params: { section } });
const openRoute = (routeName) => (app) => app.navigate(routeName);
const openIngredient = async (app, session) =>
  app.navigate('IngredientEditor', { ingredientId: await findId(session, 'ingredients', 'Eggs') });
const openRecipe = async (app, session) =>
  app.navigate('RecipeEditor', { recipeId: await findId(session, 'recipes', 'Mustard-roast lamb') });
const openPackage = (name) => async (app, session) =>
  app.navigate('PackageEditor', { packageId: await findId(session, 'packages', name) });
const pressButton = (key, values) => (app) => app.press(app.t(key, values));
const scrollToText = (key) => (app) => scrollToTop(app.getByText(app.t(key)));

function captureSteps(name, steps, states) {
  captureScreen(`library/${name}`, {
    states,
    async open(app, session) {
      for (const runStep of steps) {
        await runStep(app, session);
      }
    },
  });
}

captureSteps('packages', [openSection('packages')], LIST_STATES);
captureSteps('recipes', [openSection('recipes')], ['loaded', 'empty']);
captureSteps('price-book', [openSection('ingredients')], LIST_STATES);
captureSteps('filters', [openSection('ingredients'), pressButton('library.filters')]);
captureSteps('qr-code', [openSection('packages'), pressButton('library.qrCode')]);
captureSteps('order-page-preview', [openRoute('OrderPagePreview')]);

captureSteps('ingredient-editor', [openIngredient]);
captureSteps('item-menu', [openIngredient, pressButton('common.moreActions')]);

captureSteps('recipe-editor', [openRecipe], DETAIL_STATES);
captureSteps('recipe-details', [openRecipe, scrollToText('library.details')]);
captureSteps('new-recipe', [openRoute('RecipeEditor')]);
captureSteps('fix-line', [openRecipe, pressButton('library.fixNamed', { name: 'Dijon mustard' })]);
captureSteps('lead-time', [openRecipe, pressButton('library.leadTime')]);
captureSteps('ingredient-picker', [openRecipe, pressButton('library.addIngredient')]);
captureSteps('new-ingredient', [
  openRecipe,
  pressButton('library.addIngredient'),
  pressButton('library.newIngredient'),
]);

captureSteps('package-editor', [openPackage('Winter Table')]);
captureSteps('package-details', [openPackage('Spring Buffet'), scrollToText('library.details')]);
captureSteps('new-package', [openRoute('PackageEditor')]);
captureSteps('course', [openPackage('Winter Table'), pressButton('library.addCourse')]);
captureSteps('dish-picker', [openPackage('Winter Table'), pressButton('library.addDish')]);
