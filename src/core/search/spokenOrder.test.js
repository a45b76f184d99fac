import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { KIRANA_PRODUCTS } from '../../../test/support/kiranaProducts.js';
import { MAX_QTY_MILLI } from '../money/parse.js';
import { keptQuantity, reviewLine } from './order/review.js';
import { createProductSearch } from './productSearch.js';
import { parseSpokenOrder, readOrder } from './spokenOrder.js';
import { bestTranscript, isOnlyNear, readTypedOrder, teachesMeaning } from './typedOrder.js';

const shop = createProductSearch([
  ...KIRANA_PRODUCTS,
  ...[
    ['राजमा', 'kg', 150],
    ['Sabudana', 'kg', 80],
    ['लौकी', 'kg', 30],
    ['Daliya', 'kg', 48],
    ['सेंधा नमक', 'kg', 20],
    ['Besan Mota', 'kg', 95],
    ['गोंद', 'kg', 500],
    ['Masoor Dal', 'kg', 95],
    ['Toor Dal', 'kg', 150],
    ['Bread', 'pcs', 40],
    ['Tic Tac Mint', 'pcs', 15],
    ['Kissan Tomato Ketchup 500 g', 'pcs', 110],
    ['Kissan No Onion No Garlic Tomato Sauce 500 g', 'pcs', 120],
  ].map(([name, unit, rupees]) => ({ id: name, name, unit, salePricePaise: rupees * 100 })),
]);
const MAGGI = 'Maggi 2-Minute Noodles 70 g';

const describeItem = ({ product, name, qtyMilli, amountPaise, offeredPricePaise, isGuess }) =>
  [
    qtyMilli / 1000,
    product?.name ?? `<${name}>`,
    amountPaise && `for ₹${amountPaise / 100}`,
    offeredPricePaise && `at ₹${offeredPricePaise / 100}`,
    isGuess && '?',
  ]
    .filter(Boolean)
    .join(' ');
const understood = (text) => parseSpokenOrder(text, shop).map(describeItem).join('; ');

