import { aboveZero, amount, chosen, readForm, required, text } from '../forms/rules.js';

export const MONEY_MODES = ['cash', 'upi'];

export const entryRules = {
  amountPaise: aboveZero(required(amount(), 'khata.amountRequired')),
  mode: chosen('cash'),
  day: chosen(),
  note: text(200),
};

export const correctionRules = { ...entryRules, sign: chosen(1), customerId: chosen() };

// For a preview while typing: 0 until the text is an amount.
export const typedAmountPaise = (typed) =>
  readForm({ amountPaise: entryRules.amountPaise }, { amountPaise: typed }).values.amountPaise ?? 0;
