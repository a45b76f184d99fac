import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';
import fc from 'fast-check';
import { generateCatalogue } from '../../../test/support/generatedCatalogue.js';
import { KIRANA_PRODUCTS } from '../../../test/support/kiranaProducts.js';
import { createCustomerSearch } from './customerSearch.js';
import { createProductSearch } from './productSearch.js';
import { groceryVocabulary } from './vocabulary/vocabulary.js';

const shop = createProductSearch(KIRANA_PRODUCTS);
const names = (index, text, limit) => index.search(text, limit).map(({ name }) => name);
const indexOf = (...products) => createProductSearch(products.map((product, id) => ({ id, ...product })));
const SEED = { seed: 4 };

const FIRST_RESULTS = {
  'partial words in any order': {
    'am coo': 'Amul Butter Cookies 200 g',
    'gold tat': 'Tata Tea Gold 250 g',
    'mas gar': 'MDH Garam Masala 100 g',
    haldiram: 'Aloo Bhujia 200 g',
  },
  typos: {
    'ashirwad ata': 'Aashirvaad Atta 5 kg',
    'evrst masala': 'Everest Pav Bhaji Masala 100 g',
    nescaffe: 'Nescafé Classic Coffee 50 g',
    'dvoe shampoo': 'Dove Shampoo 180 ml',
    lifebuoy: 'Lifeboy Soap 125 g',
    'xolgate 200': 'Colgate Strong Teeth 200 g',
  },
  'joined and split words': {
    'parleg 100': 'Parle-G 100 g',
    goodday: 'Britannia Good Day Cookies 100 g',
    'kit kat': 'KitKat 18 g',
    hideandseek: 'Hide & Seek 120 g',
    surfexel: 'Surf Excel Bar 250 g',
    'five star': 'Cadbury 5 Star 22 g',
  },
  'pack sizes': {
    'amul butter 500g': 'Amul Butter 500 gm',
    'amul butter half kg': 'Amul Butter 500 gm',
    'amul butter .5 kg': 'Amul Butter 500 gm',
    'अमूल बटर १०० ग्राम': 'Amul Butter 100 g',
    'colgat 100': 'Colgate Strong Teeth 100 g',
    'bisleri 5 litre': 'Bisleri 5 Ltr',
    'bisleri 1000ml': 'Bisleri 1 L',
    'tata salt 2 kg': 'Tata Salt 1 kg',
  },
  'either script, by sound': {
    'कोलगेट 200': 'Colgate Strong Teeth 200 g',
    टाइड: 'Tide Detergent Powder 1 kg',
    'डव शैम्पू': 'Dove Shampoo 180 ml',
    एमडीएच: 'MDH Garam Masala 100 g',
    'पारले जी 50': 'Parle-G 50 g',
    'गुड डे': 'Britannia Good Day Cookies 100 g',
    haldi: 'हल्दी',
    hal: 'हल्दी',
    fevicol: 'फेविकोल',
    'प्या\u095b': 'प्याज़',
  },
  'the vocabulary': {
    cheeni: 'Sugar',
    chini: 'Sugar',
    शक्कर: 'Sugar',
    jaggery: 'गुड़',
    onions: 'प्याज़',
    'kali mirch': 'Black Pepper Powder 50 g',
    'sarson ka tel': 'Mustard Oil',
    'tata namak': 'Tata Salt 1 kg',
    'lux sabun': 'Lux 100 g',
    'pani ki botal 5 l': 'Bisleri 5 Ltr',
  },
  'the plain thing before its flavours': {
    sugar: 'Sugar',
    aloo: 'आलू',
    chana: 'चना',
    doodh: 'Amul Taaza Milk 500 ml',
    makkhan: 'Amul Butter 100 g',
    pav: 'Ladi Pav',
  },
};

