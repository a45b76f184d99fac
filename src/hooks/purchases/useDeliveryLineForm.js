import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { useState } from 'react';
import { readForm, showForm } from '../../core/forms/rules.js';
import { costWithGst, costWithoutGst } from '../../core/gst/costTax.js';
import { chargesGst } from '../../core/gst/rates.js';
import { InputError } from '../../core/InputError.js';
import { MAX_PAISE } from '../../core/money/parse.js';
import { marginOf } from '../../core/purchases/margin.js';
import { factorOf, packsOf, rateIn } from '../../core/purchases/packs.js';
import {
  amountOf,
  checkLimits,
  pricePurchase,
  taxMrpOf,
  unitCostOf,
} from '../../core/purchases/pricePurchase.js';
import { deliveryLineRules, OTHER_PACK } from '../../core/purchases/purchaseRules.js';
import { createDelivery } from '../../services/purchases/delivery.js';
import { useFormValue } from '../common/useForm.js';
import { useService } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useLineDialogForm } from '../stock/useLineDialog.js';

const PRICES = ['salePricePaise', 'mrpPaise'];

// The rate follows whichever of rate and amount the owner typed last. Until then it is the one that the form opened
// with, which means the same cost whatever pack it is shown in, and with GST or without.
function exactRateOf(values, opened, typedLast, product) {
  if (typedLast === 'ratePaise') return values.ratePaise ?? null;
  if (typedLast === 'amountPaise') {
    return values.amountPaise == null || !values.qtyMilli
      ? null
      : (values.amountPaise * 1000) / values.qtyMilli;
  }
  if (!opened.exactRatePaise) return opened.exactRatePaise;
  const goods = ({ gstRateBp }) => ({
    ...product,
    gstRateBp,
    mrpPaise: (taxMrpOf({ ...opened, product, gstRateBp }) * factorOf(opened.pack)) / 1000,
  });
  const isAsOpened =
    values.costIncludesGst === Boolean(opened.costIncludesGst) && values.gstRateBp === opened.gstRateBp;
  let { exactRatePaise } = opened;
  if (!isAsOpened && opened.costIncludesGst) exactRatePaise = costWithoutGst(exactRatePaise, goods(opened));
  if (!isAsOpened && values.costIncludesGst) exactRatePaise = costWithGst(exactRatePaise, goods(values));
  return rateIn(values.pack, { ...opened, exactRatePaise });
}

const costFieldsOf = (line) => ({
  ratePaise:
    line.exactRatePaise === null || line.exactRatePaise > MAX_PAISE ? null : Math.round(line.exactRatePaise),
  amountPaise:
    line.exactRatePaise !== null && line.qtyMilli && amountOf(line) <= MAX_PAISE ? amountOf(line) : null,
});

// `line` is the product's line in the delivery, if it has one, and `usual` the terms that it last came on.
export function useDeliveryLineForm({ ref, product, line, usual, untaxed, onSaved }) {
  const shop = useShop();
  const gstCharged = chargesGst(shop);
  const delivery = useService(createDelivery);
  const [typedLast, setTypedLast] = useState(null);
  const opened = line ?? usual;
  const packs = packsOf(product, line?.pack, usual.pack);

  function lineOf(values) {
    const isOther = values.packChoice === OTHER_PACK && values.factorMilli > 0;
    const pack = isOther
      ? { name: 'box', factorMilli: values.factorMilli }
      : (packs.find(({ factorMilli }) => factorMilli === values.packChoice) ?? null);
    const prices = pickBy(pick(values, PRICES), (paise, name) => paise !== (product[name] ?? null));
    return {
      ...pick(values, ['qtyMilli', 'freeMilli', 'costIncludesGst', 'gstRateBp', 'expiryDay']),
      id: line?.id,
      productId: line?.productId ?? product.id,
      pack,
      exactRatePaise: exactRateOf({ ...values, pack }, opened, typedLast, product),
      lineDiscountBp: values.isPercent ? values.discount : null,
      lineDiscountPaise: values.isPercent ? null : values.discount,
      prices: values.keepsOldPrice && 'mrpPaise' in prices ? { ...prices, keepsOldPrice: true } : prices,
    };
  }

  const form = useLineDialogForm({
    ref,
    rules: deliveryLineRules,
    initial: {
      ...pick(product, PRICES),
      ...opened,
      ...costFieldsOf(opened),
      ...line?.prices,
      packChoice: opened.pack?.factorMilli,
      isPercent: line?.lineDiscountPaise == null,
      discount: line?.lineDiscountPaise ?? line?.lineDiscountBp,
    },
    async onSave(values) {
      const saved = lineOf(values);
      if (saved.lineDiscountPaise > amountOf(saved))
        throw new InputError('purchases.discountTooLarge', {}, 'discount');
      await delivery.setLine(saved);
      onSaved();
    },
  });
  const typed = useFormValue(form);
  const { values } = readForm(deliveryLineRules, typed);

  // Call it with a field that the cost depends on, as it changes.
  function follow(name, input) {
    const leader = name in costFieldsOf(opened) ? name : typedLast;
    setTypedLast(leader);
    const next = readForm(deliveryLineRules, { ...typed, [name]: input }).values;
    const exactRatePaise = exactRateOf({ ...next, pack: lineOf(next).pack }, opened, leader, product);
    const shown = showForm(deliveryLineRules, costFieldsOf({ ...next, exactRatePaise }));
    for (const other of ['ratePaise', 'amountPaise']) if (other !== leader) form.set(other, shown[other]);
  }

  const typedLine = lineOf(values);

  // Of one unit until there is a quantity, and none while a figure is out of bounds.
  function margin() {
    const lines = [
      { ...typedLine, product, taxMrpPaise: line?.taxMrpPaise, qtyMilli: typedLine.qtyMilli ?? 1000 },
    ];
    try {
      checkLimits(lines);
    } catch {
      return null;
    }
    const costPaise = unitCostOf(pricePurchase({ lines, untaxed }, shop).lines[0]);
    return marginOf({
      product,
      prices: typedLine.prices,
      costPaise,
      lastCostPaise: usual.lastCostPaise,
      gstCharged,
    });
  }

  return {
    form,
    values,
    follow,
    packs,
    pack: typedLine.pack,
    margin: margin(),
    hasGst: !untaxed && (gstCharged || opened.gstRateBp > 0),
  };
}
