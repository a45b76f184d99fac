import { useSyncExternalStore } from 'react';
import { createLowStock } from '../../services/stock/lowStock.js';
import { useService } from '../common/useService.js';

// How many products are at or below their level.
export function useLowStockCount() {
  const lowStock = useService(createLowStock);
  return useSyncExternalStore(lowStock.subscribe, lowStock.count);
}