for (const [kind, cases] of Object.entries(FIRST_RESULTS)) {
  test(`finds by ${kind}`, () => {
    const found = Object.fromEntries(Object.keys(cases).map((text) => [text, names(shop, text)[0]]));
    assert.deepEqual(found, cases);
  });
}

test('close words stay apart', () => {
  assert.deepEqual(names(indexOf({ name: 'चना' }, { name: 'Chana Dal' }), 'चीनी'), []);
  assert.deepEqual(names(indexOf({ name: 'Tata Salt' }), 'आटा'), []);
  assert.deepEqual(names(indexOf({ name: 'Tata Salt' }), 'atta'), []);
  assert.deepEqual(names(indexOf({ name: 'Good Day' }), 'jaggery'), []);
  assert.deepEqual(names(indexOf({ name: 'Green Tea' }), 'saag'), []);
  assert.deepEqual(names(indexOf({ name: 'Sugar' }, { name: 'Palak' }), 'sug'), ['Sugar']);
});

test('what the shop does not stock finds nothing', () => {
  for (const text of ['cement', 'पेप्सी', 'paneer', 'amul shampoo', 'patanjali biscuit', '7 up', '', ' - ']) {
    assert.deepEqual(names(shop, text), [], text);
  }
});

test('a word for goods of another trade finds those goods, and no near spelling', () => {
  const lookalikes = ['Rich Lather Soap', 'Masala Chai', 'Pain Balm', 'Kubal Masala', 'Tic Tac', 'Kathal'];
  const index = indexOf(...lookalikes.map((name) => ({ name })));
  for (const text of ['ladder', 'chair', 'paint', 'cable', 'ticket', 'kettle']) {
    assert.deepEqual(names(index, text), [], text);
  }
  assert.deepEqual(names(indexOf({ name: 'Plastic Chair' }), 'कुर्सी'), ['Plastic Chair']);
});

test('English spellings are found as a Hindi recogniser writes them', () => {
  const index = indexOf({ name: 'Magic Masala' }, { name: 'Ginger Ale' });
  assert.deepEqual(names(index, 'मैजिक'), ['Magic Masala']);
  assert.deepEqual(names(index, 'जिंजर एल'), ['Ginger Ale']);
});

// Each case is the text, the product that it must find first, and others that compete.
const CONTESTS = {
  'a few letters begin a word before they sound like one': [
    ['bal sev', 'Balaji Sev', 'Seven Oils Hair Serum'],
    ['pea sof', 'Pears Soft Bar', 'Choco Pie Soft Cake'],
  ],
  'English words are found by their sound in Hindi': [
    ['वेफर्स', 'Salted Wafers'],
    ['क्यूब', 'Stock Cube', 'Cup'],
    ['ड्यू', 'Morning Dew', 'Duo'],
    ['टैक्स', 'Tax Book', 'Tex Book Cover'],
    ['मैकडॉवेल', 'McDowell Soda'],
    ['पर्क', 'Perk 13 g', 'Park'],
    ['jal jeera pudina', 'जलजीरा पुदीना'],
  ],
  'a guess goes further when another word bears it out': [
    ['aerial powder', 'Ariel Powder'],
    ['hed sholders', 'Head & Shoulders'],
    ['पार लेजी', 'Parle-G'],
    ['exobar', 'Exo Dishwash Bar'],
  ],
  'a thing may be named by what it is for': [
    ['machhar bhagane wali coil', 'Mosquito Coil'],
    ['kapde wala sabun', 'Detergent Cake', 'Soap'],
    ['chehre ki cream', 'Face Cream', 'Cream'],
    ['आम का अचार', 'Mango Pickle', 'Amchur'],
    ['chai masala', 'Everest Tea Masala', 'Masala Instant Chai'],
    ['daag nikalne wala', 'Stain Remover'],
    ['ganne ka ras', 'Sugarcane Juice', 'Rusk'],
  ],
  'a brand first finds what it is known for': [['maggi', 'Maggi Masala Noodles', 'Maggi Ketchup']],
  'Dairy Milk is not milk': [
    ['doodh', 'Toned Cow Milk', 'Cadbury Dairy Milk'],
    ['doodh', 'Mother Dairy Milk', 'Cadbury Dairy Milk'],
  ],
  'the spelling typed leads': [['face wash', 'Face Wash', 'Facewash']],
};