const ORDERS = {
  'fractions and number words': {
    'डेढ़ सौ ग्राम जीरा': '0.15 Jeera',
    'डे\u095d किलो आलू': '1.5 आलू',
    'sawa kilo gud': '1.25 गुड़',
    'पौने दो किलो चीनी': '1.75 Sugar',
    'साढ़े सात सौ ग्राम चना': '0.75 चना',
    'do sau pachas gram haldi': '0.25 हल्दी',
    'ek kilo do sau gram pyaz': '1.2 प्याज़',
    'one and a half kilo sugar': '1.5 Sugar',
    'two fifty grams jeera': '0.25 Jeera',
    '१½ किलो चीनी': '1.5 Sugar',
    '.5 kg sugar': '0.5 Sugar',
    '1,000 g sugar': '1 Sugar',
    'one point five kg sugar': '1.5 Sugar',
    'पॉइंट टू फाइव किलो जीरा': '0.25 Jeera',
  },
  "the product's own unit": {
    'pachas gram laung': '50 Laung',
    'aadha litre sarson ka tel': '0.5 Mustard Oil',
    'डेढ़ दर्जन अंडे': '18 Eggs',
    'aadha darjan kele': '0.5 Banana',
    'ek kilo khajur': '2 Dates 500gms',
  },
  'pack sizes apart from quantities': {
    'amul butter 100 gram ke teen packet': '3 Amul Butter 100 g',
    'aadha kilo amul butter': '1 Amul Butter 500 gm',
    'do kilo tata namak': '2 Tata Salt 1 kg',
    'bisleri 5 litre wali do': '2 Bisleri 5 Ltr',
    'colgate 200 gram do': '2 Colgate Strong Teeth 200 g',
    'cheeni 1 kilo do': '1 Sugar',
    'do colgate 200': '2 Colgate Strong Teeth 200 g',
    'ek bada colgate': '1 Colgate Strong Teeth 200 g',
    'aadha kilo tata namak': '1 Tata Salt 1 kg ?',
  },
  money: {
    'bees rupaye ka dhaniya': '0.125 Dhaniya for ₹20',
    'jeera 50/-': '0.125 Jeera for ₹50',
    'जीरा ₹50 का': '0.125 Jeera for ₹50',
    'das wale teen parle g': '3 Parle-G 100 g',
    'paanch wala parle g': '1 Parle-G 50 g',
  },
  'words that are numbers only sometimes': {
    '5 star': '1 Cadbury 5 Star 22 g',
    '5 aashirvaad atta': '5 Aashirvaad Atta 5 kg',
    'teen five star': '3 Cadbury 5 Star 22 g',
    'maggi do': `2 ${MAGGI}`,
    'ek kilo cheeni do': '1 Sugar',
    'bhaiya ek maggi de do': `1 ${MAGGI}`,
    'do pav': '2 Ladi Pav',
    'ek pav jeera': '0.25 Jeera',
    'ek pav bhaji masala': '1 Everest Pav Bhaji Masala 100 g',
  },
  'several items': {
    'do packet Maggi aur aadha kilo cheeni': `2 ${MAGGI}; 0.5 Sugar`,
    'do kilo aloo ek kilo pyaz': '2 आलू; 1 प्याज़',
    'aloo do kilo pyaz ek kilo': '2 आलू; 1 प्याज़',
    'cheeni, do kilo, teen lux': '2 Sugar; 3 Lux 100 g',
    'ek lux, do kilo, cheeni': '1 Lux 100 g; 2 Sugar',
    'do kilo, cheeni, ek kilo, gud': '2 Sugar; 1 गुड़',
    'aloo pyaz': '1 आलू ?; 1 प्याज़ ?',
    'one hide and seek and two kitkat': '1 Hide & Seek 120 g; 2 KitKat 18 g',
  },
  'what recognisers write': {
    'छत्तीस अंडे': '36 Eggs',
    '2:30 किलो आलू': '2.5 आलू',
    '1:30 सौ ग्राम जीरा': '0.15 Jeera',
    '2 के जी प्याज': '2 प्याज़',
    '25 कि.ग्रा. आलू': '25 आलू',
    'एक काम करो दो बिसलेरी की बोतलें': '2 Bisleri 1 L',
    'can you add a couple of kitkat': '2 KitKat 18 g',
    'तीन पारलेजी दसवाला': '3 Parle-G 100 g',
    'आधाकिलो चीनी': '0.5 Sugar',
    'to kg onion': '2 प्याज़',
    'do so gram haldi': '0.2 हल्दी',
    'मेरे को एक किलो चीनी उसके बाद दो लक्स लेना है': '1 Sugar; 2 Lux 100 g',
  },
  'a quantity inside a name': {
    'टाटा दो पैकेट नमक': '2 Tata Salt 1 kg',
    'amul ke teen packet doodh ek maggi': `3 Amul Taaza Milk 500 ml; 1 ${MAGGI}`,
  },
  'one amount for each thing': {
    'aloo pyaz do do kilo': '2 आलू; 2 प्याज़',
    'आधा-आधा किलो चीनी और गुड़': '0.5 Sugar; 0.5 गुड़',
    'half kg each potato and onion': '0.5 आलू; 0.5 प्याज़',
    'aloo aur pyaz ek ek kilo, 2 bread, lux': '1 आलू; 1 प्याज़; 2 Bread; 1 Lux 100 g',
    'maggi do do kilo cheeni': `2 ${MAGGI}; 2 Sugar`,
  },
  corrections: {
    'cheeni do kilo nahi, teen': '3 Sugar',
    'do kilo nahi teen kilo cheeni': '3 Sugar',
    'दो किलो आलू नहीं नहीं आधा किलो और एक लक्स': '0.5 आलू; 1 Lux 100 g',
    'two kg onion, no no, three, and one lux': '3 प्याज़; 1 Lux 100 g',
    'do kilo cheeni sorry gud': '2 गुड़',
    'ek lux do kilo cheeni nahi teen kilo gud': '1 Lux 100 g; 3 गुड़',
    'ek lux, maggi nahi chahiye, do kitkat': '1 Lux 100 g; 2 KitKat 18 g',
    'ek lux bas aur nahi chahiye': '1 Lux 100 g',
    'nahi, ek lux': '1 Lux 100 g',
  },
  'amounts that need a look': {
    'do teen lux': '3 Lux 100 g ?',
    '2-3 kilo aloo': '3 आलू ?',
    'chaar 5 star': '4 Cadbury 5 Star 22 g',
    'aadha packet amul doodh': '1 Amul Taaza Milk 500 ml ?',
    'ek jodi lux': '2 Lux 100 g ?',
    'ek ladi dove shampoo': '1 Dove Shampoo 180 ml ?',
  },
  'old weights': {
    'ek chhatank jeera': '0.05 Jeera',
    'दो तोला लौंग': '20 Laung',
    'aadha quintal aloo': '50 आलू',
  },
  'a price beside a weight': {
    'do kilo jeera chaar sau wala': '2 Jeera',
    'do kilo jeera 90 ka': '2 Jeera at ₹90 ?',
  },
  'a rate said with the item': {
    'राजमा 9 किलो ₹150 किलो': '9 राजमा',
    '9 किलो राजमा 150 रुपये किलो': '9 राजमा',
    'राजमा 9 किलो 150 किलो': '9 राजमा',
    '9 किलो राजमा 140 रुपये किलो 2 किलो लौकी': '9 राजमा at ₹140; 2 लौकी',
    'rajma 140 ke bhav se do kilo': '2 राजमा at ₹140',
    'sugar 2kg @45, jeera 200 g ₹50/100 g': '2 Sugar at ₹45; 0.2 Jeera at ₹500',
    'do kilo cheeni 96 rupaye': '2 Sugar',
    'cheeni 2 kg 90, lauki 1 kg 30, total 120': '2 Sugar at ₹45; 1 लौकी',
    'तीन लक्स 35 रुपये का एक': '3 Lux 100 g at ₹35',
    'do darjan ande 72 rupaye darjan': '24 Eggs at ₹6',
  },
  'list numbers, bullets and headings': {
    '1. sabudana 9 kg\n2. rajma 11 kg': '9 Sabudana; 11 राजमा',
    '1) sabudana 9 kg; 2) rajma 11 kg': '9 Sabudana; 11 राजमा',
    '1. sabudana 9 kg 2. rajma 11 kg': '9 Sabudana; 11 राजमा',
    '1 sabudana 9 kg\n2 rajma 11 kg': '9 Sabudana; 11 राजमा',
    '(1) rajma 2kg (2) bread (3) lux': '2 राजमा; 1 Bread; 1 Lux 100 g',
    '4.rajma 2kg 5.bread 6.lux': '2 राजमा; 1 Bread; 1 Lux 100 g',
    'i. rajma 2kg\nii. bread\niii. lux': '2 राजमा; 1 Bread; 1 Lux 100 g',
    '1- rajma 2kg\n2- bread\n3- lux': '2 राजमा; 1 Bread ?; 1 Lux 100 g ?',
    'Mustard oil, 2, L\nRajma, 3, kg': '2 Mustard Oil; 3 राजमा',
    '1 bread\n2 lux': '1 Bread; 2 Lux 100 g',
    '1 tata salt 1 kg\n2 amul butter 100 g': '1 Tata Salt 1 kg; 1 Amul Butter 100 g ?',
    '1.5 kg rajma\n2.5 kg lauki': '1.5 राजमा; 2.5 लौकी',
    '*Vegetables*\n- Lauki ½ kg\nDairy:\n• Amul butter 100g x 2': '0.5 लौकी; 2 Amul Butter 100 g',
    '[06/01, 9:12 am] Flat 4: rajma\n[06/01, 9:13 am] Flat 4: 2 kg': '2 राजमा',
  },
  'greetings and chatter': {
    'theek hai, 9 kilo rajma': '9 राजमा',
    'Gupta ji ko do kilo cheeni diya': '2 Sugar',
    '9 kilo rajma likh lo': '9 राजमा',
    '1. cheeni ~2 kg~ 3 kg\n2. ~rajma 1 kg~\n3. bread 2': '3 Sugar; 2 Bread',
    '1. cheeni 3 kg\n2. rajma 1 kg ❌\n3. bread ❌ 2': '3 Sugar; 2 Bread',
    'cheeni 3 kg, ❌ rajma 1 kg, bread 2': '3 Sugar; 2 Bread',
    'cheeni 1,5 kg, rajma 1,250 g': '1.5 Sugar; 1.25 राजमा',
    'bread 2,5 kg rajma': '2 Bread; 5 राजमा',
    'cheeni ~2 kg, rajma ~9 kg': '2 Sugar; 9 राजमा',
    'Good morning 🙏\n2 bread\nDeliver by 6 pm at flat B-204\n9000000000': '2 Bread',
    'kheer ke liye do kilo cheeni, 500 udhar': '2 Sugar',
    'cheeni khatam ho gayi, do kilo cheeni bhej do': '2 Sugar',
    '2 bread; sugar; चीनी दो किलो': '2 Bread; 2 Sugar',
    'namak; 2 bread; नमक तीन': '2 Bread; 3 Tata Salt 1 kg',
  },
  'the plain word as the plain thing': {
    '9 kilo namak': '9 Tata Salt 1 kg',
    '9 kilo sendha namak': '9 सेंधा नमक',
    'do kilo dal': '2 Toor Dal',
  },
  'a correction that names its item': {
    'दो किलो चीनी तीन मैगी नहीं चीनी तीन किलो': `3 Sugar; 3 ${MAGGI}`,
    '9 kilo rajma, 11 kilo lauki, rajma nahi chahiye': '11 लौकी',
    '9 kilo rajma 11 kilo lauki rajma hata do': '11 लौकी',
    '2 kg sugar and 3 lux, remove the sugar': '3 Lux 100 g',
    'nine kissan ketchup no eleven kissan ketchup': '11 Kissan Tomato Ketchup 500 g',
    'do kilo cheeni teen lux cheeni ki jagah gud': '2 गुड़; 3 Lux 100 g',
    'do kilo cheeni teen lux; cheeni paanch kilo kar do': '5 Sugar; 3 Lux 100 g',
    'teen lux do bread; ek lux kam karo': '2 Lux 100 g; 2 Bread',
    'do kilo cheeni ek lux; lux nahi chahiye; nahi cheeni teen kilo': '3 Sugar',
    'two bread; make it three': '3 Bread',
    '2 kg rajma, 3 bread, 2 lux, rajma aur bread hata do': '2 Lux 100 g',
    '2 kg rajma, 3 bread, 2 lux, remove rajma and bread': '2 Lux 100 g',
    '3 lux, 2 bread, sabun hata do': '2 Bread',
    '3 lux, 2 bread, lifeboy instead of lux': '2 Bread; 3 Lifeboy Soap 125 g',
  },
  'a correction that is unclear, by marking its line': {
    '2 kg rajma, 3 bread, bill nahi chahiye': '2 राजमा; 3 Bread ?',
    '2 kg aloo, bade nahi chahiye': '2 आलू ?',
    '2 kg aloo chhote mat dena': '2 आलू ?',
    '2 kg rajma, 3 bread, rajma wapas': '2 राजमा ?; 3 Bread',
    '3 bread, zzyx hata do': '3 Bread ?',
  },
  'quantities after, or on both sides': {
    'अंडे 30 ब्रेड 2': '30 Eggs; 2 Bread',
    '9 किलो राजमा दलिया 11 किलो लौकी 13 किलो': '9 राजमा; 11 Daliya; 13 लौकी',
    'do doodh ke packet': '2 Amul Taaza Milk 500 ml',
  },
  'a description after a pause': {
    'sabudana chahiye, mota wala, 9 kilo': '9 Sabudana',
    'sabun dena, lux, teen': '3 Lux 100 g',
    'namak, tata, do packet': '2 Tata Salt 1 kg',
    'dal dena, masoor, ek kilo': '1 Masoor Dal',
    'ek kilo namak, sendha wala': '1 सेंधा नमक',
  },
  'misheard, joined and misspelt words': {
    '9 किलो गोद': '9 गोंद',
    'देड किलो राजमा': '1.5 राजमा',
    'de do kilo lauki': '2 लौकी',
    'एक्किलो मसूल दाल': '1 Masoor Dal',
    '2 kgg rajma': '2 राजमा',
    'सर सो तेल 1 लिटर': '1 Mustard Oil',
    '2kgrajma': '2 राजमा',
  },
  'what needs a look': {
    '150 kilo rajma': '150 राजमा ?',
    'do kilo cheeni do kilo shakkar': '2 Sugar; 2 Sugar ?',
    'ek kilo cheeni aur do kilo': '1 Sugar ?',
  },
  'what the shop lacks': {
    'do kilo cement ek maggi': `2 <cement>; 1 ${MAGGI}`,
    'ek dove biscuit': '1 <dove biscuit>',
  },
};

