import type { FeatureScreens } from '@/navigation';

import { NewPurchaseOrderScreen } from './screens/NewPurchaseOrderScreen';
import { PurchaseOrderEditorScreen } from './screens/PurchaseOrderEditorScreen';
import { PurchaseOrderScreen } from './screens/PurchaseOrderScreen';
import { ReceiveOrderScreen } from './screens/ReceiveOrderScreen';
import { StockItemScreen } from './screens/StockItemScreen';
import { StockScreen } from './screens/StockScreen';

export type InventoryRoutes = {
  Stock: undefined;
  StockItem: { itemId: string };
  NewPurchaseOrder: { locationId: string };
  PurchaseOrder: { orderId: string };
  PurchaseOrderEditor: { orderId: string };
  ReceiveOrder: { orderId: string };
};

export const inventoryScreens: FeatureScreens = {
  management: {
    Stock: StockScreen,
    StockItem: StockItemScreen,
    NewPurchaseOrder: NewPurchaseOrderScreen,
    PurchaseOrder: PurchaseOrderScreen,
    PurchaseOrderEditor: PurchaseOrderEditorScreen,
    ReceiveOrder: ReceiveOrderScreen,
  },
};
