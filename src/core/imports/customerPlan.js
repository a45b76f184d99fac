import { sumOf } from '../money/integers.js';
import { customerIdentity } from './identity.js';
import { indexBy } from './matching.js';
import { changedFields, planRows, statedFields, statusOf } from './plan.js';

export const CUSTOMER_FIELDS = ['name', 'phone', 'creditLimitPaise', 'stateCode', 'gstin', 'address'];

// A khata that has lines may already count the file's dues, and an old file must not undo later repayments.
function takesDues(row, held, ask) {
  if (!held || !(held.lineCount || held.balancePaise)) return true;
  if (held.openingPaise || held.balancePaise === row.openingBalancePaise) return false;
  return ask({ kind: 'dues', held }) === 'add';
}

// Each of the `customers` has `balancePaise`, `openingPaise` and the `lineCount` of their khata.
export function planCustomerImport(reading, { customers }, { answers } = {}) {
  const holdersOf = indexBy(
    customers.filter(({ deleted }) => !deleted),
    customerIdentity.codesOf,
  );

  function planItem({ row, held, keepsName, newId }, ask) {
    const fields = statedFields(row, CUSTOMER_FIELDS);
    const holders = holdersOf([row.phone]);
    if (holders.length > 0) delete fields.phone;
    const patch = held ? changedFields(fields, held, keepsName) : { ...fields, deleted: false };
    const openingPaise =
      row.openingBalancePaise !== 0 && takesDues(row, held, ask) ? row.openingBalancePaise : 0;
    if (openingPaise !== 0) patch.openingPaise = openingPaise;
    return {
      id: held?.id ?? newId(),
      status: statusOf(held, patch),
      held,
      patch,
      result: { ...held, ...patch, balancePaise: (held?.balancePaise ?? 0) + openingPaise },
      openingPaise,
      balanceLeftOut: ![openingPaise, held?.balancePaise].includes(row.openingBalancePaise),
      codeLeftOut: holders.length > 0 && !holders.some(({ id, keptId }) => (keptId ?? id) === held?.id),
    };
  }

  const plan = planRows(reading, { records: customers, identity: customerIdentity, answers }, planItem);
  const planned = plan.items.filter(({ status }) => status in plan.counts);
  const total = (sign) =>
    Math.abs(
      sumOf(
        planned.filter((item) => Math.sign(item.openingPaise) === sign),
        'openingPaise',
      ),
    );
  return {
    ...plan,
    duesPaise: total(1),
    advancePaise: total(-1),
    balancesLeftOut: planned.filter((item) => item.balanceLeftOut).length,
    codesLeftOut: planned.filter((item) => item.codeLeftOut).map(({ row }) => row),
  };
}
