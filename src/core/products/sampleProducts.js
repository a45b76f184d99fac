// Products to try the app with. The prices and rates are only plausible.
// This file imports nothing, so that it loads as a small chunk of its own.

// Each row: English name, Hindi name, unit, price and cost in rupees, GST %, stock, low-stock level.
const SHELVES = [
  {
    category: { en: 'Staples', hi: 'राशन' },
    rows: [
      ['Sugar 1kg', 'चीनी 1kg', 'pcs', 48, 41, 5, 40, 10],
      ['Wheat Flour 5kg', 'गेहूँ का आटा 5kg', 'pcs', 245, 210, 5, 14, 4],
      ['Basmati Rice', 'बासमती चावल', 'kg', 110, 92, 0, 50, 10],
      ['Toor Dal', 'अरहर दाल', 'kg', 150, 131, 0, 25, 5],
      ['Moong Dal', 'मूँग दाल', 'kg', 120, 104, 0, 4, 5],
      ['Besan 500g', 'बेसन 500g', 'pcs', 58, 47, 5, 18, 5],
      ['Poha', 'पोहा', 'kg', 60, 48, 0, 12, 3],
      ['Salt 1kg', 'नमक 1kg', 'pcs', 26, 21, 0, 36, 8],
    ],
  },
  {
    category: { en: 'Oil and spices', hi: 'तेल और मसाले' },
    rows: [
      ['Mustard Oil 1L', 'सरसों का तेल 1L', 'pcs', 175, 152, 5, 20, 6],
      ['Desi Ghee 500ml', 'देसी घी 500ml', 'pcs', 330, 285, 5, 8, 3],
      ['Jeera', 'जीरा', 'kg', 400, 315, 5, 3, 1],
      ['Turmeric Powder 100g', 'हल्दी पाउडर 100g', 'pcs', 32, 25, 5, 24, 6],
      ['Red Chilli Powder 100g', 'लाल मिर्च पाउडर 100g', 'pcs', 45, 35, 5, 22, 6],
    ],
  },
  {
    category: { en: 'Dairy and bread', hi: 'दूध और ब्रेड' },
    rows: [
      ['Milk 500ml', 'दूध 500ml', 'pcs', 29, 27, 0, 30, 10],
      ['Curd 400g', 'दही 400g', 'pcs', 35, 30, 5, 12, 4],
      ['Paneer 200g', 'पनीर 200g', 'pcs', 90, 78, 0, 6, 2],
      ['Bread', 'ब्रेड', 'pcs', 40, 34, 0, 10, 3],
      ['Egg', 'अंडा', 'pcs', 7, 6, 0, 90, 24],
    ],
  },
  {
    category: { en: 'Snacks and drinks', hi: 'नाश्ता और पेय' },
    rows: [
      ['Glucose Biscuit', 'ग्लूकोज़ बिस्कुट', 'pcs', 10, 8, 5, 96, 24],
      ['Aloo Bhujia 200g', 'आलू भुजिया 200g', 'pcs', 55, 43, 5, 16, 5],
      ['Masala Noodles', 'मसाला नूडल्स', 'pcs', 14, 11, 5, 48, 12],
      ['Tea Leaves 250g', 'चाय पत्ती 250g', 'pcs', 140, 116, 5, 15, 4],
      ['Cola 750ml', 'कोला 750ml', 'pcs', 40, 24, 40, 24, 6],
      ['Cup of Tea', 'एक कप चाय', 'pcs', 10, 5, 5, null, null],
    ],
  },
  {
    category: { en: 'Home and care', hi: 'घर और सफ़ाई' },
    rows: [
      ['Bath Soap', 'नहाने का साबुन', 'pcs', 36, 28, 5, 40, 10],
      ['Toothpaste 100g', 'टूथपेस्ट 100g', 'pcs', 60, 48, 5, 2, 4],
      ['Washing Powder 1kg', 'वॉशिंग पाउडर 1kg', 'pcs', 118, 86, 18, 14, 4],
      ['Dishwash Bar', 'बर्तन का साबुन', 'pcs', 10, 7, 18, 50, 12],
      ['Matchbox', 'माचिस', 'pcs', 2, 1, 5, 120, 20],
      ['Agarbatti', 'अगरबत्ती', 'pcs', 25, 18, 5, 20, 5],
    ],
  },
];

const toMilli = (qty) => (qty === null ? null : qty * 1000);

// Named in the shop's language, and found by the other too.
export const sampleProducts = (language) =>
  SHELVES.flatMap(({ category, rows }) =>
    rows.map(([english, hindi, unit, price, cost, gstPercent, stock, level]) => ({
      name: language === 'hi' ? hindi : english,
      otherNames: language === 'hi' ? english : hindi,
      category: category[language],
      unit,
      salePricePaise: price * 100,
      costPaise: cost * 100,
      gstRateBp: gstPercent * 100,
      stockMilli: toMilli(stock),
      lowStockMilli: toMilli(level),
    })),
  );
