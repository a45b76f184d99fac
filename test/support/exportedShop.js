import { createShopExport } from '../../src/services/imports/shopExport.js';
import { createFakeFiles } from '../fakes/files.js';

// The whole shop's workbook, as { name, bytes }.
export async function exportedShop(shop, t) {
  const files = createFakeFiles();
  await shop.use(createShopExport).run(t, files);
  return files.saved[0];
}
