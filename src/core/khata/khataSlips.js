import { formatDay } from '../calendar/businessDay.js';
import { dayAndMonthText, periodText } from '../calendar/dateText.js';
import { formatPhone } from '../contacts/phone.js';
import { formatRupees } from '../money/format.js';
import { sumOf } from '../money/integers.js';
import { centred, heading, pair, picture, rule, slip, text } from '../receipt/slip.js';
import { entryKind } from './entries.js';
import { balanceText, entryText, totalsByKind } from './khataText.js';

// A WhatsApp draft travels in a link, which can't be of any length. Older lines are summed in one.
const MOST_ENTRIES = 30;

const top = (t, { shop, customer }, title) => [
  heading(shop.name),
  shop.phone && centred(formatPhone(shop.phone)),
  rule(),
  centred(title, 'strong'),
  text(`${t('bills.customer')}: ${customer.name}`),
];

const balanceRow = (t, label, paise, options) => pair(label, balanceText(t, paise, formatRupees), options);

export function receiptSlip(t, { shop, logo, customer, entry, today }) {
  return slip(
    logo && picture(logo),
    top(t, { shop, customer }, t(`khata.receiptTitles.${entryKind(entry)}`)),
    text(`${t('common.date')}: ${formatDay(entry.day)}`),
    rule(),
    pair(t(`modes.${entry.mode}`), formatRupees(Math.abs(entry.amountPaise)), { style: 'large' }),
    entry.note && text(entry.note),
    rule(),
    balanceRow(t, t('khata.balanceOn', { day: formatDay(today) }), customer.balancePaise),
    rule(),
    centred(t('khata.reminderThanks')),
  );
}

export function statementSlip(t, { shop, customer, statement }) {
  const { period, entries, openingPaise, closingPaise } = statement;
  const earlier = entries.slice(0, -MOST_ENTRIES);
  const signed = (paise) => `${paise > 0 ? '+' : ''}${formatRupees(paise)}`;
  return slip(
    top(t, { shop, customer }, t('khata.statementTitle')),
    text(periodText(t, period)),
    rule(),
    balanceRow(t, t('khata.opening'), openingPaise),
    earlier.length > 0 &&
      pair(t('khata.earlierEntries', { count: earlier.length }), signed(sumOf(earlier, 'amountPaise'))),
    entries
      .slice(-MOST_ENTRIES)
      .map((entry) =>
        pair(`${dayAndMonthText(t, entry.day)} · ${entryText(t, entry)}`, signed(entry.amountPaise)),
      ),
    rule(),
    totalsByKind(t, entries).map(({ label, paise }) => pair(label, formatRupees(paise))),
    balanceRow(t, t('khata.closing'), closingPaise, { style: 'strong' }),
    closingPaise > 0 && shop.upiId && text(t('khata.reminderUpi', { upiId: shop.upiId })),
  );
}
