import { useShop } from '../../hooks/common/useShop.js';
import { Screen } from '../common/Screen.js';

export function BillingScreen() {
  return <Screen title={useShop().name} />;
}
