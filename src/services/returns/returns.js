import pick from 'lodash/pick.js';
import { billNumber } from '../../core/billing/billNumber.js';
import { SELLER_FIELDS } from '../../core/billing/makeBill.js';
import { priceCart } from '../../core/billing/priceCart.js';
import { businessDay } from '../../core/calendar/businessDay.js';
import { InputError } from '../../core/InputError.js';
import { priceGoods, settle } from '../../core/returns/makeReturn.js';
import { canVoid } from '../../core/returns/returned.js';
import { cancelMove, returnMoves } from '../../core/stock/moves.js';
import { createBills } from '../billing/bills.js';
import { readBill } from '../bills/readBill.js';
import { IN_LIST } from '../database/reader.js';
import { readCustomer } from '../khata/customers.js';
import { notePrintWanted } from '../printing/printStates.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { saveMoves } from '../stock/stockMoves.js';
import { createRunningNumbers } from '../sync/runningNumbers.js';
import { readReturn } from './readReturns.js';

// Bills for which two offline devices both paid out. See clashOf.
const CLASHES = `
  SELECT billId, billNo FROM returns WHERE status = 'active' AND billId IS NOT NULL GROUP BY billId
  HAVING (SELECT status FROM bills WHERE id = returns.billId) = 'cancelled' OR (count(*) > 1 AND EXISTS (
    SELECT 1 FROM returns AS document JOIN returnLines AS line ON returnId = document.id
    JOIN billLines AS sold ON sold.id = billLineId
    WHERE document.billId = returns.billId AND document.status = 'active' GROUP BY billLineId
    HAVING sum(line.qtyMilli) > (sold.qtyMilli * coalesce(sold.packFactorMilli, 1000) + 500) / 1000))`;

const movesOf = (lines) => lines.flatMap((line) => returnMoves({ ...line, refId: line.returnId }));

// A product can reach this device after its bill, so one that is missing here gets its move too.
async function restock(tx, lines, nowMs) {
  const untracked = await tx.all(`SELECT id FROM products WHERE NOT tracked AND id ${IN_LIST}`, [
    JSON.stringify(lines.map((line) => line.productId)),
  ]);
  const isTracked = ({ productId }) => productId && !untracked.some(({ id }) => id === productId);
  await saveMoves(tx, movesOf(lines.filter(isTracked)), nowMs);
}

export function createReturns({ store, clock, newId, device, settings, use }) {
  // Each device has two series: R for returns of a bill, and N for those with none.
  async function nextNumber(tx, shop, hasBill) {
    const running = await use(createRunningNumbers).take(tx, hasBill ? 'return' : 'noBillReturn');
    return billNumber(shop.billPrefix, `${hasBill ? 'R' : 'N'}/${device.deviceCode}`, running);
  }

  // `items` are as priceGoods takes them, and `cart` is what the customer takes in exchange.
  // `customerId` is for a return whose bill names nobody. Saving one `id` again gives the return that it made.
  const save = ({ id = newId(), billId, items, customerId, mode = 'cash', clearsDues = true, cart }) =>
    store.write(async (tx) => {
      const saved = await readReturn(tx, id);
      if (saved) return saved;
      const nowMs = clock.now();
      const day = businessDay(nowMs);
      const shop = await use(createShopProfile).read(tx);
      const bill = billId ? await readBill(tx, billId) : null;
      if (billId && !bill) throw new InputError('bills.notFound');
      const ownerId = bill?.customerId ?? customerId ?? null;
      const customer = await readCustomer(tx, ownerId);
      if (mode === 'khata' && !customer) throw new InputError('returns.khataNeedsCustomer');
      const { lines: priced, ...goods } = priceGoods({ bill, items, today: day });
      if (priced.length === 0) throw new InputError('returns.nothingChosen');

      const isExchange = cart?.lines.length > 0;
      const { refund, payment } = settle({
        refundPaise: goods.totalPaise,
        takenPaise: isExchange ? priceCart(cart, shop, customer).totalPaise : 0,
        duesPaise: clearsDues ? customer?.balancePaise : 0,
        mode,
      });
      const newBill = isExchange
        ? await use(createBills).saveBill(tx, { ...cart, customerId: customer?.id ?? null }, payment)
        : null;
      const [document] = await tx.save('returns', [
        {
          id,
          returnNo: await nextNumber(tx, shop, bill !== null),
          deviceId: device.deviceCode,
          billId,
          billNo: bill?.billNo,
          billDay: bill?.day,
          customerId: ownerId,
          createdAt: nowMs,
          day,
          // A credit note is issued under the GSTIN that charged the tax.
          seller: {
            ...pick(shop, SELLER_FIELDS),
            ...pick(bill?.seller, 'gstin', 'composition', 'stateCode'),
          },
          buyer: bill?.buyer ?? (customer && pick(customer, 'name', 'address', 'phone')),
          ...goods,
          ...refund,
          previousBalancePaise: customer?.balancePaise,
          exchangeBillId: newBill?.id,
          exchangeBillNo: newBill?.billNo,
          status: 'active',
        },
      ]);
      const lines = await tx.save(
        'returnLines',
        priced.map((line, position) => ({ ...line, id: newId(), returnId: id, position })),
      );
      await restock(tx, lines, nowMs);
      await notePrintWanted(tx, settings, { kind: 'return', id });
      return { ...document, lines };
    });

  // It keeps its number, and counts on no day.
  const makeVoid = (returnId) =>
    store.write(async (tx) => {
      const document = await readReturn(tx, returnId);
      if (document.status === 'void') return;
      const nowMs = clock.now();
      const bill = document.billId && (await readBill(tx, document.billId));
      if (!canVoid(document, bill, businessDay(nowMs))) throw new InputError('returns.tooLateToVoid');
      const moveIds = movesOf(document.lines).map((move) => move.id);
      await saveMoves(tx, (await tx.rowsById('stockMoves', moveIds)).map(cancelMove), nowMs);
      await tx.save('returns', [{ id: returnId, status: 'void', voidedAt: nowMs }]);
    });

  return {
    save,
    makeVoid,
    get: (returnId) => store.read((reader) => readReturn(reader, returnId)),
    clashes: () => store.all(CLASHES),
  };
}
