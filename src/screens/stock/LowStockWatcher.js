import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useLowStockNotices } from '../../hooks/stock/useLowStockNotices.js';

export function LowStockWatcher() {
  const navigation = useNavigation();
  useLowStockNotices(useCallback(() => navigation.navigate('LowStock'), [navigation]));
  return null;
}
