import { MAX_NAME_LENGTH } from '../products/product.js';
import {
  aboveZero,
  amount,
  checked,
  chosen,
  quantity,
  readForm,
  required,
  text,
  typed,
} from '../forms/rules.js';
import { needsTaxBasis, taxBasisOf } from '../gst/taxBasis.js';
import { InputError } from '../InputError.js';
import { formatRupees, plainAmount, plainQty } from '../money/format.js';
import { parsePaise, parsePercentBp, parseQtyMilli, toAsciiDigits } from '../money/parse.js';
import { isLongNumber } from '../scanner/keyRuns.js';
import { readMeasure } from '../search/text/sizes.js';
import { tokenise } from '../search/text/tokens.js';
import { MEASURED_UNITS } from '../stock/units.js';
import { isWeighed } from './cartLine.js';
import { settlePayment } from './payment.js';

const MAX_NOTE_LENGTH = 200;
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

const taxBasis = (gstCharged, hsn) =>
  when(
    ({ gstRateBp }) => gstCharged && needsTaxBasis({ gstRateBp, hsn }),
    required(chosen(), 'billing.chooseTaxBasis'),
  );

// Whether a line's form has to have an MRP, because the tax is worked out from it.
export const needsMrp = (form, { gstCharged, hsn }) => gstCharged && taxBasisOf({ ...form, hsn }) === 'mrp';

export const taxRules = (gstCharged, hsn) => ({
  gstRateBp: gstRate(gstCharged),
  taxBasis: taxBasis(gstCharged, hsn),
  mrpPaise: when((form) => needsMrp(form, { gstCharged, hsn }), required(aboveZero(amount()))),
});

// "750g" or "आधा किलो" in a line's own unit, as the search box would read it, or else a plain number.
function parseLineQty(value, line) {
  const own = isWeighed(line) && MEASURED_UNITS[line.unit];
  const tokens = tokenise(value);
  const measure = own && !value.includes('-') && readMeasure(tokens, 0);
  if (!measure || measure.end < tokens.length || measure.base !== own.base) return parseQtyMilli(value);
  return parseQtyMilli((measure.amount / own.size).toFixed(6));
}

// "10%" is a percentage whichever kind is chosen, so a keyboard needs no other key.
export const discountRules = {
  kind: chosen('rupees'),
  discount: typed(
    (value, form) =>
      form.kind === 'percent' || value.endsWith('%')
        ? { discountBp: parsePercentBp(value) }
        : { discountPaise: parsePaise(value) },
    ({ discountPaise, discountBp }) =>
      discountBp || discountPaise ? plainAmount(discountBp ?? discountPaise) : '',
  ),
};

// Refuses a discount above `mostPaise`, or one that leaves any of the priced `lines` below the tax on its MRP.
export function checkDiscount(discount, mostPaise, lines) {
  if (discount?.discountPaise > mostPaise) {
    throw new InputError('billing.discountTooLarge', { most: formatRupees(mostPaise) }, 'discount');
  }
  const belowTax = lines.find((line) => line.taxablePaise < 0);
  if (belowTax) throw new InputError('billing.refused.belowTax', { name: belowTax.name }, 'discount');
}

export const lineRules = (gstCharged, line) => ({
  soldBy: chosen('quantity'),
  qtyMilli: when(
    (form) => form.soldBy === 'quantity',
    required(aboveZero(typed((value) => parseLineQty(value, line), plainQty))),
  ),
  amountPaise: when((form) => form.soldBy === 'value', required(aboveZero(amount()))),
  unitPricePaise: checked(required(amount()), (paise, form) => {
    if (paise === 0 && form.soldBy === 'value') throw new InputError('errors.zero');
  }),
  ...discountRules,
  ...taxRules(gstCharged, line.hsn),
});

export const quickItemRules = (gstCharged) => ({
  name: text(MAX_NAME_LENGTH),
  salePricePaise: required(amount()),
  qtyMilli: required(aboveZero(quantity())),
  ...taxRules(gstCharged),
});

export const noteRules = { note: text(MAX_NOTE_LENGTH) };

// A scanner that sends no Enter leaves its code in the field, for Confirm to find.
const amountPaid = typed((value) => {
  if (isLongNumber(toAsciiDigits(value))) throw new InputError('payment.isBarcode');
  return parsePaise(value);
}, plainAmount);

const paymentRules = {
  mode: chosen('cash'),
  withDues: chosen(false),
  cashPaise: when((form) => ['cash', 'split'].includes(form.mode), amountPaid),
  upiPaise: when((form) => form.mode === 'split', amountPaid),
  upiRef: when((form) => ['upi', 'split'].includes(form.mode), text(40)),
};

// A payment as typed: { payment, shares }, or the { problem } that keeps it from being one.
export function readPayment(typedPayment, totalPaise, customer) {
  const { values: payment, errors } = readForm(paymentRules, typedPayment);
  const [field, error] = Object.entries(errors)[0] ?? [];
  if (error) return { problem: new InputError(error.key, error.values, field) };
  try {
    return { payment, shares: settlePayment(totalPaise, payment, customer) };
  } catch (problem) {
    if (problem instanceof InputError) return { problem };
    throw problem;
  }
}
