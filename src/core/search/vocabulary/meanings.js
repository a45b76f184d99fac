// What a word of an order means in any shop, whatever this one stocks.
import once from 'lodash/once.js';
import { collect } from '../index/quality.js';
import { soundDistance } from '../text/distance.js';
import { remembering } from '../text/remember.js';
import { toSpoken } from '../text/sounds.js';
import { WELL_KNOWN_BRANDS } from './brands.js';
import { groceryVocabulary, isKindOf, ROLE, wellKnownBrands } from './vocabulary.js';

// What a word means in an order when nothing more is said. Any name of the thing on the left will do.
const USUAL_KINDS = `
dal = toor dal
oil = cooking oil
refined = refined oil
atta = chakki atta
turmeric = turmeric powder
chilli = green chilli
chana = kala chana
biscuit = parle g
bread = white bread
maggi = maggi 2 minute noodles
parleg = parle g original
surf = surf detergent powder
surf excel = surf excel detergent powder
detergent = detergent powder
colgate = colgate strong teeth
vim = vim bar
brush = toothbrush
masala = garam masala
`;

const SLACK_WHEN_MISHEARD = 3;
const MOST_ALIKES = 3;

const kindsAndBrands = once(() => {
  const words = new Set(WELL_KNOWN_BRANDS);
  for (const { kinds } of groceryVocabulary().things) for (const kind of kinds) words.add(kind.join(''));
  return words;
});

// The vocabulary's entry for a word, its singular, or another spelling of it.
const entryFor = remembering((word) => {
  const { get, withSound } = groceryVocabulary();
  const listed = get(word) ?? get(word.replace(/(?:s|्स)$/, ''));
  if (listed || word.length < 4 || kindsAndBrands().has(word)) return listed;
  return withSound(toSpoken(word).sounds[0])[0];
}, 2000);

export const roleOf = (word) => entryFor(word)?.role ?? ROLE.description;

/** The things that a word names, each with its `names` and traits such as `isProduce`. */
export const thingsNamed = (word) => entryFor(word)?.things ?? [];

/** Whether a word is a thing that shops sell, or a well-known brand. */
export function namesGoods(word) {
  if (!word) return false;
  if (kindsAndBrands().has(word)) return true;
  const entry = entryFor(word);
  if (entry)
    return entry.role > ROLE.description || entry.isSeldomStocked || entry.things[0].isBrand === true;
  return toSpoken(word).sounds.some(
    (sound) => sound.length > 2 && wellKnownBrands().withSound(sound).length > 0,
  );
}

/** Whether words are one listed name of goods, whatever each means alone: "custard apple", "5 star". */
export function areOneName(...words) {
  const text = words.map(String).join('');
  return kindsAndBrands().has(text) || (Boolean(groceryVocabulary().get(text)) && namesGoods(text));
}

/** Whether any of these words names goods, alone or with the next: "good day". */
export const holdsGoods = (words) =>
  words.some((word, at) => namesGoods(word) || areOneName(word, words[at + 1]));

/** Whether a word only says what a thing is like, or how it is packed. */
export const isDescription = (word) =>
  roleOf(word) === ROLE.packaging || thingsNamed(word)[0]?.isQuality === true;

/** Whether `later` words are a listed kind or brand of the thing that `words` name: "basmati" of "chawal". */
export function namesKindOf(later, words) {
  const thing = words.length <= 2 && entryFor(words.join(''));
  if (!thing) return false;
  const text = later.join('');
  const brands = toSpoken(text).sounds.flatMap((sound) => wellKnownBrands().withSound(sound));
  const spellings = [
    text,
    ...thingsNamed(text).map(({ names }) => names[0].join('')),
    ...brands.map((brand) => brand.text),
  ];
  return spellings.some((spelling) => isKindOf(spelling, thing));
}

// A thing is known by its entry, and a brand by its sounds.
const meaningsOf = (text) => (entryFor(text) ? [entryFor(text).things[0]] : toSpoken(text).sounds);

const usualKinds = once(() => {
  const rows = USUAL_KINDS.trim()
    .split('\n')
    .map((line) => line.split(' = '));
  return new Map(
    rows.flatMap(([name, kind]) => meaningsOf(name.replaceAll(' ', '')).map((key) => [key, kind])),
  );
});

/** What to search for when these words are all that an order says, such as "toor dal" for दाल. */
export const usualKindOf = (words) =>
  words.length > 2
    ? undefined
    : meaningsOf(words.join(''))
        .map((key) => usualKinds().get(key))
        .find(Boolean);

/** The goods that a misheard word may be, nearest first, as `{ words, distance }`. */
export function soundAlikes(word) {
  const said = toSpoken(word);
  const names = collect((offer) =>
    groceryVocabulary().findNearSounds(said, offer, true, SLACK_WHEN_MISHEARD),
  );
  return [...names.keys()]
    .filter(({ text }) => namesGoods(text))
    .map(({ words, things, sounds }) => ({
      words,
      thing: things[0],
      distance: soundDistance(said.sounds[0], sounds[0], Infinity),
    }))
    .sort((one, other) => one.distance - other.distance)
    .filter(({ thing }, at, all) => all.findIndex((other) => other.thing === thing) === at)
    .slice(0, MOST_ALIKES);
}
