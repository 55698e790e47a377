import type { FeatureScreens } from '@/navigation';

export type InventoryRoutes = {
  Stock: undefined;
};

export const inventoryScreens: FeatureScreens = {};
