import { hasQuantity } from './order/amounts.js';
import { bestReading } from './order/bestReading.js';
import { applyCorrections } from './order/corrections.js';
import { readItem, toItem } from './order/item.js';
import { nearestTo } from './order/naming.js';
import { GAP, toPassages } from './order/phrasing.js';
import { listPieces } from './order/pieces.js';
import { isWeighedOut } from './order/quantity.js';
import { MOST_ORDER_LENGTH } from './text/lineBreaks.js';
import { hindiSounds } from './text/sounds.js';
import { namesGoods, roleOf } from './vocabulary/meanings.js';
import { ROLE } from './vocabulary/vocabulary.js';

const MOST_MISSES = 150;
const SHOWN_OF_REST = 30;

const marked = (item, check, more) => ({ ...item, isGuess: true, check, ...more });

const unknownItem = (name, place) => ({
  name,
  place,
  words: [],
  asked: {},
  product: null,
  qtyMilli: 1000,
  choices: [],
});

// A search that finds nothing is the slowest kind. Text with this many is no order, so its unknown words stay unknown.
function withLimitedGuessing({ rank, hasWord }) {
  const misses = new Set();
  return (text, limit) => {
    const isKnown = (word) => hasWord(word) || namesGoods(word);
    if (misses.size > MOST_MISSES && (text.split(' ').length > 2 || !text.split(' ').every(isKnown)))
      return [];
    const matches = rank(text, limit);
    if (matches.length === 0) misses.add(text);
    return matches;
  };
}

function readPassage({ words, cues }, next, shop) {
  const ends = {
    followsCue: cues.some(({ kind }) => !kind.endsWith('Last')),
    leadsCue: next?.cues.length > 0,
  };
  const piecesAt = listPieces(words, shop, ends);
  // The "rajma" of "do kilo lauki rajma nahi chahiye" needs no pause before it.
  if (ends.leadsCue) for (const piece of piecesAt.flat()) piece.isMention = piece.end === words.length;
  return bestReading(piecesAt, words, (piece) =>
    readItem(piece, shop, !next && piece.endsInName && piece.end === words.length),
  );
}

// A passage's items, and what could not be placed, which has `text` in place of `words`.
function toLines(pieces, { words, mayLackCount }, passageNumber) {
  const hasAmount = (piece) => piece?.kind === 'item' && hasQuantity(piece.item.asked);
  return pieces.flatMap((piece, at) => {
    const place = `${passageNumber}.${piece.start}`;
    if (piece.kind === 'talk') return [];
    if (piece.kind !== 'item') return { text: piece.text, asked: piece.asked ?? {}, place };
    // In "Maggi do Lux", the two may belong to either.
    const mayShareAmount =
      (words[piece.start].gap === GAP.none && hasAmount(pieces[at - 1])) ||
      (words[piece.end]?.gap === GAP.none && hasAmount(pieces[at + 1]));
    const hasAfterthought = piece.late?.end === piece.end || Boolean(pieces[at + 1]?.text);
    const item = { ...piece.item, place, hasAfterthought };
    if (mayLackCount && at === 0 && item.product && !isWeighedOut(item.product))
      return marked(item, 'quantity');
    return !hasAmount(piece) && (mayShareAmount || (piece.setting && pieces.some(hasAmount)))
      ? marked(item, 'noQuantity')
      : item;
  });
}

// Nothing is dropped unseen: what could not be placed marks the item beside it, or is an unknown item itself.
function withLeftoversMarked(lines) {
  const items = lines.filter((line) => line.words);
  if (items.length === 0 && lines.length > 0)
    return [unknownItem(lines.map(({ text }) => text).join(' '), '0.0')];
  let at = -1;
  for (const line of lines) {
    if (line.words) at += 1;
    else {
      const item = items[Math.max(0, at)];
      items[Math.max(0, at)] = marked(item, 'unread', { unread: `${item.unread ?? ''} ${line.text}`.trim() });
    }
  }
  return items;
}

// "aloo aur pyaz do do kilo". The amount reaches as far as the next item that has its own.
function shareAmountOfEach(items, withAmounts) {
  const shared = [...items];
  const lacksAmount = (item) => item?.words && !hasQuantity(item.asked);
  items.forEach(({ asked }, source) => {
    if (!Object.values(asked).some(({ isEach }) => isEach)) return;
    const step = lacksAmount(shared[source - 1]) ? -1 : 1;
    for (let at = source + step; lacksAmount(shared[at]); at += step)
      shared[at] = withAmounts(shared[at], asked);
  });
  return shared;
}

