import uniqBy from 'lodash/uniqBy.js';

import { chargesGst } from '../../core/gst/rates.js';
import { planCustomerImport } from '../../core/imports/customerPlan.js';
import { planProductImport } from '../../core/imports/productPlan.js';
import { InputError } from '../../core/InputError.js';
import { openingEntry } from '../../core/khata/entries.js';
import { countMove, openingMove } from '../../core/stock/moves.js';
import { createCatalogue } from '../products/catalogue.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { saveMoves } from '../stock/stockMoves.js';
import { readCustomers, readProducts } from './records.js';

const saveRecords = (table) => (tx, items, nowMs) =>
  tx.save(
    table,
    items.map(({ id, held, patch }) => ({ ...patch, id, createdAt: held?.createdAt ?? nowMs })),
  );

// Each kind has `preview(reading, choices)`, which gives a plan, and `run(reading, choices, onProgress)`.
function createImporter({ store, clock }, { watch, plan, saves, afterSave }) {
  // The previewed plan holds until a table that it rests on changes, as it may through sync.
  let previewed = null;
  const dispose = store.subscribe((changes) => {
    if (watch.some((table) => table in changes)) previewed = null;
  });

  return {
    dispose,
    preview: (reading, choices) =>
      store.read(async (reader) => {
        previewed = { reading, choices, plan: await plan(reader, reading, choices) };
        return previewed.plan;
      }),

    async run(reading, choices, onProgress = () => {}) {
      // The commit, and what follows it, are steps too.
      const reachStep = (step) => onProgress(step / (saves.length + 2));
      const done = await store.write(async (tx) => {
        const holds = previewed?.reading === reading && previewed.choices === choices;
        const planned = holds ? previewed.plan : await plan(tx, reading, choices);
        if (planned.needsRate) throw new InputError('imports.rateNeeded');
        const nowMs = clock.now();
        const items = planned.items.filter((item) => item.status !== 'unchanged');
        for (const [at, save] of saves.entries()) {
          await save(tx, items, nowMs);
          reachStep(at + 1);
        }
        return planned;
      });
      reachStep(saves.length + 1);
      await afterSave?.();
      return done;
    },
  };
}

export function createProductImport(services) {
  const { newId, use } = services;

  async function saveCategories(tx, items) {
    const wanted = uniqBy(items.map((item) => item.category).filter(Boolean), 'id');
    const held = new Set((await tx.rows('categories', 'WHERE NOT deleted')).map(({ id }) => id));
    await tx.save(
      'categories',
      wanted.filter(({ id }) => !held.has(id)),
    );
  }

  function movesOf({ id, held, openingMilli, countedMilli }) {
    if (countedMilli == null) return openingMilli ? [openingMove(id, openingMilli)] : [];
    return [countMove({ id: newId(), productId: id, countedMilli, expectedMilli: held.stockMilli })];
  }

  return createImporter(services, {
    watch: ['shops', 'products', 'stockMoves'],
    async plan(reader, reading, choices) {
      const gstCharged = chargesGst(await use(createShopProfile).read(reader));
      return planProductImport(reading, { products: await readProducts(reader), gstCharged }, choices);
    },
    saves: [
      saveCategories,
      saveRecords('products'),
      (tx, items, nowMs) => saveMoves(tx, items.flatMap(movesOf), nowMs),
    ],
    afterSave: () => use(createCatalogue).settled(),
  });
}

const saveOpeningEntries = (tx, items, nowMs) =>
  tx.save(
    'ledgerEntries',
    items.filter((item) => item.openingPaise).map((item) => openingEntry(item.id, item.openingPaise, nowMs)),
  );

export function createCustomerImport(services) {
  return createImporter(services, {
    watch: ['customers', 'ledgerEntries'],
    plan: async (reader, reading) => planCustomerImport(reading, { customers: await readCustomers(reader) }),
    saves: [saveRecords('customers'), saveOpeningEntries],
  });
}