for (const [kind, cases] of Object.entries(ORDERS)) {
  test(`understands ${kind}`, () => {
    assert.deepEqual(Object.fromEntries(Object.keys(cases).map((text) => [text, understood(text)])), cases);
  });
}

test('items said together are understood as each is alone', () => {
  const anyItem = fc.oneof(
    fc.tuple(
      fc.constantFrom('aadha kilo', 'डेढ़ किलो', '250 gram', 'two kg', 'dhai sau gram', 'bees rupaye ka'),
      fc.constantFrom('cheeni', 'आलू', 'chana dal', 'jeera', 'gud'),
    ),
    fc.tuple(
      fc.constantFrom('ek', 'तीन', '4', 'do packet', 'five'),
      fc.constantFrom('maggi', 'लक्स', 'good day', 'dairy milk', 'tata namak'),
    ),
  );
  const anyBreak = fc.constantFrom(' aur ', ', ', ' and ', ' और ', ' ');
  fc.assert(
    fc.property(
      fc.uniqueArray(anyItem, { minLength: 1, maxLength: 5, selector: ([, name]) => name }),
      anyBreak,
      (items, between) => {
        const phrases = items.map((words) => words.join(' '));
        assert.equal(understood(phrases.join(between)), phrases.map(understood).join('; '));
      },
    ),
    { seed: 4, numRuns: 400 },
  );
});

