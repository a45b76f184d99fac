import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { createFeedback } from '../../context/counterDevices.js';
import { lineProblem } from '../../core/billing/cart.js';
import { isDiscountTooLarge } from '../../core/billing/priceCart.js';
import { chargesGst } from '../../core/gst/rates.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createCatalogue } from '../../services/products/catalogue.js';
import { createTurns } from '../../utils/turns.js';
import { useServices } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useToast } from '../common/useToast.js';
import { useCounter, useSearchText } from './useCounter.js';

// What the counter's buttons, keys and scanners do. `openDialog({ name, ...props })` asks the owner.
export function useCartActions(openDialog) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const shop = useShop();
  const counter = useCounter();
  const searchText = useSearchText();
  const services = useServices();

  return useMemo(() => {
    const feedback = services.use(createFeedback);
    const catalogue = services.use(createCatalogue);
    const cart = () => counter.state.get().cart;
    const edit = (line, soldBy) => openDialog({ name: 'line', line, soldBy });

    const guarded =
      (action) =>
      async (...args) => {
        try {
          await action(...args);
        } catch (error) {
          feedback.refused();
          toast.fail(error);
        }
      };

    function add(items) {
      feedback.tapped();
      return counter.add(items);
    }

    function removeWithUndo(lines, message) {
      if (lines.length === 0) return;
      counter.remove(lines.map((line) => line.id));
      toast.show(message, { action: { label: t('common.undo'), onPress: guarded(counter.undo) } });
    }

    const remove = (line) => removeWithUndo([line], t('billing.removed', { name: line.name }));

    // The row that was tapped may be a frame behind the cart.
    const onLine = (action) =>
      guarded((shown, more) => {
        const line = cart().lines.find(({ id }) => id === shown.id);
        return line && action(line, more);
      });

    function step(line, direction) {
      feedback.tapped();
      const qtyMilli = line.qtyMilli + direction * 1000;
      if (line.amountPaise !== null) return direction > 0 ? edit(line) : remove(line);
      return qtyMilli > 0 ? counter.changeLine(line.id, { qtyMilli }) : remove(line);
    }

    // A lookup or a save takes a moment. Turns keep the lines in order, and a key from acting on the cart
    // before the last line is in, or on the bill that is being saved.
    const takeTurn = createTurns();
    const inTurn = (action) =>
      guarded((arg) =>
        takeTurn(async () => {
          await counter.ready();
          await action(arg);
        }),
      );

    async function addFound({ found, productName }) {
      const product = await found;
      return product ? add([{ product }]) : openDialog({ name: 'newProduct', productName });
    }

    async function takeCode(code) {
      const products = await catalogue.byBarcode(code);
      if (products.length === 1) return add([{ product: products[0] }]);
      feedback.refused();
      const asked =
        products.length > 1 ? { name: 'sharedCode', code, products } : { name: 'newProduct', barcode: code };
      if (!openDialog(asked)) toast.show(t('scanner.again', { code }), { tone: 'danger' });
    }

    function hold() {
      if (cart().lines.length === 0) return;
      counter.hold();
      toast.show(t('billing.onHold'));
    }

    function pay() {
      // An Undo on offer must not outlive its bill.
      toast.hide();
      const unsettled = cart().lines.find((line) => lineProblem(line, chargesGst(shop)));
      if (unsettled) edit(unsettled);
      else if (isDiscountTooLarge(cart(), shop)) openDialog({ name: 'discount', refused: true });
      else if (cart().lines.length > 0) {
        // A half-typed name must not become the next bill's first item.
        if (searchText.get()) searchText.set('');
        navigation.navigate('Payment');
      }
    }

    return {
      edit: onLine(edit),
      remove,
      pay: inTurn(pay),
      open: (name, props) => openDialog({ name, ...props }),
      add: guarded(add),
      addProduct: guarded((product) => add([{ product }])),
      addFound: inTurn(addFound),
      scan: inTurn(takeCode),
      step: onLine(step),
      weigh: onLine((line, qtyMilli) => counter.changeLine(line.id, { qtyMilli, amountPaise: null })),
      removeCustomer: () => counter.setCustomer(null),
      onActiveLine: inTurn((action) => counter.activeLine() && action(counter.activeLine())),
      hold: inTurn(hold),
      undo: guarded(counter.undo),
      clear: () => removeWithUndo(cart().lines, t('billing.cleared')),
    };
  }, [t, navigation, toast, shop, counter, searchText, services, openDialog]);
}
