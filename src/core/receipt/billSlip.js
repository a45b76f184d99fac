import sumBy from 'lodash/sumBy.js';
import { taxByRate } from '../billing/taxByRate.js';
import { upiLink } from '../billing/upiLink.js';
import { businessDay, formatDay, formatTime } from '../calendar/businessDay.js';
import { timeText } from '../calendar/dateText.js';
import { formatPhone } from '../contacts/phone.js';
import { stateByCode, stateTaxName } from '../gst/states.js';
import { formatAmount, formatPercent, formatQty, formatRupees } from '../money/format.js';
import { amountFor } from '../money/integers.js';
import { COMMON_UNITS } from '../stock/units.js';
import { centred, heading, linesOf, pair, picture, qr, rule, slip, table, text } from './slip.js';

// Below a rupee, a saving is only the rounding of a loose quantity.
const MIN_SAVING_PAISE = 100;

// The GST rules prescribe these words, so they are not translated.
const COMPOSITION_WORDS = 'Composition taxable person, not eligible to collect tax on supplies';

// A return has the fields of a bill, but for its number and how it was settled.
export const kindOf = (bill) => (bill.returnNo ? 'return' : 'bill');
export const numberOf = (bill) => bill.returnNo ?? bill.billNo;
export const nameOf = (bill, t) => t(`printing.titles.${kindOf(bill)}`, { number: numberOf(bill) });
export const isTaxed = (bill) => bill.taxMode !== 'none' && bill.lines.some((line) => line.gstRateBp > 0);
export const taxOn = ({ cgstPaise, sgstPaise, igstPaise }) => cgstPaise + sgstPaise + igstPaise;

const dateOf = (timeMs) => formatDay(businessDay(timeMs));
const amountRow = (label, paise, options) => pair(label, formatAmount(paise), options);
const unlessZero = (label, paise) => Boolean(paise) && amountRow(label, paise);

export function sellerRows(seller, t) {
  return slip(
    linesOf(seller.address, centred),
    seller.phone && centred(t('receipt.phone', { phone: formatPhone(seller.phone) })),
  );
}

const titleRows = ({ seller, title, status, returnNo }, { t, printState }) => [
  centred(t(`receipt.titles.${title}`), 'strong'),
  seller.composition && !returnNo && centred(COMPOSITION_WORDS),
  status === 'active'
    ? printState !== 'never' && centred(t('receipt.reprint'), 'strong')
    : heading(t(`receipt.statuses.${status}`)),
];

const numberRows = ({ billNo, billDay, returnNo, createdAt }, { t, forRoll }) => [
  text(returnNo ? t('receipt.returnNo', { returnNo }) : t('receipt.billNo', { billNo })),
  text(
    t('receipt.date', {
      date: `${dateOf(createdAt)} ${forRoll ? formatTime(createdAt) : timeText(t, createdAt)}`,
    }),
  ),
  returnNo &&
    billNo && [
      text(t('receipt.againstBill', { billNo })),
      text(t('receipt.billDate', { date: formatDay(billDay) })),
    ],
];

const buyerRows = (buyer, t) => [
  text(t('receipt.customer', { name: buyer.name })),
  linesOf(buyer.address, text),
  buyer.phone && text(t('receipt.phone', { phone: formatPhone(buyer.phone) })),
  buyer.gstin && text(`GSTIN ${buyer.gstin}`),
];

function placeRow({ buyer, seller, taxMode }, { t, language }) {
  const state = stateByCode(taxMode === 'inter' ? buyer?.stateCode : seller.stateCode);
  return state && text(t('receipt.placeOfSupply', { state: `${state[language]} (${state.code})` }));
}

// A printer spells English units itself, where a Hindi one would be a picture on every line.
const unitName = (unit, { t, forRoll }) =>
  forRoll || !COMMON_UNITS.includes(unit) ? unit : t(`units.${unit}`);

export const quantityOf = (line, words) =>
  `${formatQty(line.qtyMilli)} ${line.packName ?? unitName(line.unit, words)}`;

