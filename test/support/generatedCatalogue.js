// A grocer's catalogue from invented brands and everyday goods. It is the same on every run.
import Papa from 'papaparse';

const words = (text) => text.split(', ');

const WEIGHTS = words('100 g, 200 g, 250 g, 500 g, 1 kg, 2 kg, 5 kg');
const VOLUMES = words('100 ml, 200 ml, 250 ml, 500 ml, 750 ml, 1 L, 2 L');
const COUNTS = words('1 pc, 2 pcs, 4 pcs, 6 pcs, 10 pcs, 12 pcs, 20 pcs');

const SHELVES = [
  ['Atta & Rice', WEIGHTS, 'Wheat Atta, Besan, Maida, Suji, Basmati Rice, Kolam Rice, Poha, Dalia'],
  ['Dal', WEIGHTS, 'Toor Dal, Moong Dal, Chana Dal, Masoor Dal, Urad Dal, Rajma, Kabuli Chana'],
  ['Masala', WEIGHTS, 'Turmeric Powder, Chilli Powder, Garam Masala, Jeera, Rock Salt, Black Pepper'],
  ['Oil & Ghee', VOLUMES, 'Mustard Oil, Sunflower Oil, Groundnut Oil, Cow Ghee, Coconut Oil'],
  ['Snacks', WEIGHTS, 'Glucose Biscuits, Aloo Bhujia, Potato Chips, Rusk, Noodles, Papad, Chikki'],
  ['Tea & Coffee', WEIGHTS, 'Leaf Tea, Masala Chai, Green Tea, Filter Coffee'],
  ['Drinks', VOLUMES, 'Mango Drink, Lemon Soda, Rose Sharbat, Toned Milk, Lassi'],
  ['Personal Care', VOLUMES, 'Shampoo, Hair Oil, Face Wash, Hand Wash, Body Lotion'],
  ['Household', COUNTS, 'Bath Soap, Dishwash Bar, Agarbatti, Matchbox, Candles, Toothbrush, Scrub Pad'],
];
const GOODS = SHELVES.flatMap(([category, sizes, names]) =>
  words(names).map((kind) => ({ category, sizes, kind })),
);
const GRADES = words('Classic, Premium, Gold, Fresh, Special, Everyday, Select, Desi, Royal, Value, Natural');
const SYLLABLES = words('ka, ro, mi, su, ve, na, di, lo, pa, ha, ti, gu, sha, be, ja, ru');

const BRAND_COUNT = 300;
const DISTINCT_PRODUCTS = 5000;

/** Gives `random(n)`, a whole number below n, from a Lehmer generator. */
export function seededRandom(seed) {
  let state = seed;
  return (below) => (state = (state * 48271) % 2147483647) % below;
}

const syllablesOf = (number) =>
  [...number.toString(16)].map((digit) => SYLLABLES[parseInt(digit, 16)]).join('');
const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

/** An EAN-13 in the range that is kept for a shop's own use. */
function barcodeOf(index) {
  const digits = `20${String(index).padStart(10, '0')}`;
  const sum = [...digits].reduce((total, digit, place) => total + digit * (place % 2 ? 3 : 1), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

function distinctProducts(count) {
  const random = seededRandom(2024);
  const pick = (list) => list[random(list.length)];
  const brands = Array.from({ length: BRAND_COUNT }, () => capitalised(syllablesOf(256 + random(3840))));
  const products = new Map();
  while (products.size < count) {
    const { category, sizes, kind } = pick(GOODS);
    const brand = pick(brands);
    const name = `${brand} ${pick(GRADES)} ${kind} ${pick(sizes)}`;
    const salePricePaise = (10 + random(490)) * 100;
    const mrpPaise = salePricePaise + random(20) * 100;
    products.set(name, { name, brand, category, unit: 'pcs', mrpPaise, salePricePaise });
  }
  return [...products.values()];
}

/** Repeats `products` up to `size`. Each round changes a name's first word, so the vocabulary grows too. */
export function repeatCatalogue(products, size) {
  return Array.from({ length: size }, (_, index) => {
    const product = products[index % products.length];
    const round = Math.floor(index / products.length);
    const changed = (text) => (round === 0 || !text ? text : text.replace(/^\S+/, `$&${syllablesOf(round)}`));
    return {
      ...product,
      id: `product-${index}`,
      name: changed(product.name),
      brand: changed(product.brand),
      barcode: barcodeOf(index),
      gstRateBp: index % 3 === 0 ? 1800 : 500,
      stockMilli: (20 + (index % 80)) * 1000,
    };
  });
}

export const generateCatalogue = (size) =>
  repeatCatalogue(distinctProducts(Math.min(size, DISTINCT_PRODUCTS)), size);

/** Products as the CSV file that an owner would import. */
export const catalogueCsv = (products) =>
  Papa.unparse(
    products.map(
      ({ name, barcode, brand, category, unit, mrpPaise, salePricePaise, gstRateBp, stockMilli }) => ({
        name,
        barcode,
        brand,
        category,
        unit,
        mrp: mrpPaise && mrpPaise / 100,
        price: salePricePaise / 100,
        gst: gstRateBp / 100,
        stock: stockMilli / 1000,
      }),
    ),
  );
