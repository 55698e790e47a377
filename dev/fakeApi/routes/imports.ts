import type {
  PriceListCounts,
  PriceListReview,
  Recipe,
  RecipeDraft,
  RecipeDraftLine,
  ReviewedRecipeRequest,
} from '@/api';

import type { FakeRequest, FakeRoutes } from '../routing';
import { buildRecipe } from './library';

export function buildRecipeDraftLine(overrides: Partial<RecipeDraftLine> = {}): RecipeDraftLine {
  return {
    originalText: '2 cups buttermilk',
    qty: '480',
    unit: 'ml',
    name: 'Buttermilk',
    suggestedAllergens: ['milk'],
    match: null,
    reviewReason: null,
    ...overrides,
  };
}

export function buildRecipeDraft(overrides: Partial<RecipeDraft> = {}): RecipeDraft {
  return {
    name: 'Scones',
    yieldPortions: 12,
    method: '',
    sourceUrl: '',
    lines: [buildRecipeDraftLine()],
    ...overrides,
  };
}

export function buildPriceListReview(overrides: Partial<PriceListReview> = {}): PriceListReview {
  const before = { supplier: '', unit: 'kg', unitCost: '8', packSize: null, packPrice: null } as const;
  return {
    columns: [
      { heading: 'Item', example: 'Butter' },
      { heading: 'Price', example: '9.60' },
    ],
    mapping: {
      nameColumn: 0,
      packPriceColumn: 1,
      packSizeColumn: null,
      unitColumn: null,
      packCountColumn: null,
      unitCostColumn: null,
      supplierColumn: null,
    },
    isMappingComplete: true,
    counts: { new: 0, changed: 1, unchanged: 0, rejected: 0 },
    rows: [
      { rowNumber: 2, name: 'Butter', status: 'changed', before, after: { ...before, unitCost: '9.6' }, error: '' },
    ],
    dishesOverTarget: [],
    ...overrides,
  };
}

export function createImportsState() {
  return { recipeDraft: buildRecipeDraft(), priceListReview: buildPriceListReview() };
}

const getRecipeDraft = ({ state }: FakeRequest): RecipeDraft => state.recipeDraft;

export const importsRoutes: FakeRoutes = {
  'POST /recipes/import-url': getRecipeDraft,
  'POST /recipes/import-photo': getRecipeDraft,
  'POST /recipes/import-text': getRecipeDraft,
  'POST /recipes/import': ({ state, body }: FakeRequest<ReviewedRecipeRequest>): Recipe => {
    const recipe = buildRecipe({ name: body.name, yieldPortions: body.yieldPortions });
    state.recipes.push(recipe);
    return recipe;
  },
  'POST /price-list/review': ({ state }: FakeRequest): PriceListReview => state.priceListReview,
  'POST /price-list/apply': ({ state }: FakeRequest): PriceListCounts => state.priceListReview.counts,
};
