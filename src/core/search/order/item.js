import { packSizeOf } from '../text/sizes.js';
import { isDigits, wordSet } from '../text/tokens.js';
import { isDescription, namesGoods, namesKindOf, roleOf, thingsNamed } from '../vocabulary/meanings.js';
import { ROLE } from '../vocabulary/vocabulary.js';
import { hasQuantity, sortAmounts } from './amounts.js';
import { CANDIDATES, findNamed, isChanceMatch, isLooseMatch, unknownScore } from './naming.js';
import { POINTS } from './points.js';
import { isWeighedOut, MISFIT, quantityFor } from './quantity.js';

const MOST_CHOICES = 6;
const BUNCHES = wordSet('bunch bunches gaddi guchha गड्डी गुच्छा');
const GUESSED_NAME = -8;
const LARGEST_PLAIN_COUNT = 12;
// Enough that no convenient pack size turns salt into rock salt.
const OTHER_KIND_COST = 12;
// Nor apples into apple juice, even when the apples aren't sold by weight at all.
const OTHER_THING_COST = 25;
const SIDELINE_COST = 1.5;
const OTHER_SHELF_COST = 4;
// Nobody gets one of these without asking for it. When it was asked for, every match bears the same cost.
const VARIETY =
  /\b(?:brown|black|raw|organic|lite|diet|dark|mix|frozen|roasted|kids|baby|instant|min|breakfast|smoked|tukda|basmati|multi ?grains?|with)\b|\b\d ?x ?\d/gi;
const PROCESSED = /\b(?:seeds?|powder|dried|flakes|pulp)\b/i;
const VARIETY_COST = 3;
// Of two products that fit alike, the cheaper is the plainer. These points multiply the log of the ratio.
const THRIFT = { sameWeight: 2.5, otherwise: 0.5, most: 3 };
// A learned product gives way only when it doesn't come in the size or at the price asked for.
const LEARNED_LEAD = { withSize: 13, otherwise: 40 };

// "ek kilo cheeni do" ends in "give", and "Bisleri 5 litre wali do" and "Colgate 100 gram do" in "two".
function withoutGive({ before, after, endsClause }, [match]) {
  const last = after.at(-1);
  const others = [...before, ...after.slice(0, -1)];
  const mayBeGive = last?.isBare && endsClause && ['do', 'दो'].includes(last.word) && last.value === 2;
  const isPackSize = (amount) =>
    amount.kind === 'measure' &&
    after.includes(amount) &&
    isDigits(amount.word) &&
    match &&
    !isWeighedOut(match.record);
  const isQuantity = (amount) => amount.kind !== 'packing' && !amount.namesVariant && !isPackSize(amount);
  return mayBeGive && others.some(isQuantity) ? others : [...before, ...after];
}

const isProduce = (words) =>
  words.every((word) => roleOf(word) === ROLE.ingredient || isDescription(word)) &&
  words.some((word) => thingsNamed(word)[0]?.isProduce);

const isHerb = (words) => words.length === 1 && isProduce([`${thingsNamed(words[0])[0]?.names[0][0]}leaves`]);

const isProcessed = ({ name }) => PROCESSED.test(name) || packSizeOf(name)?.base === 'ml';

