import fc from 'fast-check';

// Sales as the keys that make them, for the counter's tests in Node and in the browser.

export const BLIND_PRODUCTS = [
  { name: 'Sugar 1kg', salePricePaise: 4800, barcode: '8901030865275', stockMilli: 10_000 },
  { name: 'Neem Soap', salePricePaise: 3500, barcode: '036000291452' },
  { name: 'Poha 500 g', salePricePaise: 3000, barcode: '89012344' },
  { name: 'Egg', salePricePaise: 700, barcode: '101' },
  { name: 'Broom 2000', salePricePaise: 9000, barcode: 'ZXKB' },
];

// "500\n{F2}" is 5, 0, 0, Enter, F2.
export const keysOf = (text) =>
  [...text.matchAll(/\{(.+?)\}|[^]/g)].map(
    ([key, named]) => named ?? { '\n': 'Enter', '\t': 'Tab' }[key] ?? key,
  );

export const blindSale = fc
  .record({
    products: fc.array(fc.constantFrom(...BLIND_PRODUCTS), { minLength: 1, maxLength: 2 }),
    ending: fc.constantFrom('\n', '\n', '\t'),
    amount: fc.constantFrom('', '200', '500', '2000'),
    isUpi: fc.boolean(),
    gapMs: fc.constantFrom(30, 30, 45, 60, 120, 400),
  })
  .map(({ products, ending, amount, isUpi, gapMs }) => {
    const totalPaise = products.reduce((sum, product) => sum + product.salePricePaise, 0);
    // A hand's Tab after a few slow keys only moves the focus.
    const scans = products.map(({ barcode }) => barcode + (gapMs > 150 ? '\n' : ending));
    return {
      gapMs,
      keys: `${scans.join('')}\n${amount}${isUpi ? '{F2}' : ''}\n`,
      bill: {
        items: [...new Set(products)].map(({ name }) => name).join(),
        paidCashPaise: isUpi ? 0 : totalPaise,
        paidUpiPaise: isUpi ? totalPaise : 0,
        changePaise: isUpi || !amount ? 0 : amount * 100 - totalPaise,
      },
    };
  });

export const SAVED_BILLS = `
  SELECT (SELECT group_concat(name ORDER BY position) FROM billLines WHERE billId = bills.id) AS items,
    paidCashPaise, paidUpiPaise, changePaise
  FROM bills ORDER BY billNo`;