for (const [rule, cases] of Object.entries(CONTESTS)) {
  test(rule, () => {
    for (const [text, wanted, ...rivals] of cases) {
      assert.equal(names(indexOf(...[...rivals, wanted].map((name) => ({ name }))), text)[0], wanted, text);
    }
  });
}

test('neither held keys nor a real word are taken for something else', () => {
  const index = indexOf(
    ...['Escor-Z', 'Jk Jeera', 'Maggi', 'Margo Soap', 'Kulith'].map((name) => ({ name })),
  );
  for (const text of ['zzzzqqqq', 'maggi soap']) assert.deepEqual(names(index, text), [], text);
});

test('one letter finds the best seller that it begins', () => {
  const index = indexOf({ name: 'Glucon-D' }, { name: 'Dove Soap', salesCount: 40 });
  assert.deepEqual(names(index, 'd'), ['Dove Soap', 'Glucon-D']);
});

test('a sale reorders a search that was made before it', () => {
  const index = indexOf({ name: 'Tata Salt' }, { name: 'Catch Salt' });
  names(index, 'salt');
  index.upsert([{ id: 1, name: 'Catch Salt', salesCount: 3 }]);
  assert.deepEqual(names(index, 'salt'), ['Catch Salt', 'Tata Salt']);
});

test('a doubled number is found when typed as one', () => {
  assert.deepEqual(names(indexOf({ name: 'Britannia 50-50' }), '5050'), ['Britannia 50-50']);
});

test('the best seller leads among equal matches, but not ahead of the plain thing', () => {
  const index = indexOf(
    { name: 'Tata Salt 1 kg', salesCount: 5 },
    { name: 'Aashirvaad Iodised Salt 1 kg', salesCount: 60 },
    { name: 'Salt and Pepper Chips', salesCount: 90000 },
    { name: 'Catch Salt 1 kg', salesCount: 0 },
  );
  assert.deepEqual(names(index, 'namak'), [
    'Aashirvaad Iodised Salt 1 kg',
    'Tata Salt 1 kg',
    'Catch Salt 1 kg',
    'Salt and Pepper Chips',
  ]);
});

test("the owner's other names come first, and a category after names", () => {
  const index = indexOf(
    { name: 'Bhujia', category: 'Snacks' },
    { name: 'Party Snacks' },
    { name: 'Gold Flake', otherNames: 'chhoti wali, पीली डिब्बी' },
  );
  assert.deepEqual(names(index, 'snacks'), ['Party Snacks', 'Bhujia']);
  assert.deepEqual(names(index, 'pili dibbi'), ['Gold Flake']);
});

test('a barcode is found whole, with or without its leading zero, or by either end', () => {
  const index = indexOf({ name: 'Cola', barcode: '049000028911' }, { name: 'Tea', barcode: '8901234567890' });
  assert.deepEqual(names(index, '0049000028911'), ['Cola']);
  assert.deepEqual(names(index, '7890'), ['Tea']);
  assert.deepEqual(names(index, '89012'), ['Tea']);
  assert.deepEqual(names(index, '8901234567891'), []);
});

test('the vocabulary is not built until it is needed, and edits made before then count', () => {
  const getVocabulary = mock.fn(groceryVocabulary);
  const index = createProductSearch([{ id: 1, name: 'Sugar' }], getVocabulary);
  index.upsert([
    { id: 1, name: 'Brown Sugar' },
    { id: 2, name: 'Sugar Cubes' },
  ]);
  index.remove([2]);
  index.search('');
  assert.equal(getVocabulary.mock.callCount(), 0);
  assert.deepEqual(names(index, 'cheeni'), ['Brown Sugar']);
});

