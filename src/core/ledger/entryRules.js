import { aboveZero, amount, chosen, required, text } from '../forms/rules.js';

export const MONEY_MODES = ['cash', 'upi'];

export const udharRules = {
  amountPaise: aboveZero(required(amount(), 'khata.amountRequired')),
  note: text(200),
};

export const repaymentRules = { ...udharRules, mode: chosen('cash') };