// What a line's figures alone would leave unexplained.
export function remarksOn(line, words) {
  const { t } = words;
  const { packName, packFactorMilli, unit, lineDiscountPaise, mrpPaise, qtyMilli } = line;
  const mrpValuePaise =
    line.taxedOnMrp && mrpPaise ? amountFor(mrpPaise, qtyMilli) - taxOn(line) : line.mrpValuePaise;
  return [
    packName && `1 ${packName} = ${quantityOf({ qtyMilli: packFactorMilli, unit }, words)}`,
    lineDiscountPaise && t('receipt.lineDiscount', { amount: formatAmount(lineDiscountPaise) }),
    mrpValuePaise && t('receipt.mrpValue', { amount: formatAmount(mrpValuePaise) }),
    line.damaged && t('receipt.damaged'),
  ].filter(Boolean);
}

export const taxesOf = ({ taxMode, seller }) =>
  taxMode === 'inter'
    ? [{ name: 'IGST', field: 'igstPaise' }]
    : [
        { name: 'CGST', field: 'cgstPaise' },
        { name: stateTaxName(seller.stateCode), field: 'sgstPaise' },
      ];

// With one rate the labels name it. The rule starts a new sum: the figures under it add up to the total.
function totalRows(bill, t) {
  const [rates, taxes] = [taxByRate(bill.lines), taxesOf(bill)];
  const rate = rates.length === 1 ? ` ${formatPercent(rates[0].gstRateBp / taxes.length)}` : '';
  return [
    amountRow(t('receipt.subtotal', { count: bill.lines.length }), bill.subtotalPaise),
    unlessZero(t('receipt.discount'), -bill.discountPaise),
    isTaxed(bill) && [
      rule(),
      amountRow(t('receipt.taxable'), bill.taxablePaise),
      taxes.map(({ name, field }) => amountRow(name + rate, bill[field])),
    ],
    unlessZero(t('receipt.roundOff'), bill.roundOffPaise),
    pair(t(bill.returnNo ? 'receipt.refund' : 'receipt.total'), formatRupees(bill.totalPaise), {
      style: 'large',
    }),
  ];
}

// Cash and UPI are what the customer handed over, and the rows under them say where the excess went.
// Once the payment has been changed, what was handed over is no longer known.
function paymentRows(bill, t) {
  const { exchange, paymentChangedAt, duesPaidPaise } = bill;
  const exchangePaise = Math.min(exchange?.paise ?? 0, bill.paidCashPaise);
  const changePaise = paymentChangedAt ? 0 : bill.changePaise;
  const duesBy = (mode) => (bill.duesMode === mode && !paymentChangedAt ? duesPaidPaise : 0);
  return [
    exchange && unlessZero(t('receipt.byReturn', { returnNo: exchange.returnNo }), exchangePaise),
    unlessZero(t('receipt.cash'), bill.paidCashPaise - exchangePaise + duesBy('cash') + changePaise),
    unlessZero('UPI', bill.paidUpiPaise + duesBy('upi')),
    bill.upiRef && pair(t('receipt.upiRef'), bill.upiRef),
    unlessZero(t('receipt.credit'), bill.creditPaise),
    unlessZero(t('receipt.duesPaid'), duesPaidPaise),
    unlessZero(t('receipt.change'), changePaise),
    paymentChangedAt && text(t('receipt.paymentChanged', { date: dateOf(paymentChangedAt) })),
  ];
}

const refundRows = ({ exchangeBillNo, exchangePaise, refundCashPaise, refundUpiPaise, khataPaise }, t) => [
  unlessZero(t('receipt.toBill', { billNo: exchangeBillNo }), exchangePaise),
  unlessZero(t('receipt.cash'), refundCashPaise - exchangePaise),
  unlessZero('UPI', refundUpiPaise),
  unlessZero(t('receipt.toKhata'), khataPaise),
];

const balanceAfter = (bill) =>
  (bill.previousBalancePaise ?? 0) + (bill.creditPaise ?? -bill.khataPaise) - (bill.duesPaidPaise ?? 0);

function khataRows(bill, t) {
  const balanceRow = (when, paise, options) =>
    amountRow(t(`receipt.${when}.${paise < 0 ? 'advance' : 'dues'}`), Math.abs(paise), options);
  return (
    bill.previousBalancePaise !== null &&
    Boolean(bill.creditPaise || bill.duesPaidPaise || bill.khataPaise) && [
      rule(),
      balanceRow('before', bill.previousBalancePaise),
      balanceRow('after', balanceAfter(bill), { style: 'strong' }),
    ]
  );
}

