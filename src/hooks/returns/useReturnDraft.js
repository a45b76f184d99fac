import { useCallback, useMemo, useRef, useState } from 'react';
import { emptyCart } from '../../core/billing/cart.js';
import { lineProblem } from '../../core/billing/cartLine.js';
import { sharePayment } from '../../core/billing/payment.js';
import { assertWithinLimits, priceCart } from '../../core/billing/priceCart.js';
import { chargesGst } from '../../core/gst/rates.js';
import { InputError } from '../../core/InputError.js';
import { addRow, readRows, rowsOfBill } from '../../core/returns/draft.js';
import { priceGoods, settle } from '../../core/returns/makeReturn.js';
import { movements } from '../../core/returns/movement.js';
import { createReturns } from '../../services/returns/returns.js';
import { useAttempt } from '../common/useAttempt.js';
import { useLeaveGuard } from '../common/useLeaveGuard.js';
import { useService, useServices } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useToday } from '../common/useToday.js';
import { useCustomer } from '../khata/useCustomer.js';
import { useClockCheck } from '../sync/useClockCheck.js';

const TAX_QUESTIONS = ['rate', 'taxBasis', 'noMrp'];

// The rows of one side of the counter: those `given` by the bill, and those added.
function useRows(given) {
  const [edits, setEdits] = useState({});
  const [added, setAdded] = useState([]);
  const change = useCallback((row, changes) => {
    if (row.line)
      setAdded((rows) => rows.map((held) => (held.id === row.id ? { ...held, ...changes } : held)));
    else setEdits((held) => ({ ...held, [row.id]: { ...held[row.id], ...changes } }));
  }, []);
  return {
    rows: [...given.map((row) => (edits[row.id] ? { ...row, ...edits[row.id] } : row)), ...added],
    dirty: added.length + Object.keys(edits).length > 0,
    change,
    add: (row) => setAdded((rows) => addRow(rows, row)),
    remove: useCallback(({ id }) => setAdded((rows) => rows.filter((row) => row.id !== id)), []),
  };
}

// What the draft comes to, or the `problem` that keeps it from being saved.
function workOut({ bill, back, taken, cartId, shop, customer, today, mode, clearsDues }) {
  try {
    const items = readRows(back.rows);
    const cart = { ...emptyCart(cartId), lines: readRows(taken.rows) };
    assertWithinLimits(cart);
    const tooDear = cart.lines.find((line) => lineProblem(line, chargesGst(shop)) === 'mrp');
    if (tooDear) throw new InputError('billing.refused.mrp', { name: tooDear.name });
    const goods = priceGoods({ bill, items, today });
    const takenPaise = priceCart(cart, shop, customer, { isDraft: false }).totalPaise;
    const duesPaise = clearsDues ? customer?.balancePaise : 0;
    const { refund, payment } = settle({ refundPaise: goods.totalPaise, takenPaise, duesPaise, mode });
    return { items, cart, goods, takenPaise, moves: movements(refund, sharePayment(takenPaise, payment)) };
  } catch (problem) {
    if (!(problem instanceof InputError)) throw problem;
    return { problem, items: [], moves: [] };
  }
}

// `bill` is null for a return with no bill. `back` is what comes back, and `taken` what goes out in exchange.
export function useReturnDraft(bill, onSaved) {
  const { newId } = useServices();
  const returns = useService(createReturns);
  const shop = useShop();
  const today = useToday();
  const checkClock = useClockCheck();
  const { attempt, busy } = useAttempt();
  // Made before the save, so that a double tap saves once.
  const [{ id, cartId }] = useState(() => ({ id: newId(), cartId: newId() }));
  const back = useRows(useMemo(() => (bill ? rowsOfBill(bill) : []), [bill]));
  const taken = useRows([]);
  const [chosenId, chooseCustomer] = useState(null);
  const customerId = bill?.customerId ?? chosenId;
  const customer = useCustomer(customerId);
  const [chosenMode, setMode] = useState('cash');
  const mode = chosenMode === 'khata' && !customer ? 'cash' : chosenMode;
  const [clearsDues, setClearsDues] = useState(true);
  const result = workOut({ bill, back, taken, cartId, shop, customer, today, mode, clearsDues });
  const saved = useRef(false);
  useLeaveGuard({ dirty: back.dirty || taken.dirty, isSaving: () => saved.current });

  const save = () =>
    attempt(async () => {
      if (!(await checkClock())) return;
      const { items, cart } = result;
      await returns.save({ id, billId: bill?.id, items, cart, customerId, mode, clearsDues });
      if (saved.current) return;
      saved.current = true;
      onSaved(id);
    });

  return {
    ...result,
    unanswered: taken.rows.find(({ line }) => TAX_QUESTIONS.includes(lineProblem(line, chargesGst(shop)))),
    back,
    taken,
    customer,
    chooseCustomer,
    mode,
    setMode,
    clearsDues,
    setClearsDues,
    save,
    busy,
  };
}
