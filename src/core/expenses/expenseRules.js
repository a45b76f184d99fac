import { aboveZero, amount, chosen, required, text } from '../forms/rules.js';

// Stored as these words, and shown in the device's language.
export const EXPENSE_CATEGORIES = [
  'rent',
  'salary',
  'electricity',
  'transport',
  'packaging',
  'tea',
  'phone',
  'repairs',
  'other',
];

export const expenseRules = {
  amountPaise: aboveZero(required(amount(), 'khata.amountRequired')),
  category: required(chosen(), 'expenses.categoryRequired'),
  day: required(chosen()),
  mode: chosen('cash'),
  note: text(200),
};

// A newer app may know more categories, and those show as stored.
export const categoryName = (category, t) =>
  EXPENSE_CATEGORIES.includes(category) ? t(`expenses.categories.${category}`) : category;
