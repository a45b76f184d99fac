import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KIRANA_PRODUCTS } from '../../../../test/support/kiranaProducts.js';
import { createCustomerSearch } from '../customerSearch.js';
import { createProductSearch } from '../productSearch.js';
import { readOrder } from '../spokenOrder.js';
import { khataOffer } from './khataOffer.js';

const NAMES = ['Rajesh Kumar', 'Anila', 'Mohan Singh', 'Mohan Lal', 'सुनीता'];
const people = createCustomerSearch(NAMES.map((name) => ({ id: name, name })));
const shop = createProductSearch(KIRANA_PRODUCTS);
const isCustomer = (name) => people.search(name, 1).length > 0;

test('a khata is chosen only for the one customer of that very name', () => {
  const chosen = {
    'Rajesh ji ke khate mein do lux': 'Rajesh Kumar',
    'राजेश के खाते में दो लक्स': 'Rajesh Kumar',
    "two lux on Rajesh's account": 'Rajesh Kumar',
    'good day Rajesh ke khate mein': 'Rajesh Kumar',
    'do lux Sunita ke khate mein': 'सुनीता',
    'मोहन सिंह के खाते में दो लक्स': 'Mohan Singh',
    'Ramesh ke khate mein do lux': null,
    'रमेश के खाते में दो लक्स': null,
    'Anil ke khate mein do lux': null,
    'Mohan ke khate mein do lux': null,
    'Vinod Kumar ke khate mein do lux': null,
    'do lux Vinod Kumar ke khate mein': null,
  };
  for (const [text, id] of Object.entries(chosen))
    assert.equal(khataOffer(readOrder(text, shop, { isCustomer }).customerName, people).customerId, id, text);
});

test('a name that is only near is offered, and the owner may choose it', () => {
  assert.equal(khataOffer('ramesh', people, 'Rajesh Kumar').customerId, 'Rajesh Kumar');
  assert.equal(khataOffer('rajesh', people, null).customerId, null);
});
