import { aboveZero, amount, chosen, readForm, required, text } from '../forms/rules.js';

export const MONEY_MODES = ['cash', 'upi'];

export const udharRules = {
  amountPaise: aboveZero(required(amount(), 'khata.amountRequired')),
  note: text(200),
};

export const repaymentRules = { ...udharRules, mode: chosen('cash') };

// For a preview while typing: 0 until the text is an amount.
export const typedAmountPaise = (typed) =>
  readForm({ amountPaise: udharRules.amountPaise }, { amountPaise: typed }).values.amountPaise ?? 0;
