import assert from 'node:assert/strict';
import { test } from 'node:test';
import { utils, write } from 'xlsx';

import { readCustomerFile } from './customerFile.js';

const readCsv = (...lines) => readCustomerFile(Buffer.from(lines.join('\n')), 'parties.csv');
const brief = ({ rows }) =>
  rows.map(({ name, phone, openingBalancePaise }) => [name, phone, openingBalancePaise]);
const balances = ({ rows }) => rows.map((row) => row.openingBalancePaise);

test("Vyapar's parties: what is receivable is due, and what is payable is an advance", async () => {
  const reading = await readCsv(
    'Name,Phone No.,Receivable Balance,Payable Balance',
    'Sunita,+91 98765-43210,"₹1,250.50",0',
    'Imran,09198765432,,300',
    'रमेश,,,',
    ',Total,1250.50,300',
  );
  assert.deepEqual(brief(reading), [
    ['Sunita', '+919876543210', 125050],
    ['Imran', '+919198765432', -30000],
    ['रमेश', null, 0],
  ]);
  assert.deepEqual(reading.errors, []);
});

test('Google Contacts: the name in parts, and the first of several numbers', async () => {
  const reading = await readCsv(
    'First Name,Middle Name,Last Name,Phone 1 - Label,Phone 1 - Value',
    'Sunita,K,Devi,Mobile,98765 43210 ::: 90000 00001',
    ',,Khan,Mobile,',
  );
  assert.deepEqual(brief(reading), [
    ['Sunita K Devi', '+919876543210', 0],
    ['Khan', null, 0],
  ]);
  assert.equal(
    (await readCsv('Name,Given Name,Family Name', 'Sunita Devi,Sunita,Devi')).rows[0].name,
    'Sunita Devi',
  );
});

test('the side of a balance, however it is written', async () => {
  assert.deepEqual(
    balances(await readCsv('Name,Balance', 'A,5 Dr', 'B,5 Cr', 'C,(5)', 'D,\u22125', 'E,Nil')),
    [500, -500, -500, -500, 0],
  );
  assert.deepEqual(
    balances(await readCsv('Name,Balance,Balance type', 'A,5,To Collect', 'B,5,To Pay')),
    [500, -500],
  );
  assert.deepEqual(balances(await readCsv('Particulars,Debit,Credit', 'A,5,', 'B,,5')), [500, -500]);
  assert.deepEqual(balances(await readCsv('Name,Balance (Dr),Balance (Cr)', 'A,5,', 'B,,5')), [500, -500]);
  assert.deepEqual(balances(await readCsv('Name,Credit', 'A,5')), [500]);
  assert.deepEqual(balances(await readCsv('Name,Debit,Credit,Balance', 'A,9,4,5')), [500]);
});

test("Tally's Cr lives in the cell's format", async () => {
  const sheet = utils.aoa_to_sheet([
    ['Particulars', 'Closing Balance'],
    ['A', { t: 'n', v: 5, z: '""0.00" Dr"' }],
    ['B', { t: 'n', v: 5, z: '""0.00" Cr"' }],
  ]);
  const bytes = write(utils.book_new(sheet, 'Debtors'), { type: 'buffer' });
  assert.deepEqual(balances(await readCustomerFile(bytes, 'debtors.xlsx')), [500, -500]);
});

test('bad and repeated rows are errors, while namesakes with their own phones are not', async () => {
  const reading = await readCsv(
    'नाम,मोबाइल,बकाया',
    'Ramesh,9000000001,10',
    'Ramesh,9000000002,20',
    'Suresh,+919000000001,30',
    'Mohan,12345,40',
    'Sohan,9.19E+11,50',
    'Geeta,,60',
    'geeta,,70',
    '-----,,',
  );
  assert.deepEqual(balances(reading), [1000, 2000, 6000]);
  assert.deepEqual(
    reading.errors.map(({ row, key }) => `${row} ${key.split('.').pop()}`),
    ['4 repeatedPhone', '5 badPhone', '6 shortenedCode', '8 repeatedCustomer', '9 missingName'],
  );
});

test('a balance that is not known is an error, and never 0', async () => {
  const reading = await readCsv('Name,Phone,Balance', 'A,,n/a', 'B,,NULL', 'C,n/a,-');
  assert.deepEqual(brief(reading), [['C', null, 0]]);
  assert.deepEqual(
    reading.errors.map(({ value }) => value),
    ['n/a', 'NULL'],
  );
});

