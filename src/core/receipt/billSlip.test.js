import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GST_SHOP, billFrom, slipFor, wordsIn } from '../../../test/support/receipts.js';
import { invoiceHtml } from './invoiceHtml.js';
import { slipText } from './slipText.js';

const SUGAR = { name: 'Sugar 1kg', unitPricePaise: 4800, gstRateBp: 500 };
const SOAP = { name: 'Soap', unitPricePaise: 11800, gstRateBp: 1800 };
const sale = (more) => billFrom({ shop: GST_SHOP, lines: [SUGAR], ...more });
const onCredit = (balancePaise, more) =>
  sale({ paidBy: 'credit', customer: { name: 'Sunita', balancePaise }, ...more });

const linesOf = (bill, options) => slipText(slipFor(bill, options)).split('\n');
const qrOf = (bill, options) => slipFor(bill, options).find(({ kind }) => kind === 'qr');
const amountIn = ({ content }) => new URL(content).searchParams.get('am');

function assertShows(bill, expected, options) {
  const lines = linesOf(bill, options);
  for (const line of expected)
    assert.ok(lines.includes(line), `"${line}" is missing from:\n${lines.join('\n')}`);
}

test('a cash bill, line by line', () => {
  const lines = [{ ...SUGAR, hsn: '1701', mrpPaise: 5500 }];
  assert.deepEqual(linesOf(sale({ lines, payment: { cashPaise: 10000 } })), [
    '*जय अम्बे प्रोविज़न स्टोर*',
    '4 Bazaar Peth, Nashik',
    'Ph. 90000 00002',
    'GSTIN 27AAPFU0939F1ZV',
    '',
    '*Tax Invoice*',
    'Bill no. A1-000123',
    'Date: 06/01/2027 2:05 PM',
    '',
    '*Sugar 1kg*',
    '   HSN 1701',
    '   1 pcs x 48.00 @5% = 48.00',
    '',
    'Subtotal (1 item): 48.00',
    '',
    'Taxable value: 45.71',
    'CGST 2.5%: 1.14',
    'SGST 2.5%: 1.14',
    'Round-off: 0.01',
    '*TOTAL: ₹48.00*',
    'Cash: 100.00',
    'Change: 52.00',
    '',
    '*You saved ₹7.00 on MRP*',
    'Thank you. Visit again!',
  ]);
});

test('a Hindi bill has Hindi labels', () => {
  assertShows(sale(), ['*टैक्स इनवॉइस*', 'बिल नं. A1-000123', '*कुल: ₹48.00*', 'नकद: 48.00'], {
    language: 'hi',
  });
});

test('a composition shop makes its declaration in the prescribed words, in Hindi too', () => {
  const words = 'Composition taxable person, not eligible to collect tax on supplies';
  assertShows(sale({ shop: { ...GST_SHOP, composition: true } }), [words], { language: 'hi' });
});

test('several rates get a table, after the discount', () => {
  const lines = [{ ...SUGAR, unitPricePaise: 10500 }, SOAP, { name: 'Dal', unitPricePaise: 7700 }];
  const bill = sale({ lines, discountPaise: 3000 });
  assertShows(bill, [
    '*Invoice-cum-Bill of Supply*',
    'Discount: -30.00',
    'Taxable value: 249.30',
    'CGST: 10.35',
  ]);
  assert.deepEqual(slipFor(bill).find(({ kind }) => kind === 'table').rows, [
    ['0%', '69.30', '0.00', '0.00'],
    ['5%', '90.00', '2.25', '2.25'],
    ['18%', '90.00', '8.10', '8.10'],
  ]);
});

test('another state pays IGST, and a union territory UTGST', () => {
  assertShows(sale({ customer: { name: 'Patel Stores', stateCode: '24' } }), [
    'Place of supply: Gujarat (24)',
    'IGST 5%: 2.29',
  ]);
  assertShows(sale({ shop: { ...GST_SHOP, stateCode: '04' } }), ['UTGST 2.5%: 1.14']);
});

test('a registered buyer is named with their address and GSTIN', () => {
  const customer = { name: 'Patel Stores', address: '9 Mill Road\nPune', gstin: '27AAPFU0939F1ZV' };
  assert.match(
    slipText(slipFor(sale({ customer }))),
    /Patel Stores\n9 Mill Road\nPune\nGSTIN 27AAPFU0939F1ZV/,
  );
});

