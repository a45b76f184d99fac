import { useMemo } from 'react';
import { lineProblem } from '../../core/billing/cart.js';
import { lineRules } from '../../core/billing/counterRules.js';
import { priceWithGst } from '../../core/products/product.js';
import { readForm } from '../../core/forms/rules.js';
import { chargesGst } from '../../core/gst/rates.js';
import { InputError } from '../../core/InputError.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { useForm, useFormValue } from '../common/useForm.js';
import { useShop } from '../common/useShop.js';
import { useProductActions } from '../products/useProductActions.js';
import { useCounter } from './useCounter.js';

// Changes one line of the cart. `line` is as it stood when the dialog opened.
export function useLineForm({ line, soldBy, onDone }) {
  const counter = useCounter();
  const products = useProductActions();
  const gstCharged = chargesGst(useShop());
  const rules = useMemo(() => lineRules(gstCharged), [gstCharged]);

  // A line sold by value still holds the quantity that it had before, which nobody asked for.
  const opened = line.amountPaise === null ? { soldBy: 'quantity' } : { soldBy: 'value', qtyMilli: null };
  const form = useForm({
    rules,
    initial: { ...line, ...opened, soldBy: soldBy ?? opened.soldBy },
    async onSave(values, edited) {
      const now = counter.state.get().cart.lines.find(({ id }) => id === line.id);
      // A scan or a sync may have changed the line since, and a field left alone must not undo that.
      const newest = (name) => (edited[name] ? values[name] : null) ?? now[name];
      const [qtyMilli, unitPricePaise, gstRateBp] = ['qtyMilli', 'unitPricePaise', 'gstRateBp'].map(newest);
      const ownPrice = now.ownPrice || unitPricePaise !== now.unitPricePaise;
      const changes = { qtyMilli, amountPaise: values.amountPaise, unitPricePaise, gstRateBp, ownPrice };
      if (lineProblem({ ...now, ...changes }, gstCharged) === 'mrp') {
        throw new InputError('billing.aboveMrp', { mrp: formatRupeesShort(now.mrpPaise) }, 'unitPricePaise');
      }
      if (line.productId && gstRateBp !== now.gstRateBp) await products.update(line.productId, { gstRateBp });
      counter.changeLine(line.id, changes);
      onDone();
    },
  });

  const { unitPricePaise, gstRateBp } = readForm(rules, useFormValue(form)).values;
  const typed = { ...line, unitPricePaise, pricePaise: unitPricePaise, gstRateBp };
  const isAboveMrp = unitPricePaise != null && lineProblem(typed, gstCharged) === 'mrp';
  const neededMrpPaise = isAboveMrp ? priceWithGst(typed, gstCharged) : null;

  async function raiseMrp() {
    const product = await products.update(line.productId, { mrpPaise: neededMrpPaise });
    counter.changeLine(line.id, { mrpPaise: product?.mrpPaise ?? neededMrpPaise });
    await form.submit();
  }

  return { form, gstCharged, neededMrpPaise, raiseMrp };
}
