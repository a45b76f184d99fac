import { sumOf } from '../money/integers.js';
import { customerIdentity } from './identity.js';
import { changedFields, statedFields } from './matching.js';
import { planRows, statusOf } from './plan.js';

const FIELDS = ['name', 'phone', 'creditLimitPaise', 'stateCode', 'gstin', 'address'];

// Only a new customer takes the file's balance, so an old file can't undo later sales or repayments.
function planItem(match) {
  const { row, held } = match;
  const fields = statedFields(row, FIELDS);
  const patch = held
    ? changedFields(fields, match, customerIdentity, 'phone')
    : { ...fields, deleted: false };
  return {
    id: held?.id ?? match.id,
    status: statusOf(held, Object.keys(patch).length > 0),
    patch,
    result: { ...held, ...patch },
    openingPaise: held ? 0 : row.openingBalancePaise,
    balanceLeftOut: Boolean(held) && row.openingBalancePaise !== 0,
  };
}

export function planCustomerImport(reading, { customers }) {
  const plan = planRows(reading, customers, customerIdentity, planItem);
  const total = (sign) =>
    Math.abs(
      sumOf(
        plan.items.filter((item) => Math.sign(item.openingPaise) === sign),
        'openingPaise',
      ),
    );
  return {
    ...plan,
    duesPaise: total(1),
    advancePaise: total(-1),
    balancesLeftOut: plan.items.filter((item) => item.balanceLeftOut).length,
  };
}