describe('for any catalogue', () => {
  const anyProduct = fc.record({
    id: fc.nat(12),
    name: fc.constantFrom(...KIRANA_PRODUCTS.map(({ name }) => name)),
    category: fc.constantFrom(null, 'Snacks', 'Masala'),
    salesCount: fc.nat(50),
  });
  const anyQuery = fc.constantFrom(...Object.values(FIRST_RESULTS).flatMap(Object.keys), 'a', 'masala');

  test('an index that was edited answers as one built afresh', () => {
    const anyEdit = fc.oneof(fc.array(anyProduct, { maxLength: 5 }), fc.nat(12));
    const scores = (index, text) =>
      Object.fromEntries(
        index.rank(text, Infinity).map(({ record, score }) => [record.id, { record, score }]),
      );
    fc.assert(
      fc.property(fc.array(anyEdit, { maxLength: 25, size: 'max' }), anyQuery, (edits, query) => {
        const edited = createProductSearch();
        const held = new Map();
        for (const edit of edits) {
          if (Array.isArray(edit)) edit.forEach((product) => held.set(product.id, product));
          else held.delete(edit);
          if (Array.isArray(edit)) edited.upsert(edit);
          else edited.remove([edit]);
          edited.search(query);
        }
        assert.deepEqual(scores(edited, query), scores(createProductSearch([...held.values()]), query));
      }),
      { ...SEED, numRuns: 150 },
    );
  });

  test('a product is found first by its whole name, and at every key on the way', () => {
    const products = generateCatalogue(1000);
    const index = createProductSearch(products);
    fc.assert(
      fc.property(fc.constantFrom(...products), ({ name }) => {
        assert.equal(names(index, name)[0], name);
        for (let end = 1; end <= name.search(/ \d/); end++) {
          assert.ok(names(index, name.slice(0, end), Infinity).includes(name), name.slice(0, end));
        }
      }),
      SEED,
    );
  });

  test('a shorter list is the start of a longer one', () => {
    fc.assert(
      fc.property(anyQuery, fc.integer({ min: 1, max: 8 }), (query, limit) => {
        assert.deepEqual(names(shop, query, limit), names(shop, query, Infinity).slice(0, limit));
      }),
      SEED,
    );
  });

  test('any text can be a name or a query', () => {
    const anyText = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'कड़ािं्ँ ०x1.-(&ेaऽॐ', 'constructor', ' kg') }),
    );
    fc.assert(
      fc.property(fc.array(anyText, { maxLength: 5 }), anyText, (texts, query) => {
        const index = indexOf(...texts.map((name) => ({ name })), { name: 'Zebra Pen' });
        assert.ok(index.search(query, 3).length <= 3);
        assert.ok(names(index, 'ज़ेब्रा').includes('Zebra Pen'));
      }),
      { ...SEED, numRuns: 500 },
    );
  });
});

test('customers are found by name in either script, or by any part of a phone number', () => {
  const customers = createCustomerSearch([
    { id: 1, name: 'Lakshmi Devi', phone: '+919876501234' },
    { id: 2, name: 'सुरेश गुप्ता', phone: '+917000091000' },
    { id: 3, name: 'Madhu Sharma', phone: null },
    { id: 4, name: 'Honey Flat 204', phone: null },
  ]);
  const expected = {
    laxmi: [1],
    लक्ष्मी: [1],
    'gupta sur': [2],
    'sharma ji': [3],
    madhu: [3],
    204: [4],
    '0123': [1],
    '+91 98765': [1],
    '09876501234': [1],
    91: [2],
  };
  for (const [text, ids] of Object.entries(expected)) {
    assert.deepEqual(
      customers.search(text).map(({ id }) => id),
      ids,
      text,
    );
  }
});

