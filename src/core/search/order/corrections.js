import { isDescription, roleOf } from '../vocabulary/meanings.js';
import { ROLE } from '../vocabulary/vocabulary.js';
import { hasQuantity } from './amounts.js';

const MOST_OF_A_KIND = 100;

const sharesWords = (one, other) =>
  one.words.every((word) => roleOf(word) === ROLE.packaging || other.words.includes(word)) &&
  one.words.some((word) => other.words.includes(word));

// The line that a later mention is about: the same product, or else the same words, or else a product that fits them,
// as Lux fits "sabun".
function findMeant(mention, lines, shop) {
  const others = lines.filter((line) => line !== mention && line.words);
  const fits = ({ product }) =>
    mention.choices.includes(product) ||
    shop
      .rank(mention.name, MOST_OF_A_KIND)
      .some((match) => match.record === product && !match.isFlavoursOnly);
  return (
    others.findLast(({ product }) => product && product === mention.product) ??
    others.findLast((line) => sharesWords(mention, line)) ??
    others.findLast(fits)
  );
}

// "do kilo nahi, teen" is still in kilos, and "das wale do nahi, teen" still the ₹10 pack.
function correctedAmounts(old, fresh) {
  if (fresh.count?.isBare && !old.count && old.measure && !old.measure.namesVariant) {
    const { value } = fresh.count;
    return { ...old, measure: { ...old.measure, amount: value >= 50 ? value : value * 1000 } };
  }
  if (fresh.count?.isBare && !old.count && old.money && !old.money.namesVariant)
    return { ...old, money: { ...old.money, value: fresh.count.value } };
  if (fresh.count?.isBare && old.count)
    return {
      ...old,
      ...fresh,
      count: { ...old.count, isRange: false, value: fresh.count.value * (old.count.ofDozens ? 12 : 1) },
    };
  if (
    !hasQuantity(fresh) ||
    (fresh.count && old.count) ||
    fresh.measure?.namesVariant ||
    fresh.money?.namesVariant
  )
    return { ...old, ...fresh };
  return old.rate ? { rate: old.rate, ...fresh } : fresh;
}

// What a cue does depends on which side its item is: "Maggi cancel", "cancel Maggi", "no Maggi", "no, three".
function actionOf({ kind, followsWord, leadsWord }, next) {
  const leadsName = leadsWord && Boolean(next?.words);
  const leadsBareName = leadsName && !hasQuantity(next.asked);
  if (kind === 'no') return leadsBareName ? 'removeNext' : 'replace';
  if (kind === 'removeEither')
    return leadsBareName || (leadsName && !followsWord) ? 'removeNext' : 'removeLast';
  return kind === 'removeLast' && leadsBareName && !followsWord ? 'removeNext' : kind;
}

/**
 * Joins passages into one order, applying the corrections between them. Each passage has `cues` and `lines`, where a
 * line is an item or else amounts with no name. `withAmounts(item, asked)` reads an item again.
 */
