import { aboveZero, amount, chosen, required, text, typed } from '../forms/rules.js';
import { InputError } from '../InputError.js';
import { toAsciiDigits } from '../money/parse.js';

export const NOTES = [500, 200, 100, 50, 20, 10];

export const noteField = (rupees) => `notes${rupees}`;

const noteCount = typed((typedCount) => {
  const digits = toAsciiDigits(typedCount);
  if (!/^\d{1,4}$/.test(digits)) throw new InputError('drawer.badCount');
  return Number(digits);
});

// What was left in a hidden field must not stop the form.
const shownIf = (byNote, rule) => ({
  ...rule,
  read: (input, form) => (form.byNote === byNote ? rule.read(input, form) : null),
});

export const floatRules = { amountPaise: required(amount()) };

export const moveRules = { amountPaise: aboveZero(required(amount())), note: text(200) };

export const closeRules = {
  byNote: chosen(false),
  countedPaise: shownIf(false, required(amount())),
  ...Object.fromEntries(NOTES.map((rupees) => [noteField(rupees), shownIf(true, noteCount)])),
  coinsPaise: shownIf(true, amount()),
  keptPaise: amount(),
};

// The count that closeRules' values hold.
export function countOf(values) {
  if (!values.byNote) return { countedPaise: values.countedPaise ?? null, noteCounts: null };
  const counts = NOTES.map((rupees) => [rupees, values[noteField(rupees)]]).filter(([, count]) => count);
  const noteCounts = Object.fromEntries(counts);
  return { countedPaise: notesPaise(noteCounts) + (values.coinsPaise ?? 0), noteCounts };
}

const notesPaise = (noteCounts) =>
  NOTES.reduce((sum, rupees) => sum + rupees * 100 * (noteCounts[rupees] ?? 0), 0);

export const coinsOf = ({ countedPaise, noteCounts }) => countedPaise - notesPaise(noteCounts);

// A saved close as closeRules' values, to count again from.
export function valuesOf(close) {
  const { countedPaise, keptPaise, noteCounts } = close;
  return {
    countedPaise,
    keptPaise: keptPaise === countedPaise ? null : keptPaise,
    ...(noteCounts && {
      byNote: true,
      coinsPaise: coinsOf(close) || null,
      ...Object.fromEntries(NOTES.map((rupees) => [noteField(rupees), noteCounts[rupees]])),
    }),
  };
}