test('any words give whole, positive quantities that a bill can take', () => {
  const words =
    'do 0 99999999999999999999 0.0001 sau sawa paune kilo gram pav ₹ ka wala and a x / , dozen packet nahi no hata cancel rupaye @ ; ke khate 1. per each kar';
  const anyWord = fc.constantFrom(...words.split(' '), 'cheeni', 'maggi', 'laung', 'kele', 'xyz');
  fc.assert(
    fc.property(fc.array(anyWord, { maxLength: 9 }), (said) => {
      readTypedOrder(said.join(' '), shop);
      for (const item of parseSpokenOrder(said.join(' '), shop)) {
        assert.ok(Number.isInteger(item.qtyMilli) && item.qtyMilli > 0 && item.qtyMilli <= MAX_QTY_MILLI);
        assert.ok(
          !item.product || Number.isSafeInteger(reviewLine(item, { product: item.product }).totalPaise),
        );
      }
    }),
    { seed: 4, numRuns: 1500 },
  );
});

test('text is an order only when it holds a quantity or several items', () => {
  const searches = [
    'maggi',
    'amul butter 500g',
    'colgat 10',
    'amul butter 1 k',
    '5 star',
    'hide and seek',
    'dove biscuit',
    '8901 2',
  ];
  const orders = ['2 maggi', 'cheeni 2 kg', 'lux, maggi', 'aloo pyaz', 'maggi dena', '2 cement', 'lux x 3'];
  const isOrder = (text) => readTypedOrder(text, shop) !== null;
  assert.deepEqual([...searches, ...orders].filter(isOrder), orders);
});