test('a price without GST shows the rate as added', () => {
  const lines = [{ ...SOAP, unitPricePaise: 10000, priceIncludesGst: false }];
  assertShows(sale({ lines }), ['   1 pcs x 100.00 +18% = 100.00', '*TOTAL: ₹118.00*']);
});

test('a shop that charges no GST prints no tax', () => {
  const unregistered = sale({ shop: { name: 'Lala', stateCode: '27', footer: 'No returns\nOpen daily' } });
  assertShows(unregistered, ['*Bill of Supply*', 'No returns', 'Open daily']);
  assert.doesNotMatch(linesOf(unregistered).join('\n'), /GST|Taxable|%/);

  const composition = sale({ shop: { ...GST_SHOP, composition: true } });
  assertShows(composition, [
    'GSTIN 27AAPFU0939F1ZV',
    'Composition taxable person, not eligible to collect tax on supplies',
  ]);
  assert.doesNotMatch(linesOf(composition).join('\n'), /CGST/);
});

test('a credit bill shows both balances, and asks for its own unpaid share', () => {
  const bill = onCredit(50000, {
    paidBy: 'split',
    payment: { cashPaise: 1000, upiPaise: 800, upiRef: '4051' },
  });
  assertShows(bill, [
    'Cash: 10.00',
    'UPI: 8.00',
    'UPI ref.: 4051',
    'On credit: 30.00',
    'Previous balance: 500.00',
    '*Balance due: 530.00*',
  ]);
  assert.equal(amountIn(qrOf(bill)), '30.00');
});

test('an advance is not asked for again', () => {
  assert.equal(amountIn(qrOf(onCredit(-1000))), '38.00');
  assertShows(onCredit(-10000), ['Previous advance: 100.00', '*Advance left: 52.00*']);
  assert.equal(qrOf(onCredit(-10000)), undefined);
});

test('paid, reprinted and cancelled bills carry no QR, nor does a shop with no UPI id', () => {
  const cancelled = { ...onCredit(0), status: 'cancelled' };
  assert.equal(qrOf(sale({ paidBy: 'upi' })), undefined);
  assert.equal(qrOf(onCredit(0), { printState: 'sent' }), undefined);
  assert.equal(qrOf(cancelled), undefined);
  assert.equal(qrOf(onCredit(0, { shop: { ...GST_SHOP, upiId: null } })), undefined);
  assertShows(onCredit(0), ['*DUPLICATE*'], { printState: 'sent' });
  assertShows(cancelled, ['*CANCELLED*']);
  assert.doesNotMatch(linesOf(cancelled).join('\n'), /Balance due/);
});

test('a bill that broke off is marked, and still asks for its payment', () => {
  assertShows(onCredit(0), ['*DUPLICATE*'], { printState: 'begun' });
  assert.equal(amountIn(qrOf(onCredit(0), { printState: 'begun' })), '48.00');
});

const withLine = (bill, changes) => ({ ...bill, lines: [{ ...bill.lines[0], ...changes }] });

test('a pack, a line’s discount and a note are spelt out', () => {
  const bill = withLine(sale(), { packName: 'Box', packFactorMilli: 12000, lineDiscountPaise: 900 });
  assertShows({ ...bill, note: 'Deliver by 6' }, [
    '   1 Box x 48.00 @5% = 48.00',
    '   1 Box = 12 pcs',
    '   Discount on this: 9.00',
    'Note: Deliver by 6',
  ]);
});

test('tobacco shows the value that its tax was worked out from', () => {
  const taxes = { taxedOnMrp: true, mrpPaise: 10000, cgstPaise: 1429, sgstPaise: 1429 };
  assertShows(withLine(sale(), taxes), ['   GST on MRP value 71.42']);
});

test('old dues paid with a bill account for all the money handed over', () => {
  const customer = { name: 'Sunita', balancePaise: 30000 };
  const inCash = sale({ customer, payment: { cashPaise: 50000, withDues: true } });
  assertShows(inCash, [
    'Cash: 500.00',
    'Old dues paid: 300.00',
    'Change: 152.00',
    'Previous balance: 300.00',
    '*Balance due: 0.00*',
  ]);
  assertShows(sale({ customer, paidBy: 'upi', payment: { withDues: true } }), ['UPI: 348.00']);
});

test('a changed payment shows its date, and no change that was never given', () => {
  const paid = sale({ payment: { cashPaise: 10000 } });
  const bill = {
    ...paid,
    paidCashPaise: 0,
    paidUpiPaise: 4800,
    paymentChangedAt: paid.createdAt + 86_400_000,
  };
  assertShows(bill, ['UPI: 48.00', 'Payment changed on 07/01/2027']);
  assert.doesNotMatch(linesOf(bill).join('\n'), /Cash|Change:/);
});

