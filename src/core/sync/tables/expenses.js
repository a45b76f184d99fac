export const EXPENSES_TABLES = {
  expenses: {
    day: 'text',
    category: 'text',
    amountPaise: 'integer',
    mode: 'text', // cash or upi
    note: 'text?',
    createdAt: 'integer',
    deleted: 'boolean',
  },
};
