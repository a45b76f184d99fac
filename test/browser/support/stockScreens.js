import { field } from './counter.js';

export const productRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

export const productsTab = (page) => page.getByRole('tab', { name: /Products/ });

export const openProducts = (page) => productsTab(page).click();

/** Searches on the delivery, count or order screen. */
export async function pickProduct(page, name) {
  await field(page, 'Search or scan a product').fill(name);
  await productRow(page, name).first().click();
}
