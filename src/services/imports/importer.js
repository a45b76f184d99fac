import chunk from 'lodash/chunk.js';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';

import { wordKey } from '../../core/imports/text.js';
import { InputError } from '../../core/InputError.js';

const MOST_REMEMBERED = 20;
const READIED_AT_ONCE = 500;

// A fresh count is never remembered: on an old file it would undo the sales made since.
const LASTING_CHOICES = ['gstRateBp', 'costIncludesGst', 'keepsOldPrices', 'keepsGroups', 'addsUnpriced'];

const headingsOf = ({ headings }) => headings.map(wordKey).join().replace(/,+$/, '');

// Of the answers, only how many a box holds is true of the next file too.
const memoryOf = ({ table, columns }, choices) => ({
  headings: headingsOf(table),
  sheets: table.sheets.join(),
  sheet: table.sheet,
  columns,
  choices: { ...pick(choices, LASTING_CHOICES), answers: pickBy(choices.answers, Number.isInteger) },
});

/**
 * Previews, runs and undoes the imports of one `kind`, which has:
 *   readFile, readRows           from core/imports
 *   watch                        the tables that a plan rests on
 *   readRecords(reader)          the shop's records
 *   plan(reader, reading, records, choices)
 *   getReady(items)              optional: work that makes their saving quicker
 *   save(tx, items, reachStep)   saves each { id, held, patch }, in `stepCount` steps
 *   stateOf(record, isAdded)     text that changes if the record is edited, or an added one is used
 *   undo(tx, entries)            each { held, before, after }, where `before` is missing for an added record
 */
export function createImporter({ store, clock, whenIdle }, kind) {
  const [memoryKey, lastKey] = [`importChoices.${kind.name}`, `lastImport.${kind.name}`];
  const undoKey = `${lastKey}.undo`;
  const readMemories = async (reader) => (await reader.getLocal(memoryKey)) ?? [];

  function undoEntryOf({ id, held, patch, result }) {
    const state = kind.stateOf(result, !held);
    return held ? { id, state, before: pick(held, Object.keys(patch)), after: patch } : { id, state };
  }

  async function prepare(reader, reading, choices) {
    const plan = await kind.plan(reader, reading, await kind.readRecords(reader), choices);
    const items = plan.items.filter(({ status }) => status === 'added' || status === 'changed');
    return { reading, choices, plan, items, undoEntry: memoize(undoEntryOf) };
  }

  // The previewed plan holds until a table that it rests on changes, as it may through sync.
  let previewed = null;
  const dispose = store.subscribe((changes) => {
    if (kind.watch.some((table) => table in changes)) previewed = null;
  });

  // The file's `reading` and the `choices` to start from, as they were for the last file with its headings.
  async function open(bytes, fileName, sheet) {
    const memories = await readMemories(store);
    let reading = await kind.readFile(bytes, fileName, { sheet });
    const usual = sheet ? null : memories.find(({ sheets }) => sheets === reading.table.sheets.join());
    if (usual && usual.sheet !== reading.table.sheet) {
      reading = await kind.readFile(bytes, fileName, { sheet: usual.sheet }).catch(() => reading);
    }
    const headings = headingsOf(reading.table);
    const memory = headings && memories.find((each) => each.headings === headings);
    const { columns, choices } = memoryOf(reading, {});
    if (!memory || isEqual([memory.columns, memory.choices], [columns, choices]))
      return { reading, choices: {} };
    return {
      reading: kind.readRows(reading.table, memory.columns, memory.choices),
      choices: memory.choices,
      isRemembered: true,
    };
  }

  async function remember(tx, reading, choices) {
    const memory = memoryOf(reading, choices);
    const others = (await readMemories(tx)).filter(({ headings }) => headings !== memory.headings);
    await tx.setLocal(memoryKey, [memory, ...others].slice(0, MOST_REMEMBERED));
  }

  // What the import will need is made while the owner reads the preview, and then while the database works.
  async function getReady(prepared) {
    for (const items of chunk(prepared.items, READIED_AT_ONCE)) {
      await whenIdle();
      if (previewed !== prepared) return;
      for (const item of items) prepared.undoEntry(item);
      kind.getReady?.(items);
    }
  }

  const preview = (reading, choices) =>
    store.read(async (reader) => {
      previewed = await prepare(reader, reading, choices);
      if (whenIdle) getReady(previewed);
      return previewed.plan;
    });

  async function run(reading, choices = {}, { fileName, onProgress = () => {} } = {}) {
    // The commit, and what follows it, are steps too.
    let step = 0;
    const reachStep = () => onProgress((step += 1) / (kind.stepCount + 2));
    const done = await store.write(async (tx) => {
      const holds = previewed?.reading === reading && previewed.choices === choices;
      const { plan, items, undoEntry } = holds ? previewed : await prepare(tx, reading, choices);
      if (plan.needsRate) throw new InputError('imports.rateNeeded');
      await kind.save(tx, items, reachStep);
      await remember(tx, reading, choices);
      if (items.length > 0) {
        await tx.setLocal(undoKey, items.map(undoEntry));
        await tx.setLocal(lastKey, { fileName, madeAt: clock.now(), count: items.length });
      }
      return plan;
    });
    reachStep();
    await kind.afterWrite?.();
    return done;
  }

  // Resolves to how many records were put back, and the names of those that stay because they changed since.
  async function undo() {
    const outcome = await store.write(async (tx) => {
      const records = new Map((await kind.readRecords(tx)).map((record) => [record.id, record]));
      const entries = ((await tx.getLocal(undoKey)) ?? [])
        .map((entry) => ({ ...entry, held: records.get(entry.id) }))
        .filter(({ held }) => held && !held.deleted);
      const isUntouched = ({ held, before, state }) => !held.keptId && kind.stateOf(held, !before) === state;
      const untouched = entries.filter(isUntouched);
      await kind.undo(tx, untouched);
      for (const key of [undoKey, lastKey]) await tx.setLocal(key, null);
      return {
        undone: untouched.length,
        kept: entries.filter((entry) => !isUntouched(entry)).map(({ held }) => held.name),
      };
    });
    await kind.afterWrite?.();
    return outcome;
  }

  return {
    open,
    preview,
    run,
    undo,
    dispose,
    lastKey,
    fields: kind.fields,
    readRows: kind.readRows,
    // The import that `undo` would undo, as { fileName, madeAt, count }, or null.
    last: () => store.getLocal(lastKey),
  };
}
