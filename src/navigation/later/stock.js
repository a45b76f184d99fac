import { CountReviewScreen } from '../../screens/stock/CountReviewScreen.js';
import { DeliveryScreen } from '../../screens/stock/DeliveryScreen.js';
import { LowStockScreen } from '../../screens/stock/LowStockScreen.js';
import { LowStockWatcher } from '../../screens/stock/LowStockWatcher.js';
import { ProductDetailScreen } from '../../screens/products/ProductDetailScreen.js';
import { ProductFormScreen } from '../../screens/products/ProductFormScreen.js';
import { ProductsScreen } from '../../screens/products/ProductsScreen.js';
import { StockAdjustScreen } from '../../screens/stock/StockAdjustScreen.js';
import { StockCountScreen } from '../../screens/stock/StockCountScreen.js';
import { StockOrderScreen } from '../../screens/stock/StockOrderScreen.js';
import { StockValueScreen } from '../../screens/stock/StockValueScreen.js';

export const stockScreens = {
  CountReview: () => CountReviewScreen,
  Delivery: () => DeliveryScreen,
  LowStock: () => LowStockScreen,
  ProductDetail: () => ProductDetailScreen,
  ProductForm: () => ProductFormScreen,
  Products: () => ProductsScreen,
  StockAdjust: () => StockAdjustScreen,
  StockCount: () => StockCountScreen,
  StockOrder: () => StockOrderScreen,
  StockValue: () => StockValueScreen,
};

export const stockBackground = [LowStockWatcher];