// Two lines are about one thing if they have a key in common: their words, or their product when it is loose or sounds
// the same. A list may be written in one script or language, and added to by voice in another.
function thingKeys({ words, product, isDoubtful }) {
  const name = words.filter((word) => roleOf(word) !== ROLE.packaging);
  if (!product || isDoubtful) return [name.join(' ')];
  return [name.join(' '), isWeighedOut(product) ? product : `${product.id}:${hindiSounds(name)}`];
}

// A recogniser may write a phrase twice, and a speaker may mean a correction without saying so.
function withRepeatsMarked(items) {
  const seen = new Set();
  const keys = items.map(thingKeys);
  // "Cheeni khatam ho gayi, do kilo cheeni bhejo" orders it once. But what is said of it afterwards, as in
  // "cheeni wapas", may take it back in words that no list holds.
  const counted = new Set(keys.filter((_, at) => hasQuantity(items[at].asked)).flat());
  const isMention = items.map(
    ({ asked, unread }, at) => !hasQuantity(asked) && !unread && keys[at].some((key) => counted.has(key)),
  );
  const lastMentions = new Map(keys.flatMap((own, at) => (isMention[at] ? own.map((key) => [key, at]) : [])));
  return items.flatMap((item, at) => {
    if (isMention[at]) return [];
    const isRepeat = item.product && seen.has(item.product);
    seen.add(item.product);
    const checked = keys[at].some((key) => lastMentions.get(key) > at) ? marked(item, 'correction') : item;
    return isRepeat ? marked(item, 'repeated', { checkAlone: checked.check }) : checked;
  });
}

/**
 * An order's `items`, the `customerName` whose khata it goes in, the words `passedOver` as talk though they are not
 * known to be, and a `score` that is higher the better it all fits this shop. docs/search.md explains the method.
 * `isCorrected` says that an item with a quantity was taken back.
 * `habits` may tell `usualQtyMilli(productId)` and `isCustomer(name)`.
 */
export function readOrder(text, productSearch, { usualQtyMilli = () => undefined, isCustomer } = {}) {
  const shop = { ...productSearch, rank: withLimitedGuessing(productSearch), usualQtyMilli };
  const withAmounts = (item, asked) => toItem({ ...item, asked }, shop).item;
  const { passages, customerName } = toPassages(text.slice(0, MOST_ORDER_LENGTH), shop, isCustomer);
  const readings = passages.map((passage, at) => readPassage(passage, passages[at + 1], shop));
  const lines = applyCorrections(
    passages.map((passage, at) => ({ cues: passage.cues, lines: toLines(readings[at], passage, at) })),
    withAmounts,
    shop,
  );
  const items = withRepeatsMarked(withLeftoversMarked(shareAmountOfEach(lines, withAmounts))).map((item) =>
    item.product ? item : { ...item, choices: [...new Set(nearestTo(item.words, shop))] },
  );
  if (text.length > MOST_ORDER_LENGTH)
    items.push(unknownItem(`${text.slice(MOST_ORDER_LENGTH, MOST_ORDER_LENGTH + SHOWN_OF_REST)}…`, 'rest'));
  const pieces = readings.flat();
  return {
    items,
    customerName,
    isCorrected: lines.length < pieces.filter(({ item }) => item?.product && hasQuantity(item.asked)).length,
    passedOver: pieces.filter(({ kind, text }) => kind === 'talk' && text).map((piece) => piece.text),
    score: pieces.reduce((sum, { score }) => sum + score, 0),
  };
}

/**
 * Reads an order, spoken, typed or pasted, in Hindi, Hinglish or English: "do packet Maggi aur aadha kilo cheeni".
 * Gives its items in the order said, each with:
 * - `product`, or null when nothing fits, and other `choices`,
 * - `qtyMilli` in the product's unit, or in its `pack` if one was named, with `amountPaise` when asked for by value,
 * - `offeredPricePaise` when a rate was said that is not the shop's,
 * - `isDoubtful` when the product is only the nearest that the shop has,
 * - `isGuess` when the line needs a look, and `check` for why,
 * - the `name` that was said, and the amounts `asked`, for `quantityFor` to apply to another product,
 * - `place`, which stays the same when more is said.
 */
export const parseSpokenOrder = (text, productSearch) => readOrder(text, productSearch).items;
