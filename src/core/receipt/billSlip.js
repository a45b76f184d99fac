import sumBy from 'lodash/sumBy.js';
import { taxByRate } from '../billing/taxByRate.js';
import { upiLink } from '../billing/upiLink.js';
import { formatDateTime } from '../calendar/businessDay.js';
import { formatPhone } from '../contacts/phone.js';
import { stateByCode, stateTaxName } from '../gst/states.js';
import { formatAmount, formatPercent, formatQty, formatRupees } from '../money/format.js';
import { amountFor } from '../money/integers.js';
import { centred, heading, pair, qr, rule, slip, table, text } from './slip.js';

// Below a rupee, a saving is only the rounding of a loose quantity.
const MIN_SAVING_PAISE = 100;

// The GST rules prescribe these words, so they are not translated.
const COMPOSITION_WORDS = 'Composition taxable person, not eligible to collect tax on supplies';

const amountRow = (label, paise, options) => pair(label, formatAmount(paise), options);
const unlessZero = (label, paise) => paise !== 0 && amountRow(label, paise);
const linesOf = (words, toRow) => (words ?? '').split('\n').map((line) => line.trim() && toRow(line));
const isTaxed = (bill) => bill.taxMode !== 'none' && bill.lines.some((line) => line.gstRateBp > 0);

function headerRows({ seller, title, status }, { t, reprint }) {
  return [
    heading(seller.name),
    linesOf(seller.address, centred),
    seller.phone && centred(t('receipt.phone', { phone: formatPhone(seller.phone) })),
    seller.gstin && centred(`GSTIN ${seller.gstin}`),
    rule(),
    centred(t(`receipt.titles.${title}`), 'strong'),
    seller.composition && centred(COMPOSITION_WORDS),
    status === 'cancelled'
      ? heading(t('receipt.cancelled'))
      : reprint && centred(t('receipt.reprint'), 'strong'),
  ];
}

function partyRows({ billNo, createdAt, buyer, taxMode }, { t, language }) {
  const state = taxMode === 'inter' && stateByCode(buyer.stateCode);
  return [
    // Not pairs: in Hindi these are images, and the gap before a right-aligned value is sent as dots.
    text(t('receipt.billNo', { billNo })),
    text(t('receipt.date', { date: formatDateTime(createdAt) })),
    buyer && text(t('receipt.customer', { name: buyer.name })),
    linesOf(buyer?.address, text),
    buyer?.phone && text(t('receipt.phone', { phone: formatPhone(buyer.phone) })),
    buyer?.gstin && text(`GSTIN ${buyer.gstin}`),
    state && text(t('receipt.placeOfSupply', { state: `${state[language]} (${state.code})` })),
  ];
}

// The figures stay in ASCII in both languages: as an image, this line would take forty times the bytes.
function lineRows(line, taxed) {
  const rate = taxed ? ` ${line.priceIncludesGst ? '@' : '+'}${formatPercent(line.gstRateBp)}` : '';
  const sold = `${formatQty(line.qtyMilli)} ${line.unit} x ${formatAmount(line.unitPricePaise)}${rate}`;
  return [
    text(line.name, { style: 'strong' }),
    line.hsn && text(`HSN ${line.hsn}`),
    amountRow(sold, line.amountPaise, { indent: true }),
  ];
}

function taxesOf({ taxMode, seller }) {
  if (taxMode === 'inter') return [{ name: 'IGST', field: 'igstPaise' }];
  return [
    { name: 'CGST', field: 'cgstPaise' },
    { name: stateTaxName(seller.stateCode), field: 'sgstPaise' },
  ];
}

// With one rate the labels name it. With more, a table follows the total.
// The rule starts a new sum: the figures under it add up to the total.
function taxRows(bill, rates, t) {
  const taxes = taxesOf(bill);
  const rate = rates.length === 1 ? ` ${formatPercent(rates[0].gstRateBp / taxes.length)}` : '';
  return [
    rule(),
    amountRow(t('receipt.taxable'), bill.taxablePaise),
    taxes.map(({ name, field }) => amountRow(name + rate, bill[field])),
  ];
}

function rateTable(bill, rates, t) {
  const columns = [{ name: t('receipt.taxableColumn'), field: 'taxablePaise' }, ...taxesOf(bill)];
  return table(
    ['GST', ...columns.map(({ name }) => name)],
    rates.map((rate) => [
      formatPercent(rate.gstRateBp),
      ...columns.map(({ field }) => formatAmount(rate[field])),
    ]),
  );
}

const paymentRows = (bill, t) => [
  unlessZero(t('receipt.cash'), bill.paidCashPaise + bill.changePaise),
  unlessZero(t('receipt.change'), bill.changePaise),
  unlessZero('UPI', bill.paidUpiPaise),
  bill.upiRef && pair(t('receipt.upiRef'), bill.upiRef),
  unlessZero(t('receipt.credit'), bill.creditPaise),
];

function khataRows({ seller, billNo, creditPaise, previousBalancePaise }, { t, reprint }) {
  const previousPaise = previousBalancePaise ?? 0;
  const newPaise = previousPaise + creditPaise;
  // An advance has already paid its share of this bill.
  const unpaidPaise = Math.min(creditPaise, newPaise);
  const { upiId } = seller;
  return [
    rule(),
    amountRow(
      t(previousPaise < 0 ? 'receipt.previousAdvance' : 'receipt.previousBalance'),
      Math.abs(previousPaise),
    ),
    amountRow(t(newPaise < 0 ? 'receipt.newAdvance' : 'receipt.newBalance'), Math.abs(newPaise), {
      style: 'strong',
    }),
    // The bill may have been paid since it was first printed.
    !reprint &&
      upiId &&
      unpaidPaise > 0 &&
      qr(
        upiLink({ upiId, payeeName: seller.name, amountPaise: unpaidPaise, note: billNo }),
        t('receipt.payByUpi', { amount: formatRupees(unpaidPaise), upiId }),
      ),
  ];
}

const savingOn = ({ mrpPaise, qtyMilli, payablePaise }) =>
  mrpPaise == null ? 0 : Math.max(0, amountFor(mrpPaise, qtyMilli) - payablePaise);

// The one layout of a saved bill. `t` gives the words of `language`.
export function billSlip(bill, { t, language, reprint = false }) {
  const taxed = isTaxed(bill);
  const rates = taxByRate(bill.lines);
  const active = bill.status !== 'cancelled';
  const savedPaise = sumBy(bill.lines, savingOn);
  return slip(
    headerRows(bill, { t, reprint }),
    partyRows(bill, { t, language }),
    rule(),
    bill.lines.map((line) => lineRows(line, taxed)),
    rule(),
    amountRow(t('receipt.subtotal', { count: bill.lines.length }), bill.subtotalPaise),
    unlessZero(t('receipt.discount'), -bill.discountPaise),
    taxed && taxRows(bill, rates, t),
    unlessZero(t('receipt.roundOff'), bill.roundOffPaise),
    pair(t('receipt.total'), formatRupees(bill.totalPaise), { style: 'large' }),
    paymentRows(bill, t),
    taxed && rates.length > 1 && [rule(), rateTable(bill, rates, t)],
    active && bill.creditPaise > 0 && khataRows(bill, { t, reprint }),
    rule(),
    active &&
      savedPaise >= MIN_SAVING_PAISE &&
      centred(t('receipt.saved', { amount: formatRupees(savedPaise) }), 'strong'),
    active
      ? linesOf(bill.seller.footer || t('receipt.thanks'), centred)
      : centred(t('receipt.cancelled'), 'strong'),
  );
}
