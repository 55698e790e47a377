import type { OrderedLineRequest, PurchaseOrder, StockIngredient } from '@/api';

export type LineValues = { ingredient: StockIngredient; qty: string; unitPrice: string };
export type OrderValues = { supplier: string; lines: LineValues[] };

export function buildOrderValues({ supplier, lines }: PurchaseOrder): OrderValues {
  return {
    supplier,
    lines: lines.map(({ ingredient, qty, unitPrice }) => ({ ingredient, qty, unitPrice: unitPrice ?? '' })),
  };
}

export function buildLineRequest({ ingredient, qty, unitPrice }: LineValues): OrderedLineRequest {
  return { ingredientId: ingredient.id, unit: ingredient.unit, qty, unitPrice: unitPrice || null };
}

/** True when the line was delivered at a price other than the price book's. */
export function hasNewPrice({ ingredient: { unitCost }, qty, unitPrice }: LineValues): boolean {
  return Number(qty) > 0 && unitPrice !== '' && (unitCost === null || Number(unitPrice) !== Number(unitCost));
}
