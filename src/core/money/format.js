import { assertInteger } from './integers.js';

// Intl is slow on cheap phones, and its output differs between Hermes and browsers.
const groupIndian = (digits) => digits.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');

function toParts(value, places) {
  const digits = String(Math.abs(assertInteger(value, 'value'))).padStart(places + 1, '0');
  return { sign: value < 0 ? '-' : '', whole: digits.slice(0, -places), fraction: digits.slice(-places) };
}

const withoutTrailingZeros = (fraction) => `.${fraction}`.replace(/\.?0*$/, '');

// 1,05,450.50
export function formatAmount(paise) {
  const { sign, whole, fraction } = toParts(paise, 2);
  return `${sign}${groupIndian(whole)}.${fraction}`;
}

// ₹1,05,450.50
export const formatRupees = (paise) => `${paise < 0 ? '-' : ''}₹${formatAmount(Math.abs(paise))}`;

// ₹48 and ₹48.50, for cards, chips and chart labels.
export const formatRupeesShort = (paise) => formatRupees(paise).replace(/\.00$/, '');

// 1,250.5
export function formatQty(qtyMilli) {
  const { sign, whole, fraction } = toParts(qtyMilli, 3);
  return `${sign}${groupIndian(whole)}${withoutTrailingZeros(fraction)}`;
}

export const formatCount = (count) => formatQty(count * 1000);

// 2.5%
export const formatPercent = (rateBp) => `${formatQty(rateBp * 10)}%`;

// With no grouping or sign of currency, for input fields, links and files: 105450.50 and 48.
export const plainAmount = (paise) => formatAmount(paise).replace(/,|\.00$/g, '');

export const plainQty = (qtyMilli) => formatQty(qtyMilli).replace(/,/g, '');
