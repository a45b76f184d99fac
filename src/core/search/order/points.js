/**
 * What each feature adds to a reading of an order. The reading with the most points wins.
 * The scale is that of a search's `fit`, where a word spelt as in the catalogue costs 0 and a typo about 20.
 */
export const POINTS = {
  // Each item costs a little, so that words stay in one name when they can.
  item: -6,

  // How an item's amounts were said
  noAmount: -5,
  amountAfterName: -1,
  secondAmount: -2,
  amountOfEach: -3,
  range: -2,
  largeCount: -2, // "ande 30"
  hugeCount: -8,
  unitAlone: -7, // "kilo aloo"
  unitUnsaid: -3, // "Colgate 100" for grams, "do kilo cheeni 90" for rupees
  priceFirst: -6, // "50 rupaye dhaniya", with no "ka"

  // How its name was said
  numberLeadsName: 7, // "5 Star"
  numberEndsName: -3, // "Godrej No 1"
  countInName: -20, // "2 butter" as Act II Butter Popcorn
  thingAndThing: -20, // "onions and tomatoes" as one name
  lateDescription: -1, // "chawal do kilo mota wala"
  lateName: -3, // "Amul ke do packet butter"
  lateThing: -8, // "chawal do kilo basmati"
  descriptionAlone: -20, // "mota wala" as an item of its own
  acrossGap: [0, -1, -4, -12, -6], // by GAP, for each gap inside an item

  // How one item follows another
  changeOfOrder: -1.5, // the quantity changes sides
  namesTouch: -3, // "aloo pyaz"
  compoundSplit: -50, // "lobia dal" as lobia and dal

  // Words outside any item
  talk: -2,
  purpose: -9, // "kheer ke liye"
  numberInTalk: -6,
  talkBesideItem: -16,
  correctedAmount: -4,
  loneAmount: -25,
  strayWords: -28,
  lastResort: -60,

  // What the catalogue says. None is above 0, so a piece's form alone sets the most that it can score.
  flavoursOnly: -16, // "aloo pyaz" as Potato Crackers, Cream and Onion
  chanceMatch: -12,
  misheard: -6, // less the distance
  wordLeftOut: -12,
  gradeLeftOut: -4,
  unknownItem: -30,
  unknownWord: -4,
  unknownWithGoods: -14, // for each further thing that an unknown name swallows
  neverSold: -1,
};
