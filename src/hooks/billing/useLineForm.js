import pickBy from 'lodash/pickBy.js';
import { useMemo } from 'react';
import { lineProblem } from '../../core/billing/cartLine.js';
import { checkDiscount, lineRules } from '../../core/billing/counterRules.js';
import { assertWithinLimits, priceCart } from '../../core/billing/priceCart.js';
import { readForm } from '../../core/forms/rules.js';
import { chargesGst } from '../../core/gst/rates.js';
import { InputError } from '../../core/InputError.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { priceWithGst } from '../../core/products/product.js';
import { useFormValue } from '../common/useForm.js';
import { useShop } from '../common/useShop.js';
import { useCounter } from './useCounter.js';
import { useCounterForm } from './useCounterForm.js';
import { useTaxAnswers } from './useTaxAnswers.js';

// Changes one line of the cart. `line` is as it stood when the dialog opened.
export function useLineForm({ line, soldBy, refused }) {
  const counter = useCounter();
  const { answersIn, saveToProduct } = useTaxAnswers(line);
  const shop = useShop();
  const gstCharged = chargesGst(shop);
  const rules = useMemo(() => lineRules(gstCharged, line), [gstCharged, line]);

  // A line sold by value still holds the quantity that it had before, which nobody asked for.
  const opened = line.amountPaise === null ? { soldBy: 'quantity' } : { soldBy: 'value', qtyMilli: null };
  const discount = { discountPaise: line.lineDiscountPaise, discountBp: line.lineDiscountBp };

  async function save(values, edited) {
    const now = counter.state.get().cart.lines.find(({ id }) => id === line.id);
    // A scan or a sync may have changed the line since, and a field left alone must not undo that.
    const typed = (...names) => pickBy(edited, (value, name) => value !== null && names.includes(name));
    const taxFacts = answersIn(edited);
    const changes = {
      ...typed('qtyMilli', 'unitPricePaise'),
      ...taxFacts,
      amountPaise: values.amountPaise,
      ownPrice: now.ownPrice || 'unitPricePaise' in edited,
      lineDiscountPaise: values.discount?.discountPaise ?? 0,
      lineDiscountBp: values.discount?.discountBp ?? null,
    };
    const changed = { ...now, ...changes };
    if (lineProblem(changed, gstCharged) === 'mrp') {
      throw new InputError(
        'billing.aboveMrp',
        { mrp: formatRupeesShort(changed.mrpPaise) },
        'unitPricePaise',
      );
    }
    assertWithinLimits({ lines: [changed] });
    const alone = priceCart({ lines: [changed] }, shop, counter.state.get().customer);
    checkDiscount(values.discount, alone.subtotalPaise, alone.lines);
    await saveToProduct(taxFacts);
    counter.changeLine(line.id, changes);
  }

  const form = useCounterForm({
    rules,
    refused,
    initial: {
      ...line,
      ...opened,
      soldBy: soldBy ?? opened.soldBy,
      discount,
      kind: line.lineDiscountBp ? 'percent' : 'rupees',
    },
    onSave: save,
  });

  const { unitPricePaise, gstRateBp } = readForm(rules, useFormValue(form)).values;
  const withGstPaise =
    unitPricePaise && priceWithGst({ ...line, pricePaise: unitPricePaise, gstRateBp }, gstCharged);
  // An old packet's MRP is printed on it, and no edit can raise that.
  const mayRaise = line.productId && !line.atOldPrice && line.mrpPaise > 0 && withGstPaise > line.mrpPaise;

  async function raiseMrp() {
    await saveToProduct({ mrpPaise: withGstPaise });
    counter.changeLine(line.id, { mrpPaise: withGstPaise });
    await form.submit();
  }

  return { form, gstCharged, neededMrpPaise: mayRaise ? withGstPaise : null, raiseMrp };
}
