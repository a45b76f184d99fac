import { slipText } from '../../core/receipt/slipText.js';
import { orderSlip } from '../../core/purchases/orderSlip.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createDelivery } from '../../services/purchases/delivery.js';
import { createOrders } from '../../services/purchases/orders.js';
import { useConfirm } from '../common/useConfirm.js';
import { useService, useServices } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useToast } from '../common/useToast.js';
import { usePrintSlip } from '../printing/usePrintSlip.js';
import { useWhatsApp } from '../printing/useWhatsApp.js';
import { useAttempt } from '../common/useAttempt.js';

// What can be done with an order, whose `lines` have their products. `receive` and `remove` resolve to
// whether they happened.
export function useOrderActions(order, lines, describeQuantity) {
  const { t } = useTranslation();
  const shop = useShop();
  const { clock } = useServices();
  const orders = useService(createOrders);
  const delivery = useService(createDelivery);
  const printer = usePrintSlip();
  const whatsApp = useWhatsApp();
  const confirm = useConfirm();
  const toast = useToast();
  const { attempt } = useAttempt();
  const filled = lines.filter(({ qtyMilli }) => qtyMilli > 0);

  async function isReady() {
    if (filled.length === 0) {
      toast.show(t('stock.order.noQuantities'), { tone: 'danger' });
      return false;
    }
    if (filled.length === lines.length) return true;
    return confirm({
      title: t('stock.order.blankTitle'),
      message: t('stock.order.blank', { count: lines.length - filled.length }),
      confirmLabel: t('stock.order.leaveOut'),
    });
  }

  const slip = () => orderSlip({ shop, order, lines: filled, nowMs: clock.now(), t, describeQuantity });

  const placeBy = (deliver) => async () => {
    if (!(await isReady())) return;
    // First, because a browser opens WhatsApp only straight after a tap.
    deliver();
    await orders.markSent(order.id).catch(toast.fail);
  };

  async function remove() {
    const action = order.sentAt ? 'close' : 'delete';
    const agreed = await confirm({
      title: t(`stock.order.${action}Title`),
      message: t(`stock.order.${action}Message`),
      confirmLabel: t(`stock.order.${action}`),
      tone: 'danger',
    });
    return agreed && attempt(() => orders.close(order.id));
  }

  return {
    printing: printer.busy,
    print: placeBy(() => printer.print({ title: t('stock.order.title'), slip: slip() })),
    send: placeBy(() => whatsApp.send({ phone: order.supplier?.phone, text: slipText(slip()) })),
    markSent: placeBy(() => {}),
    receive: async () => (await isReady()) && attempt(() => delivery.startFromOrder(order.id)),
    remove,
  };
}