function upiRow(bill, t) {
  const { upiId, name } = bill.seller;
  // An advance has already paid its share of this bill.
  const amountPaise = Math.min(bill.creditPaise ?? 0, balanceAfter(bill));
  return (
    upiId &&
    amountPaise > 0 &&
    qr(
      upiLink({ upiId, payeeName: name, amountPaise, note: bill.billNo }),
      t('receipt.payByUpi', { amount: formatRupees(amountPaise), upiId }),
    )
  );
}

const savingOn = ({ mrpPaise, qtyMilli, payablePaise }) =>
  mrpPaise == null ? 0 : Math.max(0, amountFor(mrpPaise, qtyMilli) - payablePaise);

function closingRows({ status, lines, seller }, t) {
  if (status !== 'active') return centred(t(`receipt.statuses.${status}`), 'strong');
  const savedPaise = sumBy(lines, savingOn);
  return [
    savedPaise >= MIN_SAVING_PAISE &&
      centred(t('receipt.saved', { amount: formatRupees(savedPaise) }), 'strong'),
    linesOf(seller.footer || t('receipt.thanks'), centred),
  ];
}

/**
 * The one layout of a saved bill or return, as named lists of rows. A slip stacks them, and an A4 page sets them
 * side by side. `t` gives the words of `language`. Once any of a bill has reached paper, what follows is marked.
 * Once all of it has, it may have been paid, so it asks for no payment unless it was `justSaved`.
 */
export function billParts(bill, { printState = 'never', justSaved, logo, ...words }) {
  const { t } = words;
  const { seller, buyer, note } = bill;
  const active = bill.status === 'active';
  return {
    logo: slip(logo && picture(logo)),
    seller: slip(
      heading(seller.name),
      sellerRows(seller, t),
      seller.gstin && centred(`GSTIN ${seller.gstin}`),
    ),
    title: slip(titleRows(bill, { t, printState })),
    number: slip(numberRows(bill, words)),
    buyer: slip(buyer && buyerRows(buyer, t)),
    place: slip(placeRow(bill, words)),
    totals: slip(totalRows(bill, t), bill.returnNo ? refundRows(bill, t) : paymentRows(bill, t)),
    khata: slip(active && khataRows(bill, t)),
    upi: slip(active && (justSaved || printState !== 'sent') && upiRow(bill, t)),
    note: slip(note && text(t('receipt.note', { note }))),
    closing: slip(closingRows(bill, t)),
  };
}

function lineRows(line, taxed, words) {
  const rate = taxed ? ` ${line.priceIncludesGst ? '@' : '+'}${formatPercent(line.gstRateBp)}` : '';
  const sold = `${quantityOf(line, words)} x ${formatAmount(line.unitPricePaise)}${rate}`;
  return [
    text(line.name, { style: 'strong' }),
    line.hsn && text(`HSN ${line.hsn}`, { indent: true }),
    amountRow(sold, line.amountPaise, { indent: true }),
    remarksOn(line, words).map((remark) => text(remark, { indent: true })),
  ];
}

function rateRows(bill, t) {
  const rates = taxByRate(bill.lines);
  const columns = [{ name: t('receipt.taxableColumn'), field: 'taxablePaise' }, ...taxesOf(bill)];
  const figuresOf = (rate) => columns.map(({ field }) => formatAmount(rate[field]));
  return (
    rates.length > 1 && [
      rule(),
      table(
        ['GST', ...columns.map(({ name }) => name)],
        rates.map((rate) => [formatPercent(rate.gstRateBp), ...figuresOf(rate)]),
      ),
    ]
  );
}

// For the preview and WhatsApp, and with `forRoll` for a thermal printer.
export function billSlip(bill, options) {
  const parts = billParts(bill, options);
  const taxed = isTaxed(bill);
  return slip(
    parts.logo,
    parts.seller,
    rule(),
    parts.title,
    parts.number,
    parts.buyer,
    bill.taxMode === 'inter' && parts.place,
    rule(),
    bill.lines.map((line) => lineRows(line, taxed, options)),
    rule(),
    parts.totals,
    taxed && rateRows(bill, options.t),
    parts.khata,
    parts.upi,
    rule(),
    parts.note,
    parts.closing,
  );
}
