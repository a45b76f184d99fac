import JsBarcode from 'jsbarcode';
import chunk from 'lodash/chunk.js';
import { addDays, formatDay } from '../calendar/businessDay.js';
import { aboveZero, checked, chosen, quantity, required, typed } from '../forms/rules.js';
import { chargesGst } from '../gst/rates.js';
import { InputError } from '../InputError.js';
import { formatQty, formatRupees } from '../money/format.js';
import { amountFor, scale } from '../money/integers.js';
import { toAsciiDigits } from '../money/parse.js';
import { packKey } from '../products/packs.js';
import { priceWithGst } from '../products/product.js';
import { hasCheckDigit } from '../search/barcode.js';
import { MEASURED_UNITS } from '../stock/units.js';
import { derivedId } from '../sync/derivedId.js';
import { sellerRows } from './billSlip.js';
import { html } from './html.js';
import { wrap } from './paper/wrap.js';
import { bars, centred, pair, rule, slip, text, wordsOf } from './slip.js';
import { rowsHtml } from './slipHtml.js';

// Ten sheets.
export const MAX_LABELS = 240;
const MAX_SHELF_DAYS = 1825;
// Six digits in the barcode.
const MAX_NET_BASE_UNITS = 999_999;
// Bars need two dots each, and the narrow roll has 384.
const MAX_MODULES = 192;
// GS1 leaves 04 to each company for use in its own shops. Scales use 20 to 29.
const IN_STORE_PREFIX = '04';
// JsBarcode's letter for the mark that begins a GS1 code.
const FNC1 = '\xcf';

// What a label names and prices: a product, or one of its packs, which is sold whole. Two devices may each have made
// the same pack, so its `key` is not from its id. `contents` is its net quantity, where that is known.
export function goodsOf(product, pack) {
  if (!pack) return { ...product, key: product.id };
  const { id: packId, factorMilli, salePricePaise, mrpPaise, barcodes } = pack;
  const { unit } = product;
  return {
    ...product,
    key: `${product.id}/${packKey(pack)}`,
    // The pack comes first, since a sticker cuts a long name short.
    name: `${pack.name} (${formatQty(factorMilli)} ${unit}): ${product.name}`,
    unit: 'pack',
    contents: netUnitsFor(product).includes(unit) ? { netMilli: factorMilli, netUnit: unit } : null,
    packId,
    salePricePaise,
    mrpPaise,
    barcodes,
  };
}

// The same on every device, so that two which label the same goods offline agree.
export function assignedCode(key, attempt) {
  const number = parseInt(derivedId('label', `${key}/${attempt}`).slice(-12), 16) % 1e10;
  const body = IN_STORE_PREFIX + String(number).padStart(10, '0');
  return [...'0123456789'].map((digit) => body + digit).find(hasCheckDigit);
}

function modulesOf(content, format) {
  const result = {};
  JsBarcode(result, content, { format, flat: true });
  return result.encodings.map(({ data }) => data).join('');
}

const isEan13 = (code) => /^\d{13}$/.test(code) && hasCheckDigit(code);
// A keyboard scanner is told from a person only by a code of some length.
const fitsCode128 = (code) => /^[!-~]{6,}$/.test(code) && modulesOf(code, 'CODE128').length <= MAX_MODULES;

// A packet of goods that are sold loose carries its weight or volume, so that a scan bills just that much.
const carriesQuantity = ({ product, packing }) => Boolean(packing && MEASURED_UNITS[product.unit]);

// The product's own barcode, if this label can show it.
export const usableCode = (label) =>
  label.product.barcodes.find((code) => isEan13(code) || (!carriesQuantity(label) && fitsCode128(code)));

// In thousandths of a gram, millilitre or piece.
const netBaseMilli = ({ netMilli, netUnit }) => netMilli * (MEASURED_UNITS[netUnit]?.size ?? 1);

