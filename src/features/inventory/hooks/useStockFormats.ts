import type { StockIngredient } from '@/api';
import { useLocale } from '@/i18n';

type Unit = StockIngredient['unit'];

const SMALL_UNITS: Partial<Record<Unit, Unit>> = { kg: 'g', l: 'ml' };

/** Selects grams below a kilogram and millilitres below a litre. `factor` converts from `unit`. */
export function selectDisplayUnit(qty: string, unit: Unit): { unit: Unit; factor: number } {
  const smallUnit = SMALL_UNITS[unit];
  const magnitude = Math.abs(Number(qty));
  return smallUnit && magnitude > 0 && magnitude < 1 ? { unit: smallUnit, factor: 1000 } : { unit, factor: 1 };
}

export function useStockFormats() {
  const { formatQuantity } = useLocale();
  return {
    /** Formats 0.042 kg as `42 g`. */
    formatStock(qty: string, storedUnit: Unit): string {
      const { unit, factor } = selectDisplayUnit(qty, storedUnit);
      return formatQuantity(Number(qty) * factor, unit);
    },
  };
}