// The match whose name and quantity suit best together. Matches come best name first, so most are never weighed.
function choose(matches, asked, shop, isFresh) {
  const lead = LEARNED_LEAD[asked.measure || asked.money ? 'withSize' : 'otherwise'];
  const thrift = asked.money || asked.rate ? 0 : THRIFT[asked.measure ? 'sameWeight' : 'otherwise'];
  // The category that the best few names agree on, if they do.
  const shelves = new Set(matches.slice(0, MOST_CHOICES / 2).map(({ record }) => record.category));
  let best = null;
  for (const match of matches) {
    const { record } = match;
    // Rose Bath Salt is on another shelf than the salt that ranks first.
    const isFromElsewhere =
      match.namesMore &&
      !matches[0].namesMore &&
      record.category !== matches[0].record.category &&
      !isWeighedOut(record);
    const named =
      match.score +
      (match.learnedWord ? lead : 0) -
      (match.isOtherKind ? OTHER_KIND_COST : 0) -
      (match.isOtherThing || isFromElsewhere || (isFresh && (match.namesMore || isProcessed(record)))
        ? OTHER_THING_COST
        : 0) -
      (shelves.size === 1 && !shelves.has(record.category) && !isWeighedOut(record) ? OTHER_SHELF_COST : 0) -
      (match.isUsual ? 0 : SIDELINE_COST);
    if (best && named + THRIFT.most - (isWeighedOut(record) ? MISFIT.weighedOut : 0) <= best.worth) continue;
    const quantity = quantityFor(record, asked, shop.usualQtyMilli(record.id));
    const worth = named - quantity.misfit - VARIETY_COST * (record.name.match(VARIETY)?.length ?? 0);
    const cost = record.salePricePaise * quantity.qtyMilli;
    // Cheese puffs are cheaper than cheese, but no plainer.
    const isComparable =
      (asked.measure || record.category === best?.match.record.category) &&
      cost > 0 &&
      best?.cost > 0 &&
      !(quantity.isGuess && asked.measure) &&
      !best.match.popularity;
    const saving = isComparable
      ? Math.max(-THRIFT.most, Math.min(THRIFT.most, thrift * Math.log(best.cost / cost)))
      : 0;
    if (!best || worth + saving > best.worth) best = { match, quantity, worth, cost };
  }
  return best;
}

/**
 * The item for a name's `words` and the amounts `asked`, with a `score` of 0 or less for how well this shop serves it.
 * `said` may be an earlier item with other amounts.
 */
export function toItem(said, shop, found = findNamed(said.words, shop)) {
  const { words, mayBeUnfinished, place } = said;
  const { count, measure, size = measure, money, rate } = said.asked;
  const asked =
    count && !count.ofPacks && isProduce(words)
      ? { ...said.asked, count: { ...count, ofProduce: true } }
      : said.asked;
  const name = words.join(' ');
  const item = { name, words, asked, mayBeUnfinished, place };
  const hasBareNumber = [measure, money, rate].some((amount) => amount?.isBare);
  const isFresh = isProduce(found.words ?? words);
  let best = choose(found.matches, asked, shop, isFresh);
  if (!best) {
    const { qtyMilli } = quantityFor({ name: '', unit: measure ? 'kg' : 'pcs' }, asked);
    return {
      item: { ...item, product: null, qtyMilli, choices: [] },
      score: found.score + (hasBareNumber ? POINTS.loneAmount / 2 : 0),
    };
  }
  // Among many products of one name, the pack of the right size may not have been in the first few.
  if (
    size &&
    best.quantity.misfit > MISFIT.slight &&
    found.matches.length >= CANDIDATES &&
    found.score === 0
  ) {
    const sized = choose(
      shop.rank(`${name} ${size.amount} ${size.base}`, MOST_CHOICES),
      asked,
      shop,
      isFresh,
    );
    if (sized?.worth - MISFIT.slight > best.worth) best = sized;
  }

  const { match } = best;
  const { misfit, ...quantity } = best.quantity;
  const others = found.matches.slice(0, 2 * MOST_CHOICES).map(({ record }) => record);
  // "do kilo Nasik pyaz" is onions, though a "sweet potato" is no potato.
  const isOnlyVariety =
    words.length === 2 &&
    hasQuantity(asked) &&
    !match.isOtherKind &&
    isProduce(words.slice(1)) &&
    !namesGoods(words[0]) &&
    !isDescription(words[0]) &&
    !namesGoods(words.join(''));
  // A guessed name and an odd quantity would each pass alone.
  const isOddTwice =
    found.score + match.fit <= GUESSED_NAME && count?.isBare && count.value > LARGEST_PLAIN_COUNT;
  // In a shop that also sells it by the kilo, "maida 3" may be three packets or three kilos.
  const mayMeanKilos =
    !measure &&
    !money &&
    (count ? count.isBare && Number.isInteger(count.value) : true) &&
    (words.every((word) => thingsNamed(word)[0]?.isStaple) || (isFresh && !count && !isHerb(words))) &&
    !match.learnedWord &&
    !isWeighedOut(match.record) &&
    (packSizeOf(match.record.name)?.amount ?? 1000) !== 1000 &&
    found.matches.some(({ record }) => isWeighedOut(record) || packSizeOf(record.name)?.amount === 1000);
  if (mayMeanKilos) Object.assign(item, { isGuess: true, check: count ? 'quantity' : 'noQuantity' });
  Object.assign(item, quantity, {
    product: match.record,
    isDoubtful:
      (found.isDoubtful && !isOnlyVariety) ||
      isOddTwice ||
      (isFresh && words.length === 1 && !match.learnedWord && isProcessed(match.record)) ||
      isLooseMatch(found.words ?? words, match, mayBeUnfinished),
    learnedWord: match.learnedWord,
    choices: [...new Set([match.record, ...others])].slice(0, MOST_CHOICES),
  });
  const score =
    found.score +
    match.fit -
    Math.max(0, misfit) / 2 +
    (hasBareNumber && quantity.check === 'price' ? POINTS.loneAmount : 0) +
    (words.length > 1 && match.isFlavoursOnly ? POINTS.flavoursOnly : 0) +
    (isChanceMatch(found.words ?? words, match) ? POINTS.chanceMatch : 0) +
    (match.popularity > 0 ? 0 : POINTS.neverSold);
  // A far guess is still offered, but never counts for less than knowing nothing.
  return { item, score: item.isDoubtful ? Math.max(score, unknownScore(words)) : score };
}

