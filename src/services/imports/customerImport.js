import { customerHeadings } from '../../core/imports/customerColumns.js';
import { readCustomerFile, readCustomerRows } from '../../core/imports/customerFile.js';
import { CUSTOMER_FIELDS, planCustomerImport } from '../../core/imports/customerPlan.js';
import { openingEntry } from '../../core/khata/entries.js';
import { IN_LIST } from '../database/reader.js';
import { correctEntry } from '../khata/corrections.js';
import { saveOpeningBalance } from '../khata/customers.js';
import { createImporter } from './importer.js';
import { readCustomers } from './records.js';

const readOpenings = (reader, items) =>
  reader.all(`SELECT id, partyId, amountPaise FROM khataLines WHERE type = 'adjust' AND partyId ${IN_LIST}`, [
    JSON.stringify(items.map(({ id }) => id)),
  ]);

function stateOf(customer, isAdded) {
  const { openingPaise = 0, lineCount = Number(openingPaise !== 0), hasBills = 0 } = customer;
  return [
    ...CUSTOMER_FIELDS.map((name) => customer[name]),
    openingPaise,
    ...(isAdded ? [lineCount, hasBills] : []),
  ].join('|');
}

export function createCustomerImport(services) {
  const { clock } = services;

  async function save(tx, items, reachStep) {
    const nowMs = clock.now();
    await tx.save(
      'customers',
      items.map(({ id, held, patch }) => ({ ...patch, id, createdAt: held?.createdAt ?? nowMs })),
    );
    reachStep();
    const opened = items.filter(({ openingPaise }) => openingPaise);
    // Most have never had an opening balance, and go in together. A few have one that was taken out.
    const hadOne = new Set((await readOpenings(tx, opened)).map(({ partyId }) => partyId));
    const first = opened.filter(({ id }) => !hadOne.has(id));
    await tx.save(
      'ledgerEntries',
      first.map(({ id, openingPaise }) => openingEntry(id, openingPaise, nowMs)),
    );
    for (const { id, openingPaise } of opened)
      if (hadOne.has(id)) await saveOpeningBalance(tx, id, openingPaise, nowMs);
    reachStep();
  }

  async function undo(tx, entries) {
    const opened = entries.filter(({ before, after }) => !before || after.openingPaise);
    for (const { id, amountPaise } of await readOpenings(tx, opened)) {
      if (amountPaise !== 0) await correctEntry(tx, id, { amountPaise: 0 }, clock.now());
    }
    await tx.save(
      'customers',
      entries.map(({ id, before }) => ({ ...(before ?? { deleted: true }), id })),
    );
  }

  return createImporter(services, {
    name: 'customers',
    fields: customerHeadings.fields,
    readFile: readCustomerFile,
    readRows: readCustomerRows,
    watch: ['customers', 'ledgerEntries', 'entryCorrections', 'paymentChanges', 'returns', 'merges'],
    readRecords: readCustomers,
    plan: (reader, reading, customers, choices) => planCustomerImport(reading, { customers }, choices),
    stepCount: 2,
    save,
    stateOf,
    undo,
  });
}