const shopOf = (...names) =>
  createProductSearch(names.map((name, id) => ({ id, name, unit: 'pcs', salePricePaise: 700 })));

test("a product's own name is never an order, at any key", () => {
  const names = [
    'Hair Crème, Dark Brown 20 g',
    'Gel Bar Buy 4 Get 1 Free 625 g',
    'Bhains Doodh',
    'Towel 22x22',
  ];
  const index = shopOf(...names);
  for (const name of names) {
    assert.equal(index.search(name)[0].name, name);
    const beginnings = [...name].map((_, at) => name.slice(0, at + 1));
    assert.deepEqual(
      beginnings.filter((text) => readTypedOrder(text, index)),
      [],
    );
  }
});

test('the catalogue decides what a courtesy, a number or a count means', () => {
  const index = shopOf('Chips', 'Uncle Chips', 'Act II Popcorn', 'Popcorn', 'Lemon 200 g', 'Nimbu Kagzi');
  const expected = {
    'do uncle chips': '2 Uncle Chips',
    'uncle do chips': '2 Chips',
    'teen act 2 popcorn': '3 Act II Popcorn',
    'six lemons': '6 Nimbu Kagzi',
    'do packet lemon': '2 Lemon 200 g',
  };
  for (const [text, line] of Object.entries(expected)) {
    assert.equal(parseSpokenOrder(text, index).map(describeItem).join('; '), line);
  }
});

