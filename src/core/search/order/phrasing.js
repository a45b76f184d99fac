import { startsNumber } from '../text/numbers.js';
import { MEASURE_WORDS } from '../text/sizes.js';
import { isMark, tokenise, wordMap, wordSet } from '../text/tokens.js';

const MOST_TOKENS = 80;

// "and" may also be part of a name, as in "Hide and Seek".
const SOFT_BREAKS = wordSet('and & plus एंड एण्ड ऐंड प्लस');
const BREAKS = new Set([...wordSet('aur or phir fir then also tatha और फिर तथा , ; + ।'), '\n']);

const ONE_MORE = wordSet('aur और more');

const COURTESIES = wordSet(`
  bhaiya bhaiyya bhai bhaisahab uncle please plz mujhe humko hame hamein zara jara bhi bas chahiye chaiye chahie
  dena dedo dediye dijiye dijie dijiyega deejiye dedena haan han ok okay accha achha get give me want need add some of thoda thodi
  भैया भइया भाई भाईसाहब अंकल प्लीज मुझे हमको हमें जरा भी बस चाहिए चाहिये देना देदो दीजिए दीजिये दीजिएगा ऐड ऑफ
  थोड़ा थोड़ी हां अच्छा ओके
  hello sir madam didi bhaiyaji mereko muje hume yaar dijiyo dijiega kardo karo dalo daalo likho jodo lena lene hai hain
  sahab saab suno suniye aunty beta sethji साहब सुनो सुनिए आंटी बेटा सेठजी arre are अरे matlab मतलब balki बल्कि tha na naa ना toh तो you kindly thanks हेलो सर मैडम दीदी मेरेको यार करो डालो लिखो जोड़ो लेना लेने लेनी है हैं था कृपया गिव
  sirf keval lagbhag kareeb karib jaldi abhi dikhao dikhana dikha lao lana laao laiye milega milegi milenge kya thi bhejo bhejna nikalo tolo
  सिर्फ केवल लगभग करीब जल्दी अभी दिखाओ दिखाना लाओ लाना लाइए मिलेगा मिलेगी मिलेंगे क्या थी थे भेजो भेजना निकालो तोलो`);
// The "do" after one of these means "give", not "two".
const VERB_STEMS = wordSet(
  'de kar likh rakh tol bhej nikal jod laga la pakda pakad bandh baandh dikha dila taul chadha ला पकड़ा बांध दिखा दिला चढ़ा लगा दे डाल कर लिख रख तोल तौल भेज निकाल जोड़',
);
const VERB_ENDINGS = wordSet(
  'do dena dijiye dijie dijiyega dein den dijiyo दीजिएगा दियो दो देना दीजिए दीजिये दें',
);
const phraseSet = (phrases) => new Set(phrases.split(', '));
const SET_PHRASES = phraseSet(
  'i want, i need, id like, ill take, can i, can you, could you, i have, i would, would like, i will, will take, thank you, mere ko, mere liye, pack kar, ' +
    'मेरे को, मेरे लिए, पैक कर, भैया जी, bhaiya ji, aur nahi, और नहीं, daal dena, daal dijiye, aur kuch, bas itna, बस इतना, thats all',
);
const TWO_WORD_BREAKS = phraseSet(
  'uske baad, uske bad, iske baad, iske bad, saath me, saath mein, sath me, sath mein, after that, ' +
    'उसके बाद, इसके बाद, साथ में, इसके अलावा',
);

export const RETRACTION = 'nahi';
const RETRACTIONS = wordSet('nahi nahin nhi sorry cancel नहीं नही सॉरी कैंसिल');
// "no" by itself is in too many names: "Godrej No 1", "No Onion".
const RETRACTING_PHRASES = /\b(?:no,? (?:no|wait)|i mean|make (?:it|that)|rehne do)\b|रहने दो/gi;

