import { businessDay } from '../../core/calendar/businessDay.js';
import { InputError } from '../../core/InputError.js';
import { splitBySign, withRunningBalance } from '../../core/khata/balance.js';
import { ENTRY_KINDS, khataEntry } from '../../core/khata/entries.js';
import { formatRupees } from '../../core/money/format.js';
import { sumOf } from '../../core/money/integers.js';
import { numbered } from '../../utils/numbered.js';
import { keptIdOf } from '../sync/merges.js';
import { readBalancePaise } from './balances.js';
import { correctEntry } from './corrections.js';

// The order depends on nothing but the rows, so every device shows the same running balance.
async function readLines(reader, partyId, { from = '', to = '9999', limit = -1 }) {
  const newestFirst = await reader.all(
    ...numbered(
      `SELECT id, type, amountPaise, firstPaise, mode, billId, refId, note, createdAt, day, correctedAt,
       (SELECT billNo FROM bills WHERE id = line.billId) AS billNo,
       (SELECT returnNo FROM returns WHERE id = line.refId) AS returnNo
     FROM khataLines AS line WHERE partyId = ${keptIdOf('?1')} AND day BETWEEN ?2 AND ?3
     ORDER BY day DESC, createdAt DESC, amountPaise, id DESC LIMIT ?4`,
      [partyId, from, to, limit],
    ),
  );
  return newestFirst.reverse();
}

// Writing off more than is owed would hand the customer an advance.
async function assertWithinDues(tx, entryId) {
  const line = await tx.first(
    `SELECT partyId, amountPaise FROM khataLines WHERE id = ? AND type = 'write_off'`,
    [entryId],
  );
  const balancePaise = line?.amountPaise ? await readBalancePaise(tx, line.partyId) : 0;
  if (balancePaise >= 0) return;
  const amount = formatRupees(Math.max(0, balancePaise - line.amountPaise));
  throw new InputError('khata.writeOffTooLarge', { amount }, 'amountPaise');
}

export function createKhata({ store, clock, newId }) {
  function assertNotAhead(day) {
    if (day > businessDay(clock.now())) throw new InputError('khata.futureDay', {}, 'day');
  }

  // `amountPaise` is signed. With no `day` it is today's.
  const add = (partyId, { day, ...fields }) =>
    store.write(async (tx) => {
      assertNotAhead(day);
      const made = khataEntry({ ...fields, id: newId(), customerId: partyId }, clock.now());
      const [entry] = await tx.save('ledgerEntries', [{ ...made, day: day ?? made.day }]);
      await assertWithinDues(tx, entry.id);
      return entry;
    });

  const adderOf =
    ({ type, sign, movesMoney }) =>
    (customerId, { amountPaise, mode, note, day }) =>
      add(customerId, { type, amountPaise: sign * amountPaise, mode: movesMoney ? mode : null, note, day });

  const correct = (entryId, changes) =>
    store.write(async (tx) => {
      assertNotAhead(changes.day);
      await correctEntry(tx, entryId, changes, clock.now());
      await assertWithinDues(tx, entryId);
    });

  // The latest `limit` lines, newest first, each with the balance that it left.
  const latestEntries = (partyId, limit) =>
    store.read(async (reader) => {
      const entries = await readLines(reader, partyId, { limit });
      const openingPaise = (await readBalancePaise(reader, partyId)) - sumOf(entries, 'amountPaise');
      return withRunningBalance(entries, openingPaise).reverse();
    });

  // What was undone is left out, and an opening balance is part of the balance at the start.
  const statement = (partyId, period) =>
    store.read(async (reader) => {
      const { earlierPaise } = await reader.first(
        ...numbered(
          `SELECT coalesce(sum(amountPaise), 0) AS earlierPaise FROM khataLines
         WHERE partyId = ${keptIdOf('?1')} AND day < ?2`,
          [partyId, period.from],
        ),
      );
      const lines = (await readLines(reader, partyId, period)).filter((line) => line.amountPaise !== 0);
      const isOpening = ({ type }) => type === ENTRY_KINDS.opening.type;
      const openingPaise = earlierPaise + sumOf(lines.filter(isOpening), 'amountPaise');
      const entries = withRunningBalance(
        lines.filter((line) => !isOpening(line)),
        openingPaise,
      );
      const { upPaise, downPaise } = splitBySign(entries.map((entry) => entry.amountPaise));
      const closingPaise = openingPaise + upPaise - downPaise;
      return { period, openingPaise, entries, upPaise, downPaise, closingPaise };
    });

  return {
    add,
    receivePayment: adderOf(ENTRY_KINDS.payment),
    giveUdhar: adderOf(ENTRY_KINDS.udhar),
    payOut: adderOf(ENTRY_KINDS.paidOut),
    writeOff: adderOf(ENTRY_KINDS.writeOff),
    correct,
    remove: (entryId) => correct(entryId, { amountPaise: 0 }),
    line: (entryId) => store.first('SELECT * FROM khataLines WHERE id = ?', [entryId]),
    latestEntries,
    statement,
  };
}