test('a total row does not become a customer who owes it all again', async () => {
  for (const total of ['कुल बकाया', 'Total Outstanding', 'G. Total', 'Total 1 customers', 'Total dues :-']) {
    assert.deepEqual(balances(await readCsv('Name,Balance', 'Total Gas,5', `${total},5`)), [500], total);
  }
});

test("of Tally's opening and closing balances, the closing ones are read", async () => {
  const bySide = ['Particulars,Opening Balance,,Closing Balance,', ',Debit,Credit,Debit,Credit'];
  const reading = await readCsv(...bySide, 'A,1,,4,', 'B,1,,,3');
  assert.deepEqual([balances(reading), reading.errors], [[400, -300], []]);
  const withMoves = [
    'Particulars,Debtors',
    ',Opening,Transactions,,Closing',
    ',Balance,Debit,Credit,Balance',
  ];
  assert.deepEqual(balances(await readCsv(...withMoves, 'A,1,5,2,4')), [400]);
  assert.deepEqual(balances(await readCsv('Name,Debit (Rs),Credit (Rs),Balance (Rs)', 'A,9,4,5')), [500]);
});

test('an address is read as one line', async () => {
  const { rows } = await readCsv('Name,Billing Address', 'Sunita,"4, Tilak Road\nPune"', 'Imran,');
  assert.deepEqual(
    rows.map(({ address }) => address),
    ['4, Tilak Road Pune', null],
  );
});

const causes = ({ errors }) => errors.map(({ key }) => key.split('.').pop());

test('a payment comes off what was given, and not off a balance', async () => {
  for (const headings of ['Name,Amount,Paid', 'Name,Udhar,Jama', 'नाम,रकम,जमा', 'Name,Credit,Received']) {
    assert.deepEqual(balances(await readCsv(headings, 'A,500,20')), [48000], headings);
  }
  const reading = await readCsv('नाम,उधार,जमा,बाकी', 'A,50,20,30');
  assert.deepEqual([balances(reading), reading.notices[0].values.rivals], [[3000], '“उधार”, “जमा”']);
});

test('an advance beside dues is not taken off twice, and a lone Payable is pointed out', async () => {
  const reading = await readCsv('Name,Total,Advance,Due', 'A,50,20,30', 'B,,20,');
  assert.deepEqual([balances(reading), causes(reading)], [[-2000], ['dueAndAdvance']]);
  assert.equal((await readCsv('Name,Payable', 'A,30')).notices[0].key, 'imports.notice.onlyAdvances');
});

test('a column of Dr and Cr, or of Paid and Pending, counts under any heading', async () => {
  for (const heading of ['Type', '']) {
    assert.deepEqual(balances(await readCsv(`Name,Balance,${heading}`, 'A,5,Dr', 'B,5,Cr')), [500, -500]);
  }
  assert.deepEqual(balances(await readCsv('Name,Balance,Mode', 'A,5,Credit')), [500]);
  const reading = await readCsv('Name,Amount,Status', 'A,5,Paid', 'B,6,Pending', 'C,0,Paid');
  assert.deepEqual([balances(reading), causes(reading)], [[600, 0], ['markedPaid']]);
});

test('a total is known by its words or by its sum', async () => {
  for (const total of [
    ',Total Rs.,9,',
    ',Carried Over,9,',
    ',Grand Total,1,Dr',
    ',Total,9,as on Monday',
    'Total,2,9,',
    ',Sum,9,',
  ]) {
    assert.deepEqual(
      balances(await readCsv('Sr,Name,Due,Note', '1,A,5,x', '2,B,4,', total)),
      [500, 400],
      total,
    );
  }
  assert.equal((await readCsv('Name,Due', 'A,5', 'B,4', 'Sumit,9')).rows.length, 3);
});

test("the dash of Excel's accounting format is 0", async () => {
  assert.deepEqual(balances(await readCsv('Name,Due', 'A, ₹ -   ')), [0]);
});

test('a state is read by its code, its name, a former name or a short form with one meaning', async () => {
  const states = ['27', 'उत्तर प्रदेश', 'U.P.', 'Orissa', 'J & K', 'AP'];
  const { rows, errors } = await readCsv('Name,State', ...states.map((state, at) => `Party ${at},${state}`));
  assert.deepEqual(
    rows.map(({ stateCode }) => stateCode),
    ['27', '09', '09', '21', '01'],
  );
  assert.deepEqual(
    errors.map(({ row }) => row),
    [7],
  );
});