// Recognisers write डेढ़, ढाई and सवा दो as times of day.
const CLOCK_TIME = /\b(\d{1,2}):(00|15|30|45)\b/g;
const withoutClockTimes = (text) =>
  text.replace(CLOCK_TIME, (_, hours, minutes) => Number(hours) + minutes / 60);

const LEAD_INS = /\bek kaa?m (?:karo|karna|kijiye)|एक काम (?:करो|करना|कीजिए|कीजिये)/gi;

// Before a unit, these are numbers misheard: "to kg onion".
const MISHEARD_NUMBERS = wordMap([
  ['two', 'to too tu'],
  ['four', 'for फॉर'],
  ['sau', 'so'],
  ['do', 'तो'],
]);
const asNumberBeforeUnit = (token, at, tokens) =>
  (MEASURE_WORDS.has(tokens[at + 1]) && MISHEARD_NUMBERS.get(token)) || token;

// "दसवाला", "आधाकिलो"
const NUMBER_AND_UNIT = /^(.+)(वाल[ाीे]|किलो|ग्राम|पाव|सौ|[vw]al[aie]|kilo|gram|sau)$/;
function unglue(token) {
  const [, number, unit] = NUMBER_AND_UNIT.exec(token) ?? [];
  return number && startsNumber(number) ? [number, unit] : token;
}

const isTwoWordCourtesy = (first, second) =>
  (VERB_STEMS.has(first) && VERB_ENDINGS.has(second)) || SET_PHRASES.has(`${first} ${second}`);

export const isSoftBreak = (token) => SOFT_BREAKS.has(token);

export const isGive = (token) => token === 'do' || token === 'दो';

// "cheeni daal do" ends in "put it in", and "chana dal do" in lentils.
const withoutPutItIn = (clause) =>
  clause.at(-1) === 'do' && clause.at(-2) === 'daal' && clause.length > 2 ? clause.slice(0, -2) : clause;

/**
 * An order as runs of tokens, cut where the speaker surely moved to the next item, and without courtesies.
 * A run that takes back what came before it starts with `RETRACTION`.
 * `isInName(word, next)` keeps a courtesy that is part of a product's name, as in "Uncle Chipps".
 */
export function toClauses(text, isInName = () => false) {
  const tokens = tokenise(
    withoutClockTimes(text)
      .replaceAll('/-', ' rs ')
      .replace(LEAD_INS, '')
      .replace(RETRACTING_PHRASES, RETRACTION),
  )
    .slice(0, MOST_TOKENS)
    .flatMap(unglue)
    .map(asNumberBeforeUnit);
  const clauses = [[]];
  tokens.forEach((token, at) => {
    if (isTwoWordCourtesy(token, tokens[at + 1]) || isTwoWordCourtesy(tokens[at - 1], token)) return;
    if (TWO_WORD_BREAKS.has(`${token} ${tokens[at + 1]}`)) return;
    // "ek aur Lux" is one more.
    if (ONE_MORE.has(token) && clauses.flat().length === 1 && startsNumber(clauses[0][0])) return;
    const isAfterRetraction = clauses.at(-1).at(-1) === RETRACTION;
    if (RETRACTIONS.has(token)) {
      if (!isAfterRetraction) clauses.push([RETRACTION]);
    } else if (BREAKS.has(token) || TWO_WORD_BREAKS.has(`${tokens[at - 1]} ${token}`)) {
      // "nahi, teen kilo" goes on with the same item, and "nahi chahiye, ek Lux" with the next.
      if (!isAfterRetraction || !isMark(token) || !RETRACTIONS.has(tokens[at - 1])) clauses.push([]);
    } else if (
      isMark(token) ? '&/₹'.includes(token) : !COURTESIES.has(token) || isInName(token, tokens[at + 1])
    ) {
      clauses.at(-1).push(token);
    }
  });
  return clauses.map(withoutPutItIn).filter((clause) => clause.length > 0);
}
