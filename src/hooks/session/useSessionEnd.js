import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { createCounter } from '../../services/billing/counter.js';
import { useService } from '../common/useService.js';
import { useSession, useSessionState } from './useSession.js';

const GRACE_MS = 10 * 60 * 1000;
const SALE_ROUTES = ['Billing', 'Printer'];
const IS_FORM = /(Form|Profile|Adjust)$/;

// Once the server has ended the session, the device may be in a stranger's hands. It finishes the sale and the
// form that it had in hand at that moment, shows nothing else, and then leaves the shop.
export function useSessionEnd() {
  const session = useSession();
  const counter = useService(createCounter);
  const navigation = use(NavigationContainerRefContext);
  const { ended } = useSessionState();

  useEffect(() => {
    if (!ended) return;
    const { cart: lastCart } = counter.state.get();
    const lastRoute = navigation.getCurrentRoute();

    function check() {
      const { cart, stage } = counter.state.get();
      const { key, name } = navigation.getCurrentRoute();
      if (key === lastRoute.key && IS_FORM.test(name)) return;
      const isSelling = cart.id === lastCart.id && cart.lines.length > 0 && lastCart.lines.length > 0;
      if (!isSelling && stage !== 'done') session.acceptEnd();
      else if (!SALE_ROUTES.includes(name)) navigation.navigate('Tabs', { screen: 'Billing' }, { pop: true });
    }

    const timer = setTimeout(session.acceptEnd, GRACE_MS);
    const watchers = [counter.state.subscribe(check), navigation.addListener('state', check)];
    check();
    return () => {
      clearTimeout(timer);
      for (const unwatch of watchers) unwatch();
    };
  }, [ended, session, counter, navigation]);

  return ended;
}