const creditNote = () => {
  const { paidCashPaise, paidUpiPaise, creditPaise, changePaise, duesPaidPaise, ...shared } = onCredit(1000);
  const settled = { refundCashPaise: 3800, refundUpiPaise: 0, khataPaise: 1000, exchangePaise: 3000 };
  return {
    ...shared,
    ...settled,
    title: 'creditNote',
    returnNo: 'A1-R00001',
    billDay: '2027-01-02',
    exchangeBillNo: 'A1-000130',
  };
};

test('a credit note names its bill and where the refund went, and the bill of an exchange names it', () => {
  assertShows(creditNote(), [
    '*Credit Note*',
    'No. A1-R00001',
    'Against bill A1-000123',
    'Bill date: 02/01/2027',
    'CGST 2.5%: 1.14',
    '*REFUND: ₹48.00*',
    'To bill A1-000130: 30.00',
    'Cash: 8.00',
    'To khata: 10.00',
    '*Balance due: 0.00*',
  ]);
  assert.equal(qrOf({ ...creditNote(), previousBalancePaise: 90000 }), undefined);
  assert.doesNotMatch(linesOf({ ...creditNote(), previousBalancePaise: null }).join(), /Balance/);
  assert.match(linesOf(withLine(creditNote(), { mrpValuePaise: 7142 })).join(), /MRP.*71\.42/);
  assertShows({ ...creditNote(), status: 'void' }, ['*रद्द वापसी*'], { language: 'hi' });
  assertShows({ ...sale(), exchange: { returnNo: 'A1-R00001', paise: 3000 } }, [
    'Return A1-R00001: 30.00',
    'Cash: 18.00',
  ]);
});

test('WhatsApp gets a name as it was typed, whatever marks it holds', () => {
  const sent = (name) => linesOf(withLine(sale(), { name }))[9];
  assert.equal(sent('Soap 4*100g'), 'Soap 4*100g');
  assert.equal(sent('Soap 4*100g + 2*50g'), 'Soap 4*100g + 2*50g');
  for (const mark of '*_~`') {
    assert.equal(sent(`${mark}New${mark} Soap`), `\u2060${mark}\u2060New${mark} Soap`);
  }
});

const pageText = (bill, language = 'en') =>
  String(invoiceHtml(bill, { t: wordsIn(language), language }))
    .replace(/<style>[^]*<\/style>/, '')
    .replace(/(\s*<[^>]*>\s*)+/g, '|');

test('an A4 invoice has each thing that Rule 46 asks for', () => {
  const customer = { name: 'Patel <b>', address: '9 Mill Road', gstin: '24AAACC1206D1ZM', stateCode: '24' };
  const bill = sale({ customer, lines: [{ ...SUGAR, hsn: '1701', unitPricePaise: 10545000 }] });
  for (const part of [
    '|4 Bazaar Peth, Nashik|Ph. 90000 00002|GSTIN 27AAPFU0939F1ZV|Tax Invoice|',
    '|Customer: Patel &lt;b&gt;|9 Mill Road|GSTIN 24AAACC1206D1ZM|Bill no. A1-000123|Date: 06/01/2027',
    '|Place of supply: Gujarat (24)|Reverse charge: No|',
    '|1|Sugar 1kg|1701|1 pcs|1,05,450.00|1,05,450.00|1,00,428.57|5%|',
    '|IGST rate|IGST|Total tax|5%|1,00,428.57|5%|5,021.43|5,021.43|',
    '|One Lakh Five Thousand Four Hundred Fifty Rupees Only|',
    '|Authorised signatory|',
  ]) {
    assert.ok(pageText(bill).includes(part), `${part} is missing from ${pageText(bill)}`);
  }
  assert.match(pageText(bill, 'hi'), /1 नग.*एक लाख पांच हज़ार चार सौ पचास रुपये/);
  assert.match(
    pageText(creditNote()),
    /Credit Note.*Against bill A1-000123.*Maharashtra \(27\).*Authorised signatory/,
  );
});

test('off the roll, a Hindi bill has Hindi units and times too', () => {
  assertShows(sale(), ['   1 नग x 48.00 @5% = 48.00', 'तारीख़: 06/01/2027 दोपहर 2:05'], {
    language: 'hi',
    forRoll: false,
  });
});
