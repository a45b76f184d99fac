import sumBy from 'lodash/sumBy.js';
import { businessDay } from '../../core/calendar/businessDay.js';
import { InputError } from '../../core/InputError.js';
import { MAX_LABELS, assignedCode, netUnitsFor, usableCode } from '../../core/receipt/labels.js';
import { createCatalogue } from '../products/catalogue.js';
import { createProducts } from '../products/products.js';

const CHOSEN = 'labelItems';
const tooMany = () => new InputError('printing.labels.tooMany', { most: MAX_LABELS });
const packingKey = (productId) => `packing ${productId}`;

export function createLabels({ store, clock, use }) {
  const catalogue = use(createCatalogue);

  async function draftOf({ productId, count = 1, expiryDay = null }) {
    const product = catalogue.get(productId);
    if (!product) return null;
    const last = await store.getLocal(packingKey(product.id));
    const isPacked = last && netUnitsFor(product).includes(last.netUnit);
    return {
      product,
      count: Math.min(MAX_LABELS, Math.max(0, Math.ceil(count))),
      expiryDay,
      packing: isPacked ? { ...last, packedDay: businessDay(clock.now()) } : null,
      spareCode: await spareCodeFor(product),
    };
  }

  async function spareCodeFor({ id }) {
    for (let attempt = 0; ; attempt++) {
      const code = assignedCode(id, attempt);
      if ((await catalogue.readCode(code)).every(({ product }) => product.id === id)) return code;
    }
  }

  return {
    topics: [CHOSEN, 'products', 'productCodes'],

    // Takes [{ productId, count, expiryDay }]. They are stored, since a whole delivery would not fit a page's address.
    async choose(items) {
      if (items.length > MAX_LABELS) throw tooMany();
      await store.write((tx) => tx.setLocal(CHOSEN, items));
    },

    // A label for each of those, packed as it last was.
    async read() {
      await catalogue.settled();
      const items = (await store.getLocal(CHOSEN)) ?? [];
      return (await Promise.all(items.map(draftOf))).filter(Boolean);
    },

    // Before any paper, so that no label exists whose code the counter doesn't know.
    async register(labels) {
      if (sumBy(labels, 'count') > MAX_LABELS) throw tooMany();
      for (const label of labels) {
        if (!usableCode(label)) await use(createProducts).addCode(label.product.id, label.spareCode);
      }
      await store.write(async (tx) => {
        for (const { product, packing } of labels) await tx.setLocal(packingKey(product.id), packing);
      });
    },
  };
}
