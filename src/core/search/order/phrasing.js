import { isMark, tokenise, wordSet } from '../text/tokens.js';

const MOST_TOKENS = 80;

// "and" may also be part of a name, as in "Hide and Seek".
const SOFT_BREAKS = wordSet('and & plus एंड एण्ड ऐंड प्लस');
const BREAKS = new Set([...wordSet('aur or phir fir then also tatha और फिर तथा , ; + ।'), '\n']);

const COURTESIES = wordSet(`
  bhaiya bhaiyya bhai bhaisahab uncle please plz mujhe humko hame hamein zara jara bhi bas chahiye chaiye chahie
  dena dedo dijiye dijie dijiyega deejiye dedena haan han ok okay accha achha get give me want need add some of thoda thodi
  भैया भइया भाई भाईसाहब अंकल प्लीज मुझे हमको हमें जरा भी बस चाहिए चाहिये देना देदो दीजिए दीजिये दीजिएगा ऐड ऑफ
  थोड़ा थोड़ी हां अच्छा ओके`);
// The "do" after one of these means "give", not "two".
const VERB_STEMS = wordSet('de kar likh rakh tol bhej nikal jod दे डाल कर लिख रख तोल तौल भेज निकाल जोड़');
const VERB_ENDINGS = wordSet('do dena dijiye dijie dein den दो देना दीजिए दीजिये दें');
const SET_PHRASES = new Set(['i want', 'i need', 'saath me', 'saath mein', 'साथ में', 'pack kar', 'पैक कर']);

const isTwoWordCourtesy = (first, second) =>
  (VERB_STEMS.has(first) && VERB_ENDINGS.has(second)) || SET_PHRASES.has(`${first} ${second}`);

export const isSoftBreak = (token) => SOFT_BREAKS.has(token);

export const isGive = (token) => token === 'do' || token === 'दो';

// "cheeni daal do" ends in "put it in", and "chana dal do" in lentils.
const withoutPutItIn = (clause) =>
  clause.at(-1) === 'do' && clause.at(-2) === 'daal' && clause.length > 2 ? clause.slice(0, -2) : clause;

/** An order as runs of tokens, cut where the speaker surely moved to the next item, and without courtesies. */
export function toClauses(text) {
  const tokens = tokenise(text).slice(0, MOST_TOKENS);
  const clauses = [[]];
  tokens.forEach((token, at) => {
    if (isTwoWordCourtesy(token, tokens[at + 1]) || isTwoWordCourtesy(tokens[at - 1], token)) return;
    if (BREAKS.has(token)) clauses.push([]);
    else if (isMark(token) ? '&/₹'.includes(token) : !COURTESIES.has(token)) clauses.at(-1).push(token);
  });
  return clauses.map(withoutPutItIn).filter((clause) => clause.length > 0);
}
