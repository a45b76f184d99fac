import { formatRupeesShort } from '../../core/money/format.js';
import { isLoose } from '../../core/stock/units.js';
import { unitText } from '../../utils/quantityText.js';

// ₹48, or ₹133/kg for loose goods.
export const priceText = (t, pricePaise, unit) =>
  `${formatRupeesShort(pricePaise)}${isLoose(unit) ? `/${unitText(t, unit)}` : ''}`;