// A description said late belongs before the name: "namak, kala wala" is kala namak.
function joinName(main, late, shop) {
  const words =
    late.describes || late.role < main.role ? [...late.name, ...main.name] : [...main.name, ...late.name];
  // A shop may call its soap just "Lux".
  const isKindEnough =
    namesKindOf(late.name, main.name) && shop.rank(words.join(' '), CANDIDATES)[0]?.fit < POINTS.wordLeftOut;
  return isKindEnough ? late.name : words;
}

/** Looks up an item piece of `listPieces`. `nameScore` is the most that its name could score with any amounts. */
export function readItem(piece, shop, mayBeUnfinished) {
  const { main, late } = piece;
  const words = late ? joinName(main, late, shop) : main.name;
  // A bunch of dhaniya is the leaves, not the seeds, and so is dhaniya with no weight.
  const isBunch = [...piece.before, ...piece.after].some(({ unit }) => BUNCHES.has(unit));
  const leaves =
    isBunch || (piece.before.length + piece.after.length === 0 && isHerb(words))
      ? shop.rank(`${words.join(' ')} leaves`, CANDIDATES).filter((match) => !match.isDoubtful)
      : [];
  const found = leaves.length > 0 ? { matches: leaves, score: 0 } : findNamed(words, shop);
  const asked = sortAmounts(withoutGive(piece, found.matches));
  const read = toItem({ words, asked, mayBeUnfinished }, shop, found);
  // Only the catalogue can show that words said apart are one name.
  const isUnproven = late && !late.describes && (!read.item.product || read.item.isDoubtful);
  const nameScore =
    found.score + Math.max(...found.matches.map(({ fit }) => fit), found.matches[0]?.fit ?? 0);
  return {
    ...read,
    score: read.score + (isUnproven ? POINTS.unknownItem : 0),
    nameScore: leaves.length > 0 ? 0 : Math.max(nameScore, unknownScore(words)),
  };
}
