import { dayText } from '../calendar/dateText.js';
import { formatRupees } from '../money/format.js';
import { centred, heading, pair, rule, slip, text } from '../receipt/slip.js';
import { summarySections } from './sections.js';

const sectionRows = ({ title, rows, note }) => [
  rule(),
  text(title, { style: 'strong' }),
  rows.map(({ label, detail, paise, kind }) => [
    pair(label, formatRupees(paise), { style: kind === 'plain' ? 'plain' : 'strong' }),
    detail && text(`(${detail})`),
  ]),
  note && text(note),
];

export const daySlip = (t, shop, { title, day, sections }) =>
  slip(heading(shop.name), centred(title, 'strong'), centred(dayText(t, day)), sections.map(sectionRows));

export const summarySlip = (t, shop, summary) =>
  daySlip(t, shop, {
    title: t('reports.summaryTitle'),
    day: summary.period.from,
    sections: summarySections(t, summary),
  });