function barsRow(label) {
  const { packing, product } = label;
  const code = usableCode(label) ?? label.spareCode;
  if (!carriesQuantity(label)) return bars(modulesOf(code, isEan13(code) ? 'EAN13' : 'CODE128'), code);
  const measure = MEASURED_UNITS[product.unit].base === 'g' ? '3103' : '3153';
  const held = String(netBaseMilli(packing) / 1000).padStart(6, '0');
  return bars(modulesOf(`${FNC1}010${code}${measure}${held}`, 'CODE128C'), `(01)0${code}(${measure})${held}`);
}

function pricesOf(label, shop) {
  const { product, packing } = label;
  const qtyMilli = carriesQuantity(label) ? netBaseMilli(packing) / MEASURED_UNITS[product.unit].size : 1000;
  const pricePaise = amountFor(product.salePricePaise, qtyMilli);
  return {
    pricePaise: priceWithGst({ ...product, pricePaise }, chargesGst(shop)),
    mrpPaise: product.mrpPaise == null ? null : amountFor(product.mrpPaise, qtyMilli),
  };
}

const LARGER_UNITS = { g: 'kg', ml: 'l' };

// Below a kilogram or litre, a packet states its contents and unit price by the gram or millilitre.
function statedNet(packing) {
  const base = MEASURED_UNITS[packing.netUnit]?.base ?? packing.netUnit;
  const milli = netBaseMilli(packing);
  return LARGER_UNITS[base] && milli >= 1_000_000
    ? { milli: milli / 1000, unit: LARGER_UNITS[base] }
    : { milli, unit: base };
}

function packedRows(label, { t, shop, fssai }) {
  const { packing } = label;
  const { pricePaise, mrpPaise } = pricesOf(label, shop);
  const mostPaise = mrpPaise ?? pricePaise;
  const { milli, unit } = statedNet(packing);
  const lastDay = packing.shelfDays ? addDays(packing.packedDay, packing.shelfDays) : label.expiryDay;
  return [
    pair(t('receipt.label.net'), `${formatQty(milli)} ${unit}`, { style: 'strong' }),
    pair('MRP', formatRupees(mostPaise), { style: 'strong' }),
    text(t('receipt.label.withTaxes')),
    pair(t('receipt.label.unitPrice'), `${formatRupees(scale(mostPaise, 1000, milli))}/${unit}`),
    pricePaise < mostPaise &&
      pair(t('receipt.label.ourPrice'), formatRupees(pricePaise), { style: 'strong' }),
    pair(t('receipt.label.packed'), formatDay(packing.packedDay)),
    lastDay && pair(t('receipt.label.bestBefore'), formatDay(lastDay)),
    rule(),
    centred(t('receipt.label.packedBy', { name: shop.name })),
    sellerRows({ ...shop, address: shop.address?.replace(/,?\s*\n\s*/g, ', ') }, t),
    fssai && centred(`FSSAI Lic. No. ${fssai}`),
  ];
}

function priceRows(label, { t, shop }) {
  const { pricePaise, mrpPaise } = pricesOf(label, shop);
  const { unit } = label.product;
  const each = (paise) => formatRupees(paise) + (MEASURED_UNITS[unit] ? `/${unit}` : '');
  return [
    mrpPaise > pricePaise && pair('MRP', each(mrpPaise)),
    pair(mrpPaise === pricePaise ? 'MRP' : t('receipt.label.ourPrice'), each(pricePaise), {
      style: 'strong',
    }),
    label.expiryDay && pair(t('receipt.label.bestBefore'), formatDay(label.expiryDay)),
  ];
}

// A label is { product, spareCode, count, expiryDay, packing }, its `product` being what goodsOf() gives.
// `packing` is null but for goods that the shop packs itself: { netMilli, netUnit, packedDay, shelfDays }.
export const labelSlip = (label, context) =>
  slip(
    text(label.product.name, { style: 'strong' }),
    (label.packing ? packedRows : priceRows)(label, context),
    barsRow(label),
  );

// The usual A4 sticker sheets, three labels of 63.5 mm across: 24 of 33.9 mm, or 12 of 72 mm.
const SHEETS = {
  small: { perSheet: 24, heightMm: 33.9, topMm: 12.9 },
  large: { perSheet: 12, heightMm: 72, topMm: 4.5 },
};

