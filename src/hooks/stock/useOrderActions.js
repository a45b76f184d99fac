import { slipText } from '../../core/receipt/slipText.js';
import { orderSlip } from '../../core/stock/orderSlip.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createDelivery } from '../../services/stock/delivery.js';
import { createOrders } from '../../services/stock/orders.js';
import { quantityText } from '../../utils/quantityText.js';
import { useConfirm } from '../common/useConfirm.js';
import { useService, useServices } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useToast } from '../common/useToast.js';
import { usePrintSlip } from '../printing/usePrintSlip.js';
import { useWhatsApp } from '../printing/useWhatsApp.js';
import { useAttempt } from '../common/useAttempt.js';

// What can be done with an order, whose `lines` have their products. `receive` and `remove` resolve to
// whether they happened.
export function useOrderActions(order, lines) {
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

  const describeQuantity = ({ qtyMilli, product }) => quantityText(t, qtyMilli, product.unit);
  const slip = () => orderSlip({ shop, order, lines: filled, nowMs: clock.now(), t, describeQuantity });

  const placeBy = (deliver) => async () => {
    if (!(await isReady())) return;
    // First, because a browser opens WhatsApp only straight after a tap.
    deliver();
    await orders.place(order.id).catch(toast.fail);
  };

  async function remove() {
    const agreed = await confirm({
      title: t('stock.order.deleteTitle'),
      message: t('stock.order.deleteMessage'),
      confirmLabel: t('common.delete'),
      tone: 'danger',
    });
    return agreed && attempt(() => orders.remove(order.id));
  }

  return {
    printing: printer.busy,
    print: placeBy(() => printer.print({ title: t('stock.order.title'), slip: slip() })),
    send: placeBy(() => whatsApp.send({ phone: order.phone, text: slipText(slip()) })),
    receive: async () => (await isReady()) && attempt(() => delivery.startFromOrder(order)),
    remove,
  };
}
