import { createTypeface } from '../../src/core/receipt/paper/typeface.js';
import { createPrintQueue } from '../../src/services/printing/printQueue.js';
import { readFontBytes } from './receiptFont.js';
import { GST_SHOP, wordsIn } from './receipts.js';
import { openTestShop } from './testShop.js';

export const NODE_FONTS = {
  loadEngine: async () => createTypeface(),
  keep: async () => {},
  read: async (script) => readFontBytes(script),
};

// A test shop with a print queue, whose printer is `id` on `links`.
export async function openPrintingShop({ links, id, chosen, language = 'en', fonts = NODE_FONTS, ...more }) {
  const shop = await openTestShop({ shop: { ...GST_SHOP, gstRegistered: true }, links, fonts, ...more });
  await shop.settings.set({ printer: { device: id && { id, name: 'MPT-II' }, ...chosen } });
  const words = { t: wordsIn(language), language };

  // Again, it is the app starting anew on the same data.
  shop.startQueue = () => {
    shop.queue?.dispose();
    shop.queue = shop.use((services) => createPrintQueue(services));
    shop.queue.speak(words);
    return shop.queue.idle();
  };
  shop.print = (bill, kind = 'bill') => {
    shop.queue.print({ kind, id: bill.id, words, isOwed: true });
    return shop.queue.idle();
  };
  await shop.startQueue();
  return shop;
}
