import { formatQty } from '../core/money/format.js';
import { COMMON_UNITS } from '../core/stock/units.js';

// A unit that the shop made up shows as typed.
export const unitText = (t, unit) => (COMMON_UNITS.includes(unit) ? t(`units.${unit}`) : unit);

export const quantityText = (t, qtyMilli, unit) => `${formatQty(qtyMilli)} ${unitText(t, unit)}`;