test("the recogniser's first transcript stands unless another fits the shop better", () => {
  assert.equal(bestTranscript(['दो किलो चीन ही', 'दो किलो चीनी'], shop), 'दो किलो चीनी');
  assert.equal(bestTranscript(['दो किलो चना', 'दो किलो चीनी'], shop), 'दो किलो चना');
  assert.equal(bestTranscript(['do maggi ek lux', 'do maggi'], shop), 'do maggi ek lux');
  assert.equal(bestTranscript(['cement', 'payment'], shop), 'cement');
});

test('a corrected line keeps the amount asked for, or takes the one typed', () => {
  const product = (name) => KIRANA_PRODUCTS.find((each) => each.name === name);
  const [butter, coriander] = parseSpokenOrder('aadha kilo amul butter aur bees ka dhaniya', shop);
  assert.equal(reviewLine(butter, { product: product('Amul Butter 100 g') }).item.qtyMilli, 5000);
  assert.deepEqual(reviewLine(coriander, { typed: '40' }).item, {
    product: product('Dhaniya'),
    qtyMilli: 250,
    amountPaise: 4000,
  });
  const refused = reviewLine(butter, { typed: '0' });
  assert.deepEqual([refused.item, refused.error.key], [undefined, 'errors.zero']);
});

test('a tray of eggs is thirty, and a case of anything else is flagged', () => {
  const read = (text, name, unit = 'pcs') =>
    parseSpokenOrder(text, createProductSearch([{ id: 1, name, unit }]))
      .map(describeItem)
      .join('; ');
  assert.equal(read('ek tray ande', 'Anda'), '30 Anda');
  assert.equal(read('आधी ट्रे अंडे', 'Eggs', 'dozen'), '1.25 Eggs');
  assert.equal(read('do tray ande', 'Eggs 6 pcs'), '10 Eggs 6 pcs');
  assert.equal(read('do tray ande', 'Egg Tray'), '2 Egg Tray');
  assert.equal(read('ek jodi moje', 'Cotton Socks'), '1 Cotton Socks');
  assert.equal(read('teen dettol', 'Dettol Soap 4x125 g'), '3 Dettol Soap 4x125 g ?');
  assert.equal(read('do peti frooti', 'Frooti 150 ml'), '2 Frooti 150 ml ?');
});

test('a size alone is no product', () => {
  assert.deepEqual(
    parseSpokenOrder('teen 250 gram', shop).filter(({ product }) => product),
    [],
  );
});

test('everyday turns of speech are not taken for items or packs', () => {
  const index = shopOf('Lux', 'Surf', 'Cabbage', 'Cauliflower');
  const read = (text) => parseSpokenOrder(text, index).map(describeItem).join('; ');
  for (const text of ['ek aur lux', 'sirf ek lux pakda do', 'ek lux milega kya'])
    assert.equal(read(text), '1 Lux', text);
  assert.equal(read('teen patta gobhi'), '3 Cabbage');
});

test('a loose good takes the amount that follows it, though a pack bears that number', () => {
  const packs = ['Sugarfree Cola 250 ml', 'Sugar Biscuits 200 g', 'Onion 1 kg', 'Maggi 2-Minute Noodles'];
  const index = createProductSearch([
    ...packs.map((name) => ({ id: name, name, unit: 'pcs' })),
    ...['Sugar', 'प्याज़'].map((name) => ({ id: name, name, unit: 'kg', salePricePaise: 4000 })),
  ]);
  const expected = {
    'sugar 250g': '0.25 Sugar',
    'cheeni 2': '2 Sugar',
    'cheeni 20 ki': '0.5 Sugar for ₹20',
    'cheeni 2 ki': undefined,
    'maggi x2': '2 Maggi 2-Minute Noodles',
    'half kg each sugar and onion': '0.5 Sugar; 0.5 प्याज़',
  };
  for (const [text, lines] of Object.entries(expected))
    assert.equal(readTypedOrder(text, index)?.items.map(describeItem).join('; '), lines, text);
});

test('"chhota" picks the smallest of what the brand is known for', () => {
  const index = createProductSearch(
    [
      ['Colgate Toothbrush', 1500],
      ['Colgate Toothpaste 200 g', 11000],
      ['Colgate Toothpaste 50 g', 2000],
    ].map(([name, salePricePaise], id) => ({ id, name, unit: 'pcs', salePricePaise })),
  );
  assert.deepEqual(readTypedOrder('chhota colgate', index).items.map(describeItem), [
    '1 Colgate Toothpaste 50 g',
  ]);
});

