import { formatDay } from '../calendar/businessDay.js';
import {
  aboveZero,
  amount,
  checked,
  chosen,
  phone,
  quantity,
  required,
  text,
  typed,
} from '../forms/rules.js';
import { parseGstin } from '../gst/gstin.js';
import { InputError } from '../InputError.js';
import { parsePaise, parsePercentBp, toAsciiDigits } from '../money/parse.js';
import { MAX_NOTE_LENGTH } from '../stock/stockRules.js';
import { parseExpiry } from './expiry.js';

const MAX_SUPPLIER_NAME_LENGTH = 80;
const MOST_DAYS = 90;

// `cash` is the drawer's. `bank` is any other way: a transfer, a cheque, or the owner's own pocket.
export const PAY_MODES = ['cash', 'upi', 'bank'];

// The pack that is not among a product's own, whose size the owner types.
export const OTHER_PACK = 'other';

const days = () =>
  typed((value) => {
    const digits = toAsciiDigits(value);
    if (!/^\d+$/.test(digits) || digits > MOST_DAYS)
      throw new InputError('suppliers.badDays', { most: MOST_DAYS });
    return Number(digits);
  });

// A field that is hidden is not read.
const onlyIf = (applies, rule) => ({
  ...rule,
  read: (input, form) => (applies(form) ? rule.read(input, form) : null),
});

export const supplierRules = {
  name: required(text(MAX_SUPPLIER_NAME_LENGTH)),
  phone: phone(),
  gstin: typed((value) => parseGstin(value)),
  leadDays: days(),
  everyDays: aboveZero(days()),
  openingPaise: amount({ signed: true }),
};

export const supplierPaymentRules = {
  amountPaise: aboveZero(required(amount())),
  isRefund: chosen(false),
  mode: chosen('cash'),
  day: chosen(),
  note: text(MAX_NOTE_LENGTH),
};

// Paise and basis points are both hundredths, so a discount shows as an amount either way.
export const deliveryLineRules = {
  qtyMilli: checked(required(quantity(), 'stock.quantityRequired'), (qtyMilli, form) => {
    if (qtyMilli === 0 && !form.freeMilli.trim()) throw new InputError('errors.zero');
  }),
  packChoice: chosen(),
  factorMilli: onlyIf((form) => form.packChoice === OTHER_PACK, aboveZero(required(quantity()))),
  ratePaise: amount(),
  amountPaise: amount(),
  costIncludesGst: chosen(false),
  gstRateBp: chosen(0),
  freeMilli: quantity(),
  isPercent: chosen(true),
  discount: {
    ...typed((value, form) => (form.isPercent ? parsePercentBp : parsePaise)(value)),
    show: amount().show,
  },
  expiryDay: typed(parseExpiry, formatDay),
  mrpPaise: amount(),
  salePricePaise: required(amount(), 'products.priceRequired'),
  keepsOldPrice: chosen(false),
};

export const supplierBillRules = {
  billNo: text(40),
  billDay: chosen(),
  day: chosen(),
  hasGst: chosen(true),
  billDiscountPaise: amount(),
  billTotalPaise: amount(),
  note: text(MAX_NOTE_LENGTH),
};

// With no mode, nothing is paid yet.
export const paidRules = {
  paidMode: chosen(),
  paidPaise: onlyIf((form) => form.paidMode, aboveZero(required(amount()))),
};

export const returnRules = { creditPaise: required(amount()), paidMode: chosen(), billNo: text(40) };
