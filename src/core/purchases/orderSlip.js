import { businessDay, formatDay } from '../calendar/businessDay.js';
import { formatPhone } from '../contacts/phone.js';
import { centred, heading, pair, rule, slip, text } from '../receipt/slip.js';

// An order as its supplier sees it, with no costs. `describeQuantity` gives a line's quantity in words.
export const orderSlip = ({ shop, order, lines, nowMs, t, describeQuantity }) =>
  slip(
    heading(shop.name),
    shop.address && centred(shop.address),
    shop.phone && centred(formatPhone(shop.phone)),
    rule(),
    pair(t('stock.order.title'), formatDay(businessDay(order.sentAt ?? nowMs)), { style: 'strong' }),
    order.supplier && text(t('stock.order.to', { supplier: order.supplier.name })),
    rule(),
    lines.map((line, at) => pair(`${at + 1}. ${line.product.name}`, describeQuantity(line))),
    rule(),
    text(t('stock.items', { count: lines.length })),
  );
