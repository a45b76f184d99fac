import { useEffect, useMemo, useRef, useState } from 'react';
import { createCustomerSearch } from '../../core/search/customerSearch.js';
import { khataOffer } from '../../core/search/order/khataOffer.js';
import { keptQuantity, reviewLine, withRepeatsSettled } from '../../core/search/order/review.js';
import { MOST_ORDER_LENGTH } from '../../core/search/text/lineBreaks.js';
import { readTypedOrder } from '../../core/search/typedOrder.js';
import { createLearnedWords } from '../../services/voice/learnedWords.js';
import { createShopHabits } from '../../services/voice/shopHabits.js';
import { useCatalogue } from '../common/useCatalogue.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useLearning } from './useLearning.js';

// Sales and customers are read only once an order needs them, so that a plain search pays for neither.
function useReading(text) {
  const { catalogue, state } = useCatalogue();
  const learned = useObservable(useService(createLearnedWords).state);
  const habits = useService(createShopHabits);
  const [needs, setNeeds] = useState({ sales: false, customers: false });
  const usual = useStoreQuery({
    key: ['usualQuantities'],
    watch: [],
    read: habits.usualQuantities,
    enabled: needs.sales,
  }).data;
  const everyone = useStoreQuery({
    key: ['customerNames'],
    watch: ['customers', 'mergedRecords'],
    read: habits.customers,
    enabled: needs.customers,
  });
  const people = useMemo(() => everyone.data && createCustomerSearch(everyone.data), [everyone.data]);

  const reading = useMemo(
    () =>
      state &&
      learned &&
      text &&
      readTypedOrder(text, catalogue.index(), {
        usualQtyMilli: (productId) => usual?.get(productId),
        isCustomer: (name) => people?.search(name, 1).length > 0,
      }),
    [text, catalogue, state, learned, usual, people],
  );
  const [sales, customers] = [Boolean(reading), Boolean(reading?.customerName)];
  if (sales !== needs.sales || customers !== needs.customers) setNeeds({ sales, customers });
  return {
    reading,
    people,
    catalogue,
    isLoading: !state.loaded,
    awaitsCustomers: customers && everyone.isPending,
  };
}

function useEditedOrder(text) {
  const { reading, people, catalogue, isLoading, awaitsCustomers } = useReading(text);
  const { learn, forget } = useLearning();
  const [edits, setEdits] = useState({});
  if (!reading) {
    if (!text && Object.keys(edits).length > 0) setEdits({});
    return null;
  }

  // An edit outlives whatever is typed or said after its item, except that a newly said amount replaces a typed one.
  const edited = reading.items.flatMap((heard) => {
    const key = `${heard.place} ${heard.name}`;
    const amountKey = `${key} ${JSON.stringify(heard.asked)}`;
    const { isRemoved, ...amountEdits } = edits[amountKey] ?? {};
    const product = catalogue.get(edits[key]?.productId);
    const teaches =
      Boolean(product) && heard.words.length > 0 && (product !== heard.product || heard.isDoubtful);
    return isRemoved ? [] : { key, amountKey, teaches, ...reviewLine(heard, { product, ...amountEdits }) };
  });
  const lines = withRepeatsSettled(edited);
  const edit = (key, changes) => setEdits((held) => ({ ...held, [key]: { ...held[key], ...changes } }));
  const isWaiting = awaitsCustomers || (isLoading && lines.some(({ product }) => !product));
  const items = isWaiting || lines.some(({ error }) => error) ? [] : lines.flatMap(({ item }) => item ?? []);
  const khata =
    reading.customerName && people ? khataOffer(reading.customerName, people, edits.khata?.customerId) : null;

  return {
    lines,
    items,
    khata,
    passedOver: reading.passedOver,
    isCutShort: text.length >= MOST_ORDER_LENGTH - 1,
    // Null when tax may be added to a price, since the bill would then show another figure.
    totalPaise: lines.some(({ product }) => product?.priceIncludesGst === false)
      ? null
      : lines.reduce((sum, { totalPaise = 0 }) => sum + totalPaise, 0),
    isLoading,
    isWaiting,
    setProduct(line, product) {
      edit(line.key, { productId: product.id });
      if (product !== line.product)
        edit(line.amountKey, { ...keptQuantity(line, product), takesOffer: false });
    },
    setQuantity: (line, typed) => edit(line.amountKey, { typed }),
    takeOffer: (line, takesOffer) => edit(line.amountKey, { takesOffer }),
    remove: (line) => edit(line.amountKey, { isRemoved: true }),
    forget: (line) => forget(line.learnedWord, line.product.id),
    setCustomer: (customerId) => edit('khata', { customerId }),
    accept() {
      learn(lines.filter(({ teaches }) => teaches).map(({ name, product }) => ({ text: name, product })));
      return { items, customerId: khata?.customerId ?? null };
    },
  };
}

/**
 * What the search box's text orders, with the owner's corrections, or null when it is a plain search.
 * `items` are `[{ product, qtyMilli, amountPaise?, pack?, unitPricePaise? }]`, and are empty while a line has an error.
 * `submit(onAdd)` hands `{ items, customerId }` to the cart, and learns from the products that the owner chose.
 */
export function useTypedOrder(text) {
  const order = useEditedOrder(text);
  const early = useRef(null);

  function submit(onAdd) {
    if (order.isWaiting) early.current = { text, onAdd };
    else if (order.items.length > 0) return onAdd(order.accept());
  }

  // An Enter that came during loading counts once that ends, unless the owner has yet to see that no khata is chosen.
  useEffect(() => {
    const asked = early.current?.text === text && early.current;
    if (asked && order?.isWaiting) return;
    early.current = null;
    if (asked && order && order.khata?.customerId !== null) submit(asked.onAdd);
  });

  return order && { ...order, submit };
}
