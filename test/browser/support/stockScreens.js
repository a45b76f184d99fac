// Screens under the one in front stay in the page, so the last match is the one that the owner sees.
export const button = (page, name) => page.getByRole('button', { name, exact: true }).last();

export const field = (page, name) => page.getByRole('textbox', { name, exact: true }).last();

export const productRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

export const productsTab = (page) => page.getByRole('tab', { name: /Products/ });

export const openProducts = (page) => productsTab(page).click();

// Searches on the delivery, count or order screen.
export async function pickProduct(page, name) {
  await field(page, 'Search or scan a product').fill(name);
  await productRow(page, name).first().click();
}
