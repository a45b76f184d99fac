import once from 'lodash/once.js';
import { createLexicon } from '../index/lexicon.js';
import { allSounds, hindiSounds } from '../text/sounds.js';
import { fold } from '../text/tokens.js';
import { BRANDS, WELL_KNOWN_BRANDS } from './brands.js';
import { DESCRIPTIONS, PACKAGING, QUALITIES } from './descriptions.js';
import { FLAVOURING_FOODS, PREPARED_FOODS } from './foods.js';
import { HOUSEHOLD_GOODS, PUJA_GOODS, STATIONERY, TOILETRIES } from './goods.js';
import { OTHER_TRADES } from './otherTrades.js';
import { HONORIFICS, SHORT_FORMS } from './people.js';
import { FRUIT, HERBS, VEGETABLES } from './produce.js';
import { DRY_FRUIT, FORMS, GRAINS, MILLED_GOODS, PULSES, SEASONINGS } from './staples.js';

/** What a word says about a product. The highest role in a name is what the product is: "Lemon Soap" is soap. */
export const ROLE = { packaging: -1, description: 0, ingredient: 1, flavouring: 2, goods: 3 };

// One thing to a line: its names, parted by commas. After ">" come kinds and brands of it, which a search
// for the thing also finds, though not the other way round.
const GROCERY = [
  [ROLE.packaging, [PACKAGING]],
  [ROLE.description, [DESCRIPTIONS]],
  [ROLE.description, [BRANDS], { isBrand: true }],
  [ROLE.description, [QUALITIES], { isQuality: true }],
  [ROLE.ingredient, [GRAINS], { isStaple: true }],
  [ROLE.ingredient, [PULSES], { isPulse: true, isStaple: true }],
  [ROLE.ingredient, [SEASONINGS, DRY_FRUIT, HERBS]],
  [ROLE.ingredient, [VEGETABLES, FRUIT], { isProduce: true }],
  [ROLE.flavouring, [FORMS], { isForm: true, isStaple: true }],
  [ROLE.flavouring, [MILLED_GOODS], { isStaple: true }],
  [ROLE.flavouring, [FLAVOURING_FOODS]],
  [ROLE.goods, [PREPARED_FOODS, TOILETRIES, HOUSEHOLD_GOODS, PUJA_GOODS, STATIONERY]],
  [ROLE.description, [OTHER_TRADES], { isSeldomStocked: true }],
];

const PEOPLE = [
  [ROLE.packaging, [HONORIFICS]],
  [ROLE.description, [SHORT_FORMS]],
];

// A query is also tried without these, so "kapde ka sabun" serves for "kapde wala sabun" too.
const OF = / (?:ka|का)(?= )/g;

const toPhrases = (list) => (list ? list.split(', ').map((phrase) => phrase.split(' ')) : []);

function readThings(sections) {
  return sections.flatMap(([role, lists, traits]) =>
    fold(lists.map((list) => list.trim()).join('\n'))
      .replace(OF, '')
      .split('\n')
      .map((line) => {
        const [names, kinds] = line.split(' > ');
        return { role, ...traits, names: toPhrases(names), kinds: toPhrases(kinds) };
      }),
  );
}

function buildVocabulary(sections) {
  const entries = new Map();
  const things = readThings(sections);
  for (const thing of things) {
    for (const words of thing.names) {
      const text = words.join(''); // so that "kali mirch" and "kalimirch" are one name
      const { role, isSeldomStocked = false } = thing;
      if (!entries.has(text))
        entries.set(text, {
          text,
          words,
          things: [],
          role,
          isSeldomStocked,
          sounds: null,
          consonants: null,
          kindWords: null,
        });
      entries.get(text).things.push(thing);
    }
  }
  const all = [...entries.values()];
  const sounds = hindiSounds([...entries.keys()]);
  const lexicon = createLexicon();
  const pairsByLastWord = new Map();
  all.forEach((entry, at) => {
    entry.sounds = [sounds[at]];
    lexicon.add(entry);
    if (entry.words.length !== 2) return;
    const [first, last] = entry.words;
    if (!pairsByLastWord.has(last)) pairsByLastWord.set(last, new Map());
    pairsByLastWord.get(last).set(first, entry);
  });
  return { ...lexicon, things, pairsEndingIn: (word) => pairsByLastWord.get(word) };
}

/** The grocery vocabulary as a lexicon, built on first use so that it costs nothing as the app loads. */
export const groceryVocabulary = once(() => buildVocabulary(GROCERY));

/** For customers, where Madhu is not Honey. */
export const peopleVocabulary = once(() => buildVocabulary(PEOPLE));

export const wellKnownBrands = once(() => {
  const lexicon = createLexicon();
  allSounds(WELL_KNOWN_BRANDS).forEach((sounds, at) => lexicon.add({ text: WELL_KNOWN_BRANDS[at], sounds }));
  return lexicon;
});

/** Whether a word is listed as a kind or brand of something that a name stands for. */
export function isKindOf(text, name) {
  name.kindWords ??= new Set(name.things.flatMap(({ kinds }) => kinds.map((words) => words.join(''))));
  return name.kindWords.has(text);
}

export const shareMeaning = (one, other) => one.things.some((thing) => other.things.includes(thing));
