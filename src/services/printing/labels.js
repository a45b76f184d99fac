import sumBy from 'lodash/sumBy.js';
import { businessDay } from '../../core/calendar/businessDay.js';
import { InputError } from '../../core/InputError.js';
import { MAX_LABELS, assignedCode, goodsOf, netUnitsFor, usableCode } from '../../core/receipt/labels.js';
import { createCatalogue } from '../products/catalogue.js';
import { createProducts } from '../products/products.js';

const CHOSEN = 'labelItems';
const tooMany = () => new InputError('printing.labels.tooMany', { most: MAX_LABELS });
const packingKey = ({ key }) => `packing ${key}`;

export function createLabels({ store, clock, use }) {
  const catalogue = use(createCatalogue);

  async function draftOf(product, count, expiryDay) {
    const last = await store.getLocal(packingKey(product));
    const isPacked = last && netUnitsFor(product).includes(last.netUnit);
    return {
      product,
      count: Math.min(MAX_LABELS, Math.max(0, Math.ceil(count))),
      expiryDay,
      packing: isPacked ? { ...last, packedDay: businessDay(clock.now()) } : null,
      spareCode: await spareCodeFor(product),
    };
  }

  // Its packs follow a product, with no label until the owner asks.
  function draftsOf({ productId, count = 1, expiryDay = null }) {
    const product = catalogue.get(productId);
    if (!product) return [];
    return [null, ...product.packs].map((pack) =>
      draftOf(goodsOf(product, pack), pack ? 0 : count, expiryDay),
    );
  }

  async function spareCodeFor({ key }) {
    for (let attempt = 0; ; attempt++) {
      const code = assignedCode(key, attempt);
      const holders = await catalogue.readCode(code);
      if (holders.every(({ product, pack }) => goodsOf(product, pack).key === key)) return code;
    }
  }

  return {
    topics: [CHOSEN, 'products', 'productCodes', 'packs'],

    // Takes [{ productId, count, expiryDay }]. They are stored, since a whole delivery would not fit a page's address.
    async choose(items) {
      if (items.length > MAX_LABELS) throw tooMany();
      await store.write((tx) => tx.setLocal(CHOSEN, items));
    },

    // A label for each of those, packed as it last was.
    async read() {
      await catalogue.settled();
      const items = (await store.getLocal(CHOSEN)) ?? [];
      return Promise.all(items.flatMap(draftsOf));
    },

    // Before any paper, so that no label exists whose code the counter doesn't know.
    async register(labels) {
      if (sumBy(labels, 'count') > MAX_LABELS) throw tooMany();
      for (const label of labels) {
        const { id, packId } = label.product;
        if (!usableCode(label)) await use(createProducts).addCode(id, label.spareCode, { packId });
      }
      await store.write(async (tx) => {
        for (const { product, packing } of labels) await tx.setLocal(packingKey(product), packing);
      });
    },
  };
}
