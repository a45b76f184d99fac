import { MAX_NAME_LENGTH } from '../products/product.js';
import { aboveZero, amount, checked, chosen, quantity, required, text, typed } from '../forms/rules.js';
import { InputError } from '../InputError.js';
import { formatRupees, plainAmount } from '../money/format.js';
import { parsePaise, parsePercentBp } from '../money/parse.js';
import { MEASURED_UNITS } from '../stock/units.js';

const QUICK_SIZES = [100, 250, 500, 1000];
const LARGE_UNIT = { g: 'kg', ml: 'l' };

// 100 g, 250 g, 500 g and 1 kg, or the same in ml: `qtyMilli` in the product's unit, `shown` for the label.
export function quickWeights(unit) {
  const { base, size } = MEASURED_UNITS[unit];
  return QUICK_SIZES.map((count) => ({
    qtyMilli: (count * 1000) / size,
    shown: count < 1000 ? { qtyMilli: count * 1000, unit: base } : { qtyMilli: 1000, unit: LARGE_UNIT[base] },
  }));
}

const gstRate = (gstCharged) => (gstCharged ? required(chosen(), 'billing.chooseRate') : chosen());

// Only the field in use is read, so that a slip in the hidden one blocks nothing.
const when = (isInUse, rule) => ({
  ...rule,
  read: (input, form) => (isInUse(form) ? rule.read(input, form) : null),
});

export const lineRules = (gstCharged) => ({
  soldBy: chosen('quantity'),
  qtyMilli: when((form) => form.soldBy === 'quantity', required(aboveZero(quantity()))),
  amountPaise: when((form) => form.soldBy === 'value', required(aboveZero(amount()))),
  unitPricePaise: checked(required(amount()), (paise, form) => {
    if (paise === 0 && form.soldBy === 'value') throw new InputError('errors.zero');
  }),
  gstRateBp: gstRate(gstCharged),
});

export const quickItemRules = (gstCharged) => ({
  name: text(MAX_NAME_LENGTH),
  salePricePaise: required(amount()),
  qtyMilli: required(aboveZero(quantity())),
  gstRateBp: gstRate(gstCharged),
});

// "10%" is a percentage whichever kind is chosen, so a keyboard needs no other key.
export const discountRules = (subtotalPaise) => ({
  kind: chosen('rupees'),
  discount: typed(
    (value, form) => {
      if (form.kind === 'percent' || value.endsWith('%')) return { discountBp: parsePercentBp(value) };
      const discountPaise = parsePaise(value);
      if (discountPaise <= subtotalPaise) return { discountPaise };
      throw new InputError('billing.discountTooLarge', { most: formatRupees(subtotalPaise) });
    },
    ({ discountPaise, discountBp }) =>
      discountBp || discountPaise ? plainAmount(discountBp ?? discountPaise) : '',
  ),
});

export const paymentRules = {
  mode: chosen('cash'),
  cashPaise: when((form) => ['cash', 'split'].includes(form.mode), amount()),
  upiPaise: when((form) => form.mode === 'split', amount()),
  upiRef: when((form) => ['upi', 'split'].includes(form.mode), text(40)),
};
