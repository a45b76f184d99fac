export const PRINTING_TABLES = {
  // It has the id of its bill or return. One with no row was never printed.
  printStates: { state: 'text' }, // begun or sent
  // What the shop's paper shows beyond its profile. There is one row.
  letterheads: {
    logo: 'json?', // what makeLogo() gives
    fssai: 'text?',
  },
};
