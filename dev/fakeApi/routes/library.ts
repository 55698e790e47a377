import type { Ingredient, LibrarySummary, OrderLink, Package, PackageCostPreview, Recipe, RecipeCost } from '@/api';

import { buildPage, createId, type FakeRequest, type FakeRoutes, findRow } from '../routing';

export function buildIngredient(overrides: Partial<Ingredient> = {}): Ingredient {
  return {
    id: createId(),
    name: 'Flour',
    supplier: 'Mill Lane',
    unit: 'kg',
    unitCost: '2',
    packSize: null,
    packPrice: null,
    gramsPerMl: null,
    gramsPerEach: null,
    allergens: [],
    allergensVerified: true,
    isArchived: false,
    ...overrides,
  };
}

export function buildRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    id: createId(),
    name: 'Soda bread',
    station: 'bakery',
    yieldPortions: 10,
    sellPrice: '1.00',
    activeMinutes: 30,
    leadHours: 0,
    overnight: false,
    method: '',
    sourceUrl: '',
    photo: null,
    isArchived: false,
    costPerPortion: '0.10',
    isCostComplete: true,
    foodCost: { percent: '10', level: 'on_target' },
    allergens: [],
    allergensVerified: true,
    lines: [{ ingredient: buildIngredient(), qty: '500', unit: 'g', cost: '1.00', incompleteReason: null }],
    ...overrides,
  };
}

export function buildPackage(overrides: Partial<Package> = {}): Package {
  return {
    id: createId(),
    name: 'Winter Table',
    description: '',
    icon: 'utensils',
    photo: null,
    pricePerHead: '58.00',
    minGuests: 1,
    published: true,
    isArchived: false,
    dishCount: 1,
    courses: [{ id: createId(), name: 'Main', selectionCount: null, isMealChoice: false, dishes: [buildRecipe()] }],
    cost: {
      minCostPerHead: '9.90',
      maxCostPerHead: '14.80',
      foodCost: { percent: '25.5', level: 'on_target' },
      incompleteDishNames: [],
    },
    ...overrides,
  };
}

type LibraryState = {
  ingredients: Ingredient[];
  recipes: Recipe[];
  packages: Package[];
  recipeCostPreview: RecipeCost;
  packageCostPreview: PackageCostPreview;
  orderLink: OrderLink;
};

export function createLibraryState(): LibraryState {
  return {
    ingredients: [],
    recipes: [],
    packages: [],
    recipeCostPreview: buildRecipe(),
    packageCostPreview: { cost: buildPackage().cost, dishes: [] },
    orderLink: { url: 'https://tureen.example/order/harbour-kitchen', qrCode: 'data:image/png;base64,AAAA' },
  };
}

type Item = { id: string; isArchived: boolean };
type ItemRequest = FakeRequest<Record<string, unknown>>;

/** Lines and courses are sent as IDs and returned with costs, so a row keeps those of its fixture. */
function omitChildRows({ lines, courses, ...fields }: Record<string, unknown>) {
  return fields;
}

function createItemRoutes(collection: 'ingredients' | 'recipes' | 'packages', buildItem: () => Item): FakeRoutes {
  const getItems = ({ state }: FakeRequest): Item[] => state[collection];
  const findItem = (request: FakeRequest) => findRow(getItems(request), request.id);

  function addItem(request: FakeRequest, item: Item): Item {
    getItems(request).push(item);
    return item;
  }

  return {
    [`GET /${collection}`]: (request: FakeRequest) =>
      buildPage(
        getItems(request).filter((item) => item.isArchived === (request.query.isArchived === 'true')),
        request.query,
      ),
    [`POST /${collection}`]: (request: ItemRequest) =>
      addItem(request, { ...buildItem(), ...omitChildRows(request.body) }),
    [`GET /${collection}/:id`]: findItem,
    [`PATCH /${collection}/:id`]: (request: ItemRequest) =>
      Object.assign(findItem(request), omitChildRows(request.body)),
    [`POST /${collection}/:id/duplicate`]: (request: FakeRequest) =>
      addItem(request, { ...findItem(request), id: createId() }),
    [`DELETE /${collection}/:id`]: (request: FakeRequest) => {
      getItems(request).splice(getItems(request).indexOf(findItem(request)), 1);
    },
  };
}

export const libraryRoutes: FakeRoutes = {
  ...createItemRoutes('ingredients', buildIngredient),
  ...createItemRoutes('recipes', buildRecipe),
  ...createItemRoutes('packages', buildPackage),
  'POST /recipes/cost-preview': ({ state }): RecipeCost => state.recipeCostPreview,
  'POST /packages/cost-preview': ({ state }): PackageCostPreview => state.packageCostPreview,
  'GET /order-link': ({ state }): OrderLink => state.orderLink,
  'GET /library-summary': ({ state }): LibrarySummary => ({
    ingredientCount: state.ingredients.length,
    recipeCount: state.recipes.length,
    publishedPackageCount: state.packages.filter(({ published }) => published).length,
    draftPackageCount: state.packages.filter(({ published }) => !published).length,
    suppliers: [...new Set(state.ingredients.map(({ supplier }) => supplier))],
  }),
};