const isNear = (text, index) => isOnlyNear(text, index.search(text, 1)[0], index);

test('a product that is only near what was asked for waits to be picked', () => {
  const index = shopOf('Nutraj Almonds', 'Vicks Inhaler', 'Soda');
  const [heard] = readTypedOrder('2 nataraj', index).items;
  const { item, choices } = reviewLine(heard);
  assert.equal(item, undefined);
  assert.equal(reviewLine(heard, { product: choices[0] }).item.product.name, 'Nutraj Almonds');

  const texts = ['nataraj', 'naak ka inhaler', 'nutrej', 'nutr', 'viks inhalr'];
  assert.deepEqual(
    texts.filter((text) => isNear(text, index)),
    ['nataraj', 'naak ka inhaler'],
  );
  assert.deepEqual(index.search('meetha soda'), []);
});

test('a well-known brand that the shop lacks is not a word like it, in either script', () => {
  const index = shopOf(
    'Nirmal Agarbatti',
    'Laxmi Dhoop',
    'Girnar Tea',
    'Chikki',
    'TataSalt',
    'ParleG',
    'Kolgate',
  );
  const near = ['nirma', 'निरमा', 'लक्स', 'गार्नियर'];
  const sure = ['nirm', 'nirmal', 'nirma agar', 'निर्मल', 'गिरनार', 'chik', 'tata', 'parle', 'कोलगेट'];
  for (const text of sure) assert.equal(index.search(text).length, 1, text);
  assert.deepEqual(
    [...near, ...sure].filter((text) => isNear(text, index)),
    near,
  );
  assert.equal(isNear('निरमा', shopOf('Nirmal Agarbatti', 'Nirma Powder')), false);
});

test('a list is read as its lines are, however it is laid out', () => {
  const anyLine = fc.constantFrom(
    'rajma 2 kg',
    '500 g sabudana',
    'lux 3',
    '4 bread',
    'लौकी डेढ़ किलो',
    'eggs - 30',
  );
  const anyLayout = fc.constantFrom('N. ', 'N) ', '(N) ', '- ', '• ', '* ', '✅ ', '');
  const anyLines = fc.uniqueArray(anyLine, { minLength: 1 });
  fc.assert(
    fc.property(anyLines, anyLayout, fc.constantFrom('\n', '\r\n\r\n', '; '), (lines, layout, between) => {
      const list = lines.map((line, at) => layout.replace('N', at + 1) + line);
      const message = ['Namaste bhaiya', 'Aaj ki list:', ...list, 'Jaldi bhej dena'].join(between);
      assert.equal(understood(message), lines.map(understood).join('; '));
    }),
    { seed: 4, numRuns: 200 },
  );
});

test('what is beyond the longest order is shown as unread', () => {
  const items = parseSpokenOrder(`${'ek lux; '.repeat(500)}do bread`, shop);
  assert.deepEqual([items.length, items.at(-1).product, items.at(-1).name], [501, null, 'do bread…']);
});

test("the shop's own sales say how much is too much", () => {
  const checks = (usual) =>
    readOrder('150 kilo rajma, 9 kilo jeera', shop, { usualQtyMilli: () => usual }).items.map(
      ({ check }) => check,
    );
  assert.deepEqual(checks(undefined), ['large', undefined]);
  assert.deepEqual(checks(50000), [undefined, undefined]);
  assert.deepEqual(checks(100), ['large', 'large']);
});

test('a case is the pack that the shop has set up', () => {
  const pack = { id: 'case', name: 'Carton', factorMilli: 40000, salePricePaise: 38000 };
  const index = createProductSearch([{ id: 1, name: 'Frooti 150 ml', salePricePaise: 1000, packs: [pack] }]);
  const line = reviewLine(parseSpokenOrder('do peti frooti', index)[0]);
  assert.deepEqual(
    [line.item.pack, line.item.qtyMilli, line.totalPaise, line.check],
    [pack, 2000, 76000, undefined],
  );
});

