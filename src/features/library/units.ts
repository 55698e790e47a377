import type { Ingredient } from '@/api';

export type Unit = Ingredient['unit'];

export const UNITS: readonly Unit[] = ['g', 'kg', 'ml', 'l', 'each'];

export const BASE_UNITS = { g: 'g', kg: 'g', ml: 'ml', l: 'ml', each: 'each' } as const satisfies Record<Unit, Unit>;
