import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useLowStockNotices } from '../../hooks/stock/useLowStockNotices.js';
import { useLowStockHeadStart } from '../../hooks/stock/useStockFigures.js';

export function LowStockWatcher() {
  const navigation = useNavigation();
  useLowStockNotices(useCallback(() => navigation.navigate('LowStock'), [navigation]));
  useLowStockHeadStart();
  return null;
}
