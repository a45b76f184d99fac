export const DRAWER_TABLES = {
  // Cash that went in or out for no sale, khata payment, expense or purchase.
  drawerMoves: {
    day: 'text',
    amountPaise: 'integer', // above zero was put in
    note: 'text?',
    reversesId: 'text?', // a mistake is undone by its opposite, on the same day
    createdAt: 'integer',
  },
  // These two have at most one row for a day, whose id derives from it.
  drawerFloats: {
    day: 'text',
    floatPaise: 'integer', // typed, in place of what the last close left
  },
  drawerCloses: {
    day: 'text',
    expectedPaise: 'integer @close',
    countedPaise: 'integer @close',
    keptPaise: 'integer @close', // stays in the drawer as the next float
    noteCounts: 'json? @close', // { rupees: how many }; the rest of the count was coins
    closedAt: 'integer @close',
  },
};
