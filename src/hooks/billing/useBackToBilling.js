import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useKeyboardScanner } from '../scanner/useKeyboardScanner.js';
import { useKeyRouter } from '../scanner/useKeys.js';

// For a screen over Billing: gives the way back, and takes it on a scan, which Billing then gets.
export function useBackToBilling() {
  const navigation = useNavigation();
  const router = useKeyRouter();
  const toBilling = useCallback(() => navigation.popTo('Tabs'), [navigation]);
  useKeyboardScanner((code) => {
    router.passOn(code);
    toBilling();
  });
  return toBilling;
}