test('an order names whose khata it goes in, and the name is no item', () => {
  const names = {
    'Ramesh ke khate mein do good day': 'ramesh',
    'do good day Tulsi ke khate mein likh do': 'tulsi',
    'दो गुड डे, शर्मा जी के खाते में': 'शर्मा जी',
    'Ram Lal ko do good day udhar': 'ram lal',
    "two good day on Ramesh's account": 'rameshs',
    'do good day khate mein daal do': null,
  };
  for (const [text, name] of Object.entries(names)) {
    const { items, customerName } = readOrder(text, shop);
    assert.deepEqual(
      [items.map(describeItem), customerName],
      [['2 Britannia Good Day Cookies 100 g'], name],
      text,
    );
  }
  const isCustomer = (name) => name === 'ram lal';
  assert.equal(readOrder('ek lux Ram Lal ke khate mein', shop, { isCustomer }).customerName, 'ram lal');
});

test('a rate that was said is charged only when the owner takes it', () => {
  const [heard] = parseSpokenOrder('9 kilo rajma 140 rupaye kilo', shop);
  assert.deepEqual(
    [reviewLine(heard).totalPaise, reviewLine(heard).item.unitPricePaise],
    [135000, undefined],
  );
  const taken = reviewLine(heard, { takesOffer: true });
  assert.deepEqual([taken.totalPaise, taken.item.unitPricePaise], [126000, 14000]);
});

test('a typed quantity is kept when the line gets another product', () => {
  function after(text, typed, name) {
    const [heard] = parseSpokenOrder(text, shop);
    const [product] = shop.search(name);
    return reviewLine(heard, { product, ...keptQuantity(reviewLine(heard, { typed }), product) }).text;
  }
  assert.equal(after('do lux', '7', 'lifeboy'), '7');
  assert.equal(after('ek kilo cheeni', '0.75', 'gud'), '0.75');
  assert.equal(after('ek kilo cheeni', '0.3', 'amul butter 100 g'), '3');
  assert.equal(after('teen kilo cheeni', undefined, 'bread'), '3');
});

test('only a whole word and another product than the first teach a meaning', () => {
  const teaches = (text, place) => teachesMeaning(text, shop.search(text)[place], shop);
  assert.deepEqual([teaches('namak', 1), teaches('namak', 0), teaches('colg', 1)], [true, false, false]);
});

test('a convenient size never turns a thing into something made from it', () => {
  const index = shopOf('Apple 4 pcs', 'Tropicana Apple Delight 1 L', 'Pumpkin Seeds 100 g');
  const [apples, pumpkin] = parseSpokenOrder('2 kg apples, half kg pumpkin', index);
  assert.deepEqual([describeItem(apples), pumpkin.isDoubtful], ['1 Apple 4 pcs ?', true]);
});

test('a count stays a count and a name stays whole, whatever else the shop has', () => {
  const index = shopOf(
    ...'Ghee, Gir A2 Ghee, Butter, Act II Butter Popcorn, Brooke Bond 3 Roses Tea, Floor Cleaner'.split(', '),
    ...'Besan, Custard Powder, Apple, Health Drink, Pepsi, Royal Gulab Jamun, Best Cooker Cake Mix'.split(
      ', ',
    ),
  );
  const expected = {
    '2 ghee': '2 Ghee',
    '2 butter': '2 Butter',
    '3 roses': '1 Brooke Bond 3 Roses Tea',
    '2 floor cleaner': '2 Floor Cleaner',
    'gram flour 2 packet': '2 Besan',
    '2 custard apple': '2 <custard apple>',
    '2 cold drink': '2 Pepsi',
  };
  for (const [text, line] of Object.entries(expected))
    assert.equal(parseSpokenOrder(text, index).map(describeItem).join('; '), line);
  for (const text of ['2 jamun', '1 cooker']) assert.ok(parseSpokenOrder(text, index)[0].isDoubtful, text);
});

test('a bare number of a staple is marked when it may be packets or kilos', () => {
  const index = createProductSearch([
    { id: 1, name: 'Maida 500 g', unit: 'pcs', salePricePaise: 2500 },
    { id: 2, name: 'Maida', unit: 'kg', salePricePaise: 4000 },
  ]);
  assert.deepEqual(
    ['maida 3', 'maida 3 packet'].map((text) => describeItem(parseSpokenOrder(text, index)[0])),
    ['3 Maida 500 g ?', '3 Maida 500 g'],
  );
});