test('a Hindi speaker finds a thing by what it is for', () => {
  const wanted = {
    'rusi ka shampoo': 'Anti Dandruff Shampoo',
    'baal jhadne ka shampoo': 'Hairfall Rescue Shampoo',
    'खांसी की दवा': 'Cough Syrup',
    'mardon ka facewash': 'Men Face Wash',
    'rin sabun': 'Rin Detergent Bar',
  };
  const index = indexOf(...Object.values(wanted).map((name) => ({ name })));
  for (const [text, name] of Object.entries(wanted)) assert.deepEqual(names(index, text), [name], text);
});

const HALF_TYPED = {
  कोलगेट: 'Colgate Toothpaste',
  साबुन: 'Lux Soap',
  ब्रिटानिया: 'Britannia Rusk',
  कुरकुरे: 'Kurkure Masala Munch',
  मक्खन: 'Amul Butter',
  शैम्पू: 'Dove Shampoo',
  शैंपू: 'Dove Shampoo',
  पेप्सोडेंट: 'Pepsodent Germicheck',
  हिमालया: 'Himalaya Face Wash',
  मूंगफली: 'Peanuts',
  अगरबत्ती: 'Cycle Incense',
  shakkar: 'Sugar',
  makkhan: 'Amul Butter',
};
const SOUND_ALIKES = [
  'Krack Cream',
  'Make Up Spray',
  'French Beans',
  'Shubh Camphor',
  'Hakka Noodles',
  'Star Bright',
];

test('every beginning of a word, from its fourth character, finds what the whole word does', () => {
  const anyOthers = fc.shuffledSubarray([...SOUND_ALIKES, ...new Set(Object.values(HALF_TYPED))]);
  fc.assert(
    fc.property(fc.constantFrom(...Object.entries(HALF_TYPED)), anyOthers, ([word, name], others) => {
      const index = createProductSearch(
        [...new Set([...others, name])].map((each) => ({ id: each, name: each })),
      );
      for (let length = 4; length <= word.length; length++) {
        const typed = word.slice(0, length);
        assert.ok(
          index.search(typed, 2).some(({ id }) => id === name),
          typed,
        );
      }
    }),
    { seed: 4, numRuns: 150 },
  );
});

test('a word that starts with what was typed beats one that sounds like it', () => {
  const names = [
    ...SOUND_ALIKES,
    'Curd',
    'Cardamom',
    'Magic Masala',
    'Maggi',
    ...new Set(Object.values(HALF_TYPED)),
  ];
  const index = createProductSearch(names.map((name) => ({ id: name, name })));
  const firsts = {
    card: 'Cardamom',
    shakka: 'Sugar',
    magi: 'Maggi',
    कोलग: 'Colgate Toothpaste',
    साबु: 'Lux Soap',
    ब्रिटा: 'Britannia Rusk',
    कुरक: 'Kurkure Masala Munch',
    मक्ख: 'Amul Butter',
    शैम्: 'Dove Shampoo',
  };
  for (const [typed, name] of Object.entries(firsts)) assert.equal(index.search(typed)[0]?.name, name, typed);
});

test('many products of one word do not bury another word with the same beginning', () => {
  const rivals = [
    ['लिज्जत', 'Lijjat Papad', 'Lizol Cleaner'],
    ['लाइफबॉय', 'Lifebuoy Total Soap', 'Good Life Milk'],
    ['हल्दीराम', "Haldiram's Boondi", 'Haldi Powder'],
    ['स्प्राइट', 'Sprite', 'Pain Spray'],
  ];
  for (const [word, name, rival] of rivals) {
    const names = [...Array.from({ length: 30 }, (_, at) => `${rival} ${at + 1}0 g`), name];
    const index = createProductSearch(names.map((each) => ({ id: each, name: each })));
    for (let length = 4; length <= word.length; length++)
      assert.ok(
        index.search(word.slice(0, length), 8).some(({ id }) => id === name),
        word.slice(0, length),
      );
  }
});