export function applyCorrections(passages, withAmounts, shop) {
  const lines = [];
  const lineMeantBy = (mention) => findMeant(mention, lines, shop);
  const onlyPoints = (line) => line?.words && !hasQuantity(line.asked) && lineMeantBy(line);
  const drop = (line) => lines.includes(line) && lines.splice(lines.indexOf(line), 1);
  const swap = (line, fresh) => lines.splice(lines.indexOf(line), 1, fresh);
  const restate = (line, { asked }) => swap(line, withAmounts(line, correctedAmounts(line.asked, asked)));

  const query = (line) => line?.words && swap(line, { ...line, isGuess: true, check: 'correction' });

  // "ek Maggi hata do" takes one from three, and "Maggi hata do" takes them all.
  function remove(mention) {
    const line = mention.words && lineMeantBy(mention);
    drop(mention);
    // A name that was not understood may be any line's.
    if (
      !line &&
      mention.words &&
      (!mention.product || mention.isDoubtful) &&
      !hasQuantity(mention.asked) &&
      lines.length > 0
    )
      lines.push({ text: mention.name, asked: {} });
    if (!line) return;
    const [kind, field] = mention.asked.count ? ['count', 'value'] : ['measure', 'amount'];
    const left = line.asked[kind]?.[field] - mention.asked[kind]?.[field];
    if (left > 0)
      swap(line, withAmounts(line, { ...line.asked, [kind]: { ...line.asked[kind], [field]: left } }));
    else drop(line);
  }

  // Each action may take the first of the `coming` lines.
  const actions = {
    removeLast(_, { followsWord, followsTalk }) {
      const last = lines.at(-1);
      if (!last) return;
      // "…, bill nahi chahiye" and "…, bade nahi chahiye" refuse something else than the item before them.
      const isAboutOther =
        (followsTalk && !followsWord) ||
        last.hasAfterthought ||
        (last.words?.length > 1 && isDescription(last.words.at(-1)));
      if (isAboutOther && last.words && !lineMeantBy(last)) return query(last);
      const named = [lines.pop()];
      while (onlyPoints(lines.at(-1))) named.push(lines.pop());
      named.forEach(remove);
    },

    removeNext(coming) {
      if (coming.length > 0) remove(coming.shift());
      while (onlyPoints(coming[0])) remove(coming.shift());
    },

    // "gud instead of cheeni" is as much gud as there was cheeni.
    replaceNext(coming) {
      const last = lines.at(-1);
      const old = onlyPoints(coming[0]);
      if (old && old !== last && last.words && !hasQuantity(last.asked))
        swap(last, withAmounts(last, old.asked));
      actions.removeNext(coming);
    },

    // "cheeni teen kilo kar do"
    restateLast() {
      const last = lines.at(-1);
      const line = last && (last.words ? lineMeantBy(last) : lines.at(-2));
      if (!line?.words || !hasQuantity(last.asked)) return;
      drop(last);
      restate(line, last);
    },

    // "make it three", "actually three kilo sugar"
    restateNext(coming) {
      const [next] = coming;
      const line = next && (next.words ? lineMeantBy(next) : lines.at(-1));
      if (!line?.words || Object.keys(next.asked).length === 0) return false;
      restate(line, coming.shift());
      return true;
    },

    replace(coming, { followsWord }) {
      let wrong = lines.at(-1);
      if (!wrong) return;
      // In "…, cheeni nahi, gud", the cheeni only points at a line said earlier.
      const earlier = wrong.words && followsWord && lineMeantBy(wrong);
      if (earlier || !wrong.words) drop(wrong);
      wrong = earlier || wrong;
      const [next] = coming;
      // With nothing after it, "do kilo cheeni nahi" may be half a correction.
      if (!next && !earlier && wrong.words && hasQuantity(wrong.asked))
        return swap(wrong, { ...wrong, isGuess: true, check: 'quantity' });
      if (!next) return followsWord && drop(wrong);
      if (!next.words) return wrong.words && restate(wrong, coming.shift());
      if (actions.restateNext(coming)) return;
      if (!wrong.words) return (coming[0] = withAmounts(next, correctedAmounts(wrong.asked, next.asked)));
      coming.shift();
      swap(wrong, hasQuantity(next.asked) ? next : withAmounts(next, wrong.asked));
    },
  };

  for (const passage of passages) {
    const coming = [...passage.lines];
    // "nahi nahi" is one correction, and so is "nahi, rehne do".
    const named = passage.cues.map((cue) => ({ ...cue, action: actionOf(cue, coming[0]) }));
    if (named[0]?.action === 'restateLast') actions[named.shift().action]();
    const cue = named.find(({ action }) => action.startsWith('remove')) ?? named[0];
    if (cue) actions[cue.action](coming, cue);
    // After a removal, a further cue is about what follows it: "rajma hata do; nahi, cheeni teen kilo".
    const further = cue?.action === 'removeLast' && named.at(-1) !== cue && named.at(-1).action;
    if (further) actions[further === 'removeNext' ? further : 'restateNext'](coming);
    lines.push(...coming);
  }
  return lines;
}