export const sheetFor = (labels) => (labels.some(({ packing }) => packing) ? SHEETS.large : SHEETS.small);

const SHEET_STYLES = html`<style>
  @page {
    margin: 0;
  }
  .sheet {
    display: grid;
    grid-template-columns: repeat(3, 63.5mm);
    column-gap: 2.5mm;
    justify-content: center;
  }
  .sheet + .sheet {
    break-before: page;
  }
  .label {
    display: flex;
    flex-direction: column;
    justify-content: center;
    padding: 1.5mm 2.5mm;
    font-size: 7.5pt;
    line-height: 1.25;
  }
  .label.roomy {
    font-size: 8.5pt;
  }
  .label hr {
    width: 100%;
    margin: 1mm 0;
    border: 0;
    border-top: 0.5pt solid black;
  }
  .label figure {
    margin: 0.8mm 0 0;
  }
</style>`;

// Two lines of a sticker.
const MAX_NAME_LETTERS = 64;
// A large sticker with more keeps the small one's type.
const MAX_ROOMY_LETTERS = 300;

function stickerRows(label, context) {
  const [start, rest] = wrap(label.product.name, (part) => part.length <= MAX_NAME_LETTERS);
  return labelSlip({ ...label, product: { ...label.product, name: rest ? `${start}…` : start } }, context);
}

// `skipped` stickers have already been peeled from the first sheet.
export function labelSheetHtml(labels, context, skipped = 0) {
  const sheet = sheetFor(labels);
  const stickers = labels.flatMap((label) => Array(label.count).fill(stickerRows(label, context)));
  function stickerHtml(rows) {
    const roomy = sheet === SHEETS.large && rows.flatMap(wordsOf).join('').length <= MAX_ROOMY_LETTERS;
    return html`<div class="label ${roomy && 'roomy'}" style="height: ${sheet.heightMm}mm">
      ${rowsHtml(rows)}
    </div>`;
  }
  const pages = chunk([...Array(skipped).fill([]), ...stickers], sheet.perSheet).map(
    (page) => html`<div class="sheet" style="padding-top: ${sheet.topMm}mm">${page.map(stickerHtml)}</div>`,
  );
  return html`${SHEET_STYLES}${pages}`;
}

// Loose goods are packed in their own measure. Anything else may hold a weight, a volume or a number of pieces.
export function netUnitsFor({ unit }) {
  const base = MEASURED_UNITS[unit]?.base;
  return base ? [base, LARGER_UNITS[base]] : ['g', 'kg', 'ml', 'l', 'pcs'];
}

const wholeNumber = (least, most) =>
  typed((given) => {
    const digits = toAsciiDigits(given);
    if (/^\d+$/.test(digits) && digits >= least && digits <= most) return Number(digits);
    throw new InputError('printing.labels.outOfRange', { least, most });
  });

const whenPacked = (rule) => ({
  ...rule,
  read: (input, form) => (form.packed ? rule.read(input, form) : null),
});

function checkNet(netMilli, { netUnit }) {
  const milli = netBaseMilli({ netMilli, netUnit });
  if (milli % 1000 !== 0 || milli > MAX_NET_BASE_UNITS * 1000) throw new InputError('printing.labels.badNet');
}

function parseFssai(given) {
  const digits = toAsciiDigits(given).replace(/[\s-]/g, '');
  if (!/^\d{14}$/.test(digits)) throw new InputError('printing.labels.badFssai');
  return digits;
}

export const labelRules = {
  count: required(wholeNumber(0, MAX_LABELS)),
  packed: chosen(false),
  netUnit: chosen(),
  netMilli: whenPacked(checked(required(aboveZero(quantity())), checkNet)),
  packedDay: chosen(),
  shelfDays: whenPacked(wholeNumber(1, MAX_SHELF_DAYS)),
  fssai: whenPacked(typed(parseFssai)),
};

export const sheetRules = ({ perSheet }) => ({ skipped: wholeNumber(0, perSheet - 1) });
