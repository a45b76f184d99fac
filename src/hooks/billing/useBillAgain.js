import { useNavigation } from '@react-navigation/native';
import { useCounterActions } from './useCounter.js';

// Gives billAgain(billId, { asBilled }), which puts an earlier bill in the cart and goes to Billing.
export function useBillAgain() {
  const navigation = useNavigation();
  const actions = useCounterActions();
  return async (billId, options) => {
    await actions.billAgain(billId, options);
    navigation.navigate('Tabs', { screen: 'Billing' }, { pop: true });
  };
}
